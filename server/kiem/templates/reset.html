{% extends "page.html" %}
{% from "macros.html" import render_heading %}
{% set illustration = "locked" %}
{% macro render_sign_in_links() %}
<a class="button" href="kiem://">{{ texts.open_app }}</a>
<a class="button secondary" href="/console/">{{ texts.open_console }}</a>
{% endmacro %}
{% block content %}
<form id="form" method="post" novalidate hidden>
  <h1>{{ render_heading(texts.heading) }}</h1>
  <div class="field">
    <label for="password">{{ texts.password_label }}</label>
    <input id="password" type="password" autocomplete="new-password" autocapitalize="none" spellcheck="false" dir="ltr" required aria-describedby="error hint" />
    <p id="error" class="error" role="alert" data-invalid-length="{{ texts.invalid_length }}" data-rate-limited="{{ texts.rate_limited }}" data-offline="{{ texts.offline }}" data-failed="{{ texts.failed }}"></p>
    <p id="hint" class="caption">{{ texts.password_hint }}</p>
    <label class="checkbox"><input id="show-password" type="checkbox" />{{ texts.show_password }}</label>
  </div>
  <button id="submit" class="button" type="submit">{{ texts.submit }}</button>
</form>
<section id="done" tabindex="-1" hidden>
  <h1>{{ render_heading(texts.done_heading) }}</h1>
  <p>{{ texts.done_body }}</p>
  {{ render_sign_in_links() }}
</section>
<section id="invalid" tabindex="-1" hidden>
  <h1>{{ render_heading(texts.invalid_heading) }}</h1>
  <p>{{ texts.invalid_body }}</p>
  {{ render_sign_in_links() }}
</section>
{% endblock %}
