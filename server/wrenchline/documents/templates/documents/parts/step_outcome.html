{# Takes `step`, a `ChecklistStep`. #}
{% if step.outcome == "not_ok" %}
  <span class="pill danger">{{ step.outcome.label }}</span>
{% else %}
  {{ step.outcome.label|default:"Not marked" }}
{% endif %}
