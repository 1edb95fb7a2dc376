{% load formats %}<!doctype html>
{# Mail clients drop style sheets, so the layout is tables with inline styles. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f1f5f9; color: #0f172a;
    font: 16px/24px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellspacing="0" style="max-width: 520px; overflow-wrap: anywhere">
      <tr>
        <td style="padding: 18px 24px; border-radius: 16px 16px 0 0; background: #1d4ed8; color: #ffffff">
          {{ order.organisation.name }} · Work order #{{ order.number }}
          <h1 style="margin: 4px 0 0; font-size: 22px; line-height: 28px">{{ order.title }}</h1>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px; border-radius: 0 0 16px 16px; background: #ffffff">
          <table cellpadding="4" cellspacing="0">
            <tr valign="top"><td width="100" style="color: #526077">Object</td><td><b>{{ order.object.name }}</b> ({{ order.object.code }})</td></tr>
            {% if location %}<tr valign="top"><td style="color: #526077">Location</td><td>{{ location }}</td></tr>{% endif %}
            <tr valign="top"><td style="color: #526077">Due date</td><td><b>{{ order.due_date|format_date }}</b></td></tr>
            <tr valign="top"><td style="color: #526077">Assigned to</td><td>{{ order.assignee.display_name|default:"Unassigned" }}</td></tr>
            <tr valign="top"><td style="color: #526077">Status</td><td>{{ order.get_status_display }}</td></tr>
          </table>
          <p style="margin: 12px 4px 0">The full work order is attached as a PDF.</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #526077; font-size: 13px; line-height: 20px">
          Sent by Wrenchline to the recipient group “{{ order.recipient_group.name }}”.
        </td>
      </tr>
    </table>
  </body>
</html>
