{% extends "page.html" %}
{% from "macros.html" import render_heading %}
{% set illustration = "welcome" %}
{% block content %}
<h1>{{ render_heading(texts.heading) }}</h1>
<section id="invite" hidden>
  <p>{{ texts.body }}</p>
  <a id="open-app" class="button" href="kiem://invite">{{ texts.open_app }}</a>
  <div class="code-card">
    <p class="caption">{{ texts.code_label }}</p>
    <p id="code" class="code" dir="ltr" translate="no"></p>
    <button id="copy" class="text-button" type="button" aria-live="polite" data-copied="{{ texts.copied }}">{{ texts["copy"] }}</button>
  </div>
</section>
<p id="missing-code" class="notice" hidden>{{ texts.missing_code }}</p>
<section>
  <h2>{{ texts.install_heading }}</h2>
  <p>{{ texts.install_body }}</p>
  <div class="button-row">
    {% if ios_store_url %}
    <a class="button secondary" href="{{ ios_store_url }}">App Store</a>
    {% endif %}
    {% if android_store_url %}
    <a class="button secondary" href="{{ android_store_url }}">Google Play</a>
    {% endif %}
  </div>
</section>
<p class="caption">{{ texts.privacy }}</p>
{% endblock %}
