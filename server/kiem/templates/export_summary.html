{% set labels = texts.labels %}
{% set dossier = data.dossier %}
{% set practice = data.practice %}
{% macro render_sharing(item) %}
{% if not item.shared %}<p class="unshared">{{ labels.not_shared }}</p>{% endif %}
{% endmacro %}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>{{ labels.title }}</title>
<style>
  body { max-width: 52rem; margin: 0 auto; padding: 2rem 1.25rem; background: #faf7f3; color: #2b2530; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
  h1, h2, h3 { font-family: Georgia, serif; line-height: 1.2; }
  h1 { margin: 0.25rem 0 0.5rem; font-size: 2.25rem; }
  h2 { margin: 2.5rem 0 0.75rem; }
  h3, section p { margin: 0 0 0.25rem; }
  a { color: #5f5c92; }
  header p, dt, .details { margin: 0; color: #625c68; }
  section { margin-top: 1rem; padding: 1.25rem; border: 1px solid #ede0e8; border-radius: 1.25rem; background: #fff; overflow-x: auto; }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 0.5rem 1.5rem; margin: 0; }
  dd { margin: 0; }
  article + article { margin-top: 0.75rem; padding-top: 0.75rem; border-top: 1px solid #ede0e8; }
  img { width: auto; max-width: 100%; height: 11rem; margin: 0.25rem; border-radius: 0.75rem; object-fit: contain; }
  .note { white-space: pre-line; }
  .unshared { margin: 0; color: #855510; font-size: 0.875rem; }
  @media print { body { background: none; } article, img { break-inside: avoid; } }
</style>
</head>
<body>
<header>
  <p>Kiem · {{ labels.title }}</p>
  <h1><bdi>{{ dossier.given_name }} {{ dossier.family_name }}</bdi></h1>
  <p>{{ labels.exported_on }} {{ format_instant(data.exported_at) }}</p>
  <p>{{ labels.notice }}</p>
</header>
<main>
<section>
  <dl>
    {% if dossier.date_of_birth %}
    <dt>{{ labels.date_of_birth }}</dt><dd>{{ format_day(dossier.date_of_birth) }}</dd>
    {% endif %}
    {% if dossier.email %}
    <dt>{{ labels.email }}</dt><dd><bdi>{{ dossier.email }}</bdi></dd>
    {% endif %}
    {% if dossier.phone %}
    <dt>{{ labels.phone }}</dt><dd><bdi dir="ltr">{{ format_phone(dossier.phone) }}</bdi></dd>
    {% endif %}
    <dt>{{ labels.start_date }}</dt><dd>{{ format_day(dossier.start_date) }}</dd>
    <dt>{{ labels.due_date }}</dt><dd>{{ format_day(dossier.due_date) }}</dd>
    <dt>{{ labels.practice }}</dt>
    <dd>
      <bdi>{{ practice.name }}</bdi><br>
      <bdi>{{ practice.street }}, {{ practice.postcode }} {{ practice.city }}</bdi><br>
      <bdi dir="ltr">{{ format_phone(practice.phone) }} · {{ practice.email }}</bdi>
    </dd>
  </dl>
</section>

<h2>{{ labels.appointments }}</h2>
<section>
  {% for appointment in data.appointments %}
  <article>
    <h3><bdi>{{ format_scan_kind(appointment.scan_kind) if appointment.scan_kind else texts.appointment_types[appointment.type] }}</bdi></h3>
    <p class="details">
      {{ format_instant(appointment.starts_at) }} · {{ texts.appointment_statuses[appointment.status] }}
      {% if appointment.location %}· <bdi>{{ appointment.location }}</bdi>{% endif %}
    </p>
    {{ render_sharing(appointment) }}
    {% if appointment.note %}<p class="note"><bdi>{{ appointment.note }}</bdi></p>{% endif %}
  </article>
  {% else %}
  {{ labels.none }}
  {% endfor %}
</section>

<h2>{{ labels.scans }}</h2>
{% for study in data.scan_studies %}
<section>
  <h3><bdi>{{ format_scan_kind(study.kind) }}</bdi> · {{ format_day(study.date) }}</h3>
  {{ render_sharing(study) }}
  {% if study.note %}<p class="note"><bdi>{{ study.note }}</bdi></p>{% endif %}
  {% for image in study.images %}
  <a href="{{ image.path | urlencode }}"><img src="{{ image.path | urlencode }}" width="{{ image.width }}" height="{{ image.height }}" loading="lazy" alt="{{ format_scan_kind(study.kind) }} {{ loop.index }}"></a>
  {% endfor %}
</section>
{% else %}
<section>{{ labels.none }}</section>
{% endfor %}

<h2>{{ labels.documents }}</h2>
<section>
  {% for document in data.documents %}
  <p><a href="{{ document.path | urlencode }}"><bdi>{{ document.title }}</bdi></a></p>
  {{ render_sharing(document) }}
  {% else %}
  {{ labels.none }}
  {% endfor %}
</section>
</main>
</body>
</html>
