<section class="card stack">
  <div class="stack tight">
    <h2>{{ _("Formulas and sources") }}</h2>
    <p class="muted">{{ _("A use report is one informant citing one species for one category, however often they repeat it. N includes the informants who cited nothing. NC is the number of use categories in the project.") }}</p>
  </div>
  <dl class="formulas">
    {% for column in table.columns if column not in text_column_names %}
      {% set definition = get_index_definition(column) %}
      <div>
        <dt><strong>{{ column }}</strong> · {{ definition.name }}</dt>
        <dd>{{ definition.formula }}</dd>
        <dd class="muted small">{{ definition.source }}</dd>
      </div>
    {% endfor %}
  </dl>
</section>
