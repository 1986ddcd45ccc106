{% import "console/ui.html" as ui %}
{% import "console/fields.html" as fields %}
<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#17402F">
  <title>{% block title required %}{% endblock %} · Vereda</title>
  <link rel="icon" href="{{ get_asset_url('console', 'images/favicon.svg') }}">
  {% for name in ["tokens", "fonts", "base", "layout", "buttons", "fields", "surfaces", "feedback", "tables"] %}
    {{ ui.stylesheet("console", "css/" ~ name ~ ".css") }}
  {% endfor %}
  {{ ui.script("console", "js/console.js") }}
  {% block layout_head %}{% endblock %}
  {% block head %}{% endblock %}
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
