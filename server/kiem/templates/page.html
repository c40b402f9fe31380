<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{{ texts.overline }} · Kiem</title>
    <link rel="icon" href="/static/icon.png" />
    {% if has_console %}
    <link rel="stylesheet" href="/console/fonts.css" />
    {% endif %}
    <link rel="stylesheet" href="/static/page.css" />
    <script type="module" src="/static/language.js"></script>
    <script type="module" src="/static/{{ page_name }}.js"></script>
  </head>
  <body>
    <main>
      <picture class="art art-{{ illustration }}">
        <source srcset="/static/{{ illustration }}-dark.webp" media="(prefers-color-scheme: dark)" />
        <img src="/static/{{ illustration }}.webp" alt="" />
      </picture>
      <div class="sheet">
        <p class="overline">{{ texts.overline }}</p>
        {% block content %}{% endblock %}
        <noscript><p class="notice">{{ page_texts.needs_javascript }}</p></noscript>
        <select id="language" aria-label="{{ page_texts.language }}">
          {% for code, name in language_names.items() %}
          <option value="{{ code }}" lang="{{ code }}"{% if code == language %} selected{% endif %}>{{ name }}</option>
          {% endfor %}
        </select>
      </div>
    </main>
  </body>
</html>
