{% extends "corrections/layout.html" %}

{% block title %}{{ _("Correct an answer") }}{% endblock %}

{% block inputs %}
  {{ fields.choices(form.value) if form.value.choices is defined else fields.input(form.value) }}
{% endblock %}
