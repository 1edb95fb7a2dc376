{% extends "accounts/code_mail.html" %}

{% block heading %}Join {{ user.organisation.name }}{% endblock %}

{% block introduction %}
  {{ user.organisation.name }} has invited you to Wrenchline, its app for maintenance and
  inspections. Your role is <strong>{{ user.get_role_display }}</strong>.
{% endblock %}

{% block code_label %}Your invite code{% endblock %}
{% block lifetime %}7 days{% endblock %}

{% block instructions %}
  <ol style="margin: 0; padding-left: 22px">
    <li style="margin-bottom: 8px">Open Wrenchline on your phone.</li>
    <li style="margin-bottom: 8px">Enter the server address <strong>{{ public_url }}</strong></li>
    <li style="margin-bottom: 8px">Tap <strong>I have an invite code</strong>.</li>
    <li>Enter <strong>{{ user.email }}</strong> and the code, then choose a password.</li>
  </ol>
{% endblock %}

{% block footer %}
  If the code has expired, ask your administrator to resend the invitation. If you did not expect
  it, you can ignore this e-mail.
{% endblock %}
