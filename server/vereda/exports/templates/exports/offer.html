{% import "console/ui.html" as ui %}

{# The caller supplies the facts, fields and buttons. #}
{% macro offer(icon_name, title, description) %}
  <section class="card offer">
    <span class="avatar offer-icon">{{ ui.icon(icon_name) }}</span>
    <div class="offer-heading">
      <h3 class="serif">{{ title }}</h3>
      <p class="muted">{{ description }}</p>
    </div>
    <div class="stack offer-body">{{ caller() }}</div>
  </section>
{% endmacro %}
