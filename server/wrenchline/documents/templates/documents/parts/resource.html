{# Takes `resource`. #}
{% load formats %}
{% if resource.kind == "time" %}
  {{ resource.person.display_name }}: <b>{{ resource.minutes|format_minutes }}</b>
{% elif resource.kind == "part" %}
  {{ resource.part_name }}{% if resource.part_no %} ({{ resource.part_no }}){% endif %}:
  <b>{{ resource.quantity|format_decimal }} {{ resource.unit }}</b>
{% elif resource.kind == "measurement" %}
  {% if not resource.step_id %}{{ resource.measurement_name }}:{% endif %}
  <b>{{ resource.measured_value|format_decimal }} {{ resource.unit }}</b>
  {% with limits=resource.lower_limit|format_limits:resource.upper_limit %}
    {% if limits %}(allowed: {{ limits }}){% endif %}
  {% endwith %}
  {% if resource.out_of_limit %}<span class="pill danger">Out of limit</span>{% endif %}
  {% if resource.tool_object %}<br><span class="secondary">Measured with</span>{% endif %}
{% endif %}
{% if resource.tool_object %}
  {{ resource.tool_object.name }} ({{ resource.tool_object.code }})
  {% if resource.tool_calibration_state != "not_required" %}
    <span class="pill {% if resource.tool_calibration_state == 'valid' %}success{% else %}danger{% endif %}">{{ resource.get_tool_calibration_state_display }}</span>
  {% endif %}
{% endif %}
{% if resource.is_late_entry %}
  <span class="pill warning">Late entry, received {{ resource.received_at|format_datetime }}</span>
{% endif %}
