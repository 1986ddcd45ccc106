{% set chosen_ids = form_titles | select("in", form_ids) | list %}
<details class="form-menu" data-menu>
  <summary class="button secondary">
    {{ ui.icon("clipboard-text-outline") }}
    {% if not form_ids or chosen_ids | length == form_titles | length %}
      {{ _("All forms") }}
    {% elif chosen_ids | length == 1 %}
      {{ form_titles[chosen_ids[0]] | truncate(40) }}
    {% else %}
      {{ ngettext("%(num)d form", "%(num)d forms", chosen_ids | length) }}
    {% endif %}
    {{ ui.icon("chevron-down") }}
  </summary>
  <form class="card stack">
    <input type="hidden" name="table" value="{{ table.name }}">
    <fieldset class="field">
      <legend class="field-label">{{ _("Count the interviews of these forms") }}</legend>
      <div class="choices">
        {% for form_id, title in form_titles.items() %}
          <label class="choice">
            <input type="checkbox" name="form" value="{{ form_id }}" {{ "checked" if not form_ids or form_id in form_ids }}>
            <span>{{ title }}</span>
          </label>
        {% endfor %}
      </div>
    </fieldset>
    {{ ui.button(_("Apply")) }}
  </form>
</details>
