{% load formats %}
<table class="facts">
  <tr>
    <td><p class="caption">Object</p><b>{{ order.object.name }}</b> ({{ order.object.code }})</td>
    <td><p class="caption">Location</p>{{ location|default:"–" }}</td>
    <td><p class="caption">Serial number</p>{{ order.object.serial_no|default:"–" }}</td>
  </tr>
  <tr>
    <td><p class="caption">Due date</p><b>{{ order.due_date|format_date }}</b></td>
    <td><p class="caption">Assigned to</p>{{ order.assignee.display_name|default:"Unassigned" }}</td>
    <td><p class="caption">Kind</p>{{ order.get_kind_display }}{% if order.is_calibration %} (calibration){% endif %}</td>
  </tr>
  {% if order.status != "open" %}
    <tr>
      {% if order.started_at %}
        <td><p class="caption">Started</p>{{ order.started_at|format_datetime }} by {{ order.started_by.display_name }}</td>
      {% endif %}
      {% if order.cancelled_at %}
        <td><p class="caption">Cancelled</p>{{ order.cancelled_at|format_datetime }} by {{ order.cancelled_by.display_name }}</td>
      {% endif %}
      {% if order.completed_at %}
        <td><p class="caption">Completed</p>{{ order.completed_at|format_datetime }} by {{ order.completed_by.display_name }}</td>
      {% endif %}
    </tr>
  {% endif %}
</table>
{% if order.description %}
  <p class="caption">Description</p>
  <p class="paragraph multiline">{{ order.description }}</p>
{% endif %}
{% if order.cancel_note %}
  <p class="caption">Reason for cancelling</p>
  <p class="paragraph multiline">{{ order.cancel_note }}</p>
{% endif %}
