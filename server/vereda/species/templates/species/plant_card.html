{% import "species/macros.html" as species_parts %}

{% if plant.species or is_admin() %}
  <section class="stack tight">
    <h2 class="section-title">{{ _("Species") }}</h2>
    <div class="card compact list-item">
      <span class="avatar">{{ ui.icon("sprout-outline") }}</span>
      <div class="grow">
        {% if plant.species %}
          <p>{{ species_parts.full_name(plant.species) }}</p>
          <p class="muted small">{{ plant.species.family }}</p>
        {% else %}
          {{ species_parts.plant_species(plant) }}
        {% endif %}
      </div>
      {% if plant.species and is_admin() %}
        {{ ui.link_button(_("Change"), url_for("name_groups.show_group", plant_id=plant.id), "quiet") }}
      {% endif %}
    </div>
  </section>
{% endif %}
