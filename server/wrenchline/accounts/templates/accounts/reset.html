{% extends "accounts/code_mail.html" %}

{% block heading %}Reset your password{% endblock %}

{% block introduction %}
  Someone asked to reset the password of your Wrenchline
  account{% if user.organisation %} at {{ user.organisation.name }}{% endif %}.
{% endblock %}

{% block code_label %}Your reset code{% endblock %}
{% block lifetime %}1 hour{% endblock %}

{% block instructions %}
  <p style="margin: 0 0 16px">
    Go back to Wrenchline, enter the code and choose a new password. This signs you out on your
    other phones.
  </p>
  <div style="color: #526077; font-size: 14px">Account</div>
  <div style="margin-bottom: 8px"><strong>{{ user.email }}</strong></div>
  <div style="color: #526077; font-size: 14px">Server address</div>
  <div><strong>{{ public_url }}</strong></div>
{% endblock %}

{% block footer %}
  If this was not you, you can ignore this e-mail. Your password stays the same.
{% endblock %}
