{% if interview.plants %}
  <section class="stack tight">
    <h2 class="section-title">{{ _("Plant records") }}</h2>
    {% for plant in interview.plants %}
      <a class="card compact list-item" href="{{ url_for('plant_pages.show_plant', plant_id=plant.id) }}">
        {{ media.thumbnail(summarize_media(plant).photos) }}
        <div class="grow">
          <h3 class="plant-name">{{ (plant.local_name or _("Unnamed plant")) | truncate(80) }}</h3>
          <p class="muted small">{{ plant | use_categories }}</p>
        </div>
      </a>
    {% endfor %}
  </section>
{% endif %}
