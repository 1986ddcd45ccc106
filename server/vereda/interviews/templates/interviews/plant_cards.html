{% from "species/macros.html" import plant_species %}

{% if interview.plants %}
  <section class="stack tight">
    <h2 class="section-title">{{ _("Plant records") }}</h2>
    {% for plant in interview.plants %}
      <div class="card compact list-item plant-card">
        {{ media.thumbnail(summarize_media(plant).photos) }}
        <div class="grow">
          <h3 class="plant-name">
            <a class="row-link" href="{{ url_for('plant_pages.show_plant', plant_id=plant.id) }}">
              {{- (plant.local_name or _("Unnamed plant")) | truncate(80) -}}
            </a>
          </h3>
          {{ plant_species(plant) }}
          <p class="muted small">{{ plant | use_categories }}</p>
        </div>
      </div>
    {% endfor %}
  </section>
{% endif %}
