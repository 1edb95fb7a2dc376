{% load formats %}
<table class="facts">
  <tr>
    <td><p class="caption">Object</p><b>{{ root.name }}</b> ({{ root.code }})</td>
    <td><p class="caption">Type</p>{{ root.get_type_display }}</td>
    <td><p class="caption">Status</p>{{ root.get_status_display }}</td>
  </tr>
  <tr>
    <td><p class="caption">Serial number</p><b>{{ root.serial_no|default:"–" }}</b></td>
    <td><p class="caption">Location</p>{{ location|default:"–" }}</td>
    <td><p class="caption">Manufacturer</p>{{ root.manufacturer|default:"–" }}</td>
  </tr>
  {% if root.calibration_result != "not_required" %}
    <tr>
      <td colspan="3">
        <p class="caption">Calibration</p>
        {% if root.calibration_result == "never" %}
          Never calibrated
        {% elif root.calibration_result == "failed" %}
          Failed calibration
        {% elif root.calibrated_until < today %}
          Calibration overdue, last valid on {{ root.calibrated_until|format_date }}
        {% else %}
          Calibrated until {{ root.calibrated_until|format_date }}
        {% endif %}
      </td>
    </tr>
  {% endif %}
</table>
{% if root.notes %}
  <p class="caption">Notes</p>
  <p class="multiline">{{ root.notes }}</p>
{% endif %}
