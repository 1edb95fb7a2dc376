{# Takes `record`, an order or event. #}
{% load formats %}
{% if record.cause_code %}<p class="secondary">Cause: {{ record.cause_code|format_code }}</p>{% endif %}
{% if record.fault_code %}<p class="secondary">Fault: {{ record.fault_code|format_code }}</p>{% endif %}
{% if record.feedback_code %}<p class="secondary">Feedback: {{ record.feedback_code|format_code }}</p>{% endif %}
