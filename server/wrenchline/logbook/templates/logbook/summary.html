<table class="summary">
  <tr>
    <td class="share">
      {% if summary.rated_count %}
        <p class="figure">{{ summary.on_time_percent }}%</p>
        done on time: {{ summary.on_time_count }} of {{ summary.rated_count }}
      {% else %}
        <p class="figure">–</p>
        no orders to rate
      {% endif %}
    </td>
    <td><p class="figure">{{ summary.late_count }}</p>done late</td>
    <td><p class="figure">{{ summary.overdue_count }}</p>overdue</td>
    <td><p class="figure">{{ summary.cancelled_count }}</p>cancelled</td>
    <td><p class="figure">{{ summary.skipped_cycle_count }}</p>cycle{{ summary.skipped_cycle_count|pluralize }} skipped</td>
    <td><p class="figure">{{ summary.failed_step_count }}</p>with failed step</td>
    <td><p class="figure">{{ summary.out_of_limit_count }}</p>out of limit</td>
  </tr>
</table>
<p class="caption">The share is of all done, overdue and cancelled orders. A skipped cycle has no order.</p>
