<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inbox · Kiem development</title>
    <link rel="icon" href="/static/icon.png" />
    <style>
      body { max-width: 46rem; margin: 0 auto; padding: 32px 20px; background: #faf7f3; color: #2b2530; font: 15px/1.5 system-ui, sans-serif; }
      h1 { margin: 0; font: 700 34px Palatino, Georgia, serif; }
      p, small { color: #625c68; }
      form { display: flex; gap: 8px; margin: 20px 0; }
      input, button { padding: 10px 18px; border: 1px solid #8f8798; border-radius: 22px; font: inherit; }
      input { flex: 1; min-width: 0; }
      button { border: 0; background: #5f5c92; color: #fff; font-weight: 600; cursor: pointer; }
      details { margin-bottom: 10px; overflow: hidden; border: 1px solid #ede0e8; border-radius: 16px; background: #fff; }
      summary { display: flex; align-items: center; gap: 14px; padding: 12px 16px; cursor: pointer; overflow-wrap: anywhere; }
      summary small { display: block; }
      .channel { flex: 0 0 3.5rem; padding: 2px 0; border-radius: 12px; font-size: 13px; font-weight: 600; text-align: center; }
      .email { background: #eeedf8; color: #5f5c92; }
      .sms { background: #e7eee3; color: #4c6544; }
      .push { background: #f8eaf2; color: #984d7a; }
      iframe { display: block; width: 100%; height: 780px; border: 0; border-top: 1px solid #ede0e8; }
      pre { margin: 0; padding: 16px; border-top: 1px solid #ede0e8; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Inbox</h1>
    <p>The mail, SMS and pushes of this development server. None of them leaves this computer.</p>
    <form>
      <input name="recipient" value="{{ recipient }}" aria-label="Recipient" placeholder="Address, phone number or device token" />
      <button>Refresh</button>
    </form>
    {% for message in messages %}
    <details{% if loop.first %} open{% endif %}>
      <summary>
        <span class="channel {{ message.channel }}">{{ message.channel }}</span>
        <span>
          <strong dir="auto">{{ message.subject or message.text | truncate(60) }}</strong>
          <small>{{ message.recipient }} · {{ message.received_at.astimezone(time_zone).strftime("%d %b %H:%M:%S") }}</small>
        </span>
      </summary>
      {% if message.html %}
      <iframe title="{{ message.subject }}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="&lt;base target=_blank&gt;{{ message.html }}"></iframe>
      {% else %}
      <pre dir="auto">{{ message.text | urlize(target="_blank") }}</pre>
      {% endif %}
    </details>
    {% else %}
    <p>No messages yet. Invite a client in the console, then refresh.</p>
    {% endfor %}
  </body>
</html>
