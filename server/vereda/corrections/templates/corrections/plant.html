{% extends "corrections/layout.html" %}

{% block title %}{{ _("Correct a plant record") }}{% endblock %}

{% block inputs %}
  {{ fields.input(form.local_name) }}
  {{ fields.input(form.notes) }}
  {% if form.use_category_ids.choices %}{{ fields.choices(form.use_category_ids, is_inline=true) }}{% endif %}
  {{ fields.switch(form.collected) }}
  {{ fields.input(form.permit_number) }}
  {{ fields.input(form.collection_number) }}
{% endblock %}
