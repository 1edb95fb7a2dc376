{# Takes `details`, an `OrderDetails`. #}
{% with order=details.order days=details.delay_in_days %}
  <span class="pill {% if order.status == 'done' %}success{% elif order.status == 'in_progress' %}info{% endif %}">{{ order.get_status_display }}</span>
  {% if days and details.is_unfinished %}
    <span class="pill danger">{{ days }} day{{ days|pluralize }} overdue</span>
  {% elif days %}
    <span class="pill warning">{{ days }} day{{ days|pluralize }} late</span>
  {% endif %}
  {% if order.skipped_cycle_count %}
    <span class="pill warning">{{ order.skipped_cycle_count }} cycle{{ order.skipped_cycle_count|pluralize }} skipped</span>
  {% endif %}
  {% if order.has_failed_step %}<span class="pill danger">Failed step</span>{% endif %}
  {% if order.has_out_of_limit %}<span class="pill danger">Out of limit</span>{% endif %}
{% endwith %}
