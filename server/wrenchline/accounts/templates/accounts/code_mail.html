<!doctype html>
{# Mail clients drop style sheets, so the layout is tables with inline styles. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f1f5f9">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: #0f172a;
        font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
      <tr>
        <td style="padding: 18px 24px; border-radius: 16px 16px 0 0; background: #1d4ed8;
          color: #ffffff; font-size: 18px; font-weight: 700">Wrenchline</td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 16px; font-size: 24px; line-height: 30px">
            {% block heading %}{% endblock %}
          </h1>
          <p style="margin: 0 0 8px">Hello {{ user.display_name }},</p>
          <p style="margin: 0">{% block introduction %}{% endblock %}</p>
          <div style="margin: 24px 0; padding: 18px 8px; border-radius: 12px; background: #eff6ff;
            color: #526077; font-size: 14px; text-align: center">
            <div>{% block code_label %}{% endblock %}</div>
            <div style="color: #1d4ed8; font: 700 30px/46px Menlo, Consolas, monospace;
              letter-spacing: 5px">{{ code }}</div>
            <div>It works once and is valid for {% block lifetime %}{% endblock %}.</div>
          </div>
          {% block instructions %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #526077; font-size: 13px; line-height: 20px">
          {% block footer %}{% endblock %}
        </td>
      </tr>
    </table>
  </body>
</html>
