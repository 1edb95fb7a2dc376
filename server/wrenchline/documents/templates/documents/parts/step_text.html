{# Takes `step`, a `ChecklistStep`. #}
{{ step.text }}{% if step.readings %}:{% endif %}
{% for resource in step.readings %}
  {% if not forloop.first %}then{% endif %}
  {% include "documents/parts/resource.html" %}
{% endfor %}
{% if step.note %}<p class="secondary multiline">Note: {{ step.note }}</p>{% endif %}
