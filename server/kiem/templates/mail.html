{# Mail clients need tables and inline styles; the style element only adds the dark theme. #}
{% from "macros.html" import render_heading %}
{% set serif = "'Cormorant Garamond', 'Iowan Old Style', Palatino, Georgia, serif" %}
{% set sans = "Quicksand, 'Avenir Next', 'Segoe UI', Roboto, Helvetica, Arial, sans-serif" %}
{% set note_style = "margin: 12px 0 0; font-size: 14px; line-height: 21px; color: #625c68" %}
<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ content.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #1b1621 !important; }
        .card { background: #282130 !important; border-color: #3f3548 !important; }
        .text { color: #f5f1f6 !important; }
        .note { color: #b5adbc !important; }
        .accent { color: #e2a5c8 !important; }
        .link { color: #b7b4e6 !important; }
        .code { background: #322f4d !important; color: #f5f1f6 !important; }
        .rule { border-color: #3f3548 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #faf7f3">
    <table role="presentation" class="page" dir="{{ direction }}" width="100%" cellpadding="0" cellspacing="0" style="background: #faf7f3">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; font-family: {{ sans }}; text-align: center; overflow-wrap: break-word">
            <tr>
              <td class="card" style="padding: 36px 28px 28px; background: #ffffff; border: 1px solid #ede0e8; border-radius: 20px">
                <img src="{{ public_url }}/static/icon.png" width="72" height="72" alt="Kiem" style="border: 0; background: #ffffff; border-radius: 36px" />
                <h1 class="text" style="margin: 16px 0 12px; font-family: {{ serif }}; font-size: 30px; line-height: 36px; color: #2b2530">
                  {{ render_heading(content.heading, "color: #984d7a") }}
                </h1>
                <p class="text" style="margin: 0 0 24px; font-size: 16px; line-height: 24px; color: #2b2530">{{ content.body }}</p>
                {% if content.action %}
                <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="margin: 0 auto 24px">
                  <tr>
                    <td align="center" style="padding: 0; background: #5f5c92; border-radius: 26px">
                      <a href="{{ content.action.url }}" style="display: inline-block; padding: 15px 32px; font-size: 16px; line-height: 22px; font-weight: 700; color: #ffffff; text-decoration: none">{{ content.action.label }}</a>
                    </td>
                  </tr>
                </table>
                {% endif %}
                {% if content.code %}
                {% if content.code_hint %}
                <p class="note" style="margin: 0 0 8px; font-size: 14px; line-height: 21px; color: #625c68">{{ content.code_hint }}</p>
                {% endif %}
                <p class="code" dir="ltr" style="margin: 0 0 16px; padding: 16px 8px; background: #eeedf8; border-radius: 14px; font-size: 26px; line-height: 32px; font-weight: 700; letter-spacing: 4px; color: #2b2530">{{ content.code }}</p>
                {% endif %}
                {% for note in content.notes %}
                <p class="note" style="{{ note_style }}">{{ note }}</p>
                {% endfor %}
                {% if content.action %}
                <p class="note rule" style="margin: 24px 0 0; padding-top: 20px; border-top: 1px solid #ede0e8; font-size: 13px; line-height: 20px; color: #625c68">
                  {{ texts.link_hint }}<br />
                  <a class="link" dir="ltr" href="{{ content.action.url }}" style="color: #5f5c92; word-break: break-all">{{ content.action.url }}</a>
                </p>
                {% endif %}
              </td>
            </tr>
            <tr>
              <td class="note" style="padding: 20px 24px 0; font-size: 13px; line-height: 20px; color: #625c68">{{ texts.footer }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
