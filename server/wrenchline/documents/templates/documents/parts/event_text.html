{# Takes `event`. #}
{% load formats %}
<p class="multiline">{{ event.description }}</p>
{% include "documents/parts/codes.html" with record=event %}
{% if event.follow_up_order %}<p class="secondary">Follow-up: order {{ event.follow_up_order }}</p>{% endif %}
{% if event.voided_at %}
  <p>
    <span class="pill warning">Voided</span>
    {{ event.voided_at|format_datetime }} by {{ event.voided_by.display_name }}. Reason: {{ event.void_reason }}
  </p>
{% endif %}
