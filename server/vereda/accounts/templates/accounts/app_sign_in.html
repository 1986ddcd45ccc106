{% extends "accounts/sign_in.html" %}

{% block note %}{{ _("You return to the app afterwards. Your password is never kept on this phone.") }}{% endblock %}
