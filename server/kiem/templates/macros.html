{# A heading text marks its accent words with asterisks. #}
{% macro render_heading(text, accent_style=none) -%}
  {%- for part in text.split("*") -%}
    {%- if loop.index is even -%}
      <span class="accent"{% if accent_style %} style="{{ accent_style }}"{% endif %}>{{ part }}</span>
    {%- else -%}
      {{ part }}
    {%- endif -%}
  {%- endfor -%}
{%- endmacro %}
