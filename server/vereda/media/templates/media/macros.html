{% import "console/ui.html" as ui %}

{% macro detail_assets() -%}
  {{ ui.stylesheet("media", "css/photos.css") }}
  {{ ui.stylesheet("media", "css/player.css") }}
  {{ ui.script("media", "js/player.js") }}
  {{ ui.script("media", "js/photoViewer.js") }}
{%- endmacro %}

{% macro download_link(recording) -%}
  <a class="button icon-only" href="{{ url_for('media_pages.send_original', media_id=recording.id) }}"
     aria-label="{{ _('Download the original') }}" title="{{ _('Download the original') }}">{{ ui.icon("tray-arrow-down") }}</a>
{%- endmacro %}

{% macro player(recording) -%}
  {% if recording.preview_size is not none %}
    <waveform-player class="card player" id="recording-{{ recording.id }}" role="group"
                     aria-label="{{ _('Recording') }}" data-peaks="{{ (recording.peaks or []) | tojson }}"
                     data-play-label="{{ _('Play') }}" data-pause-label="{{ _('Pause') }}">
      <audio preload="none" src="{{ url_for('media_pages.send_preview', media_id=recording.id) }}"></audio>
      <button class="button secondary player-toggle" type="button" aria-label="{{ _('Play') }}">
        {{ ui.icon("play") }}{{ ui.icon("pause") }}
      </button>
      <div class="waveform">
        <svg class="waveform-remaining" aria-hidden="true"><path/></svg>
        <svg class="waveform-played" aria-hidden="true"><path/></svg>
        <input type="range" value="0" max="{{ recording.duration_s }}" aria-label="{{ _('Position') }}">
      </div>
      <span class="player-time"><span class="player-position"></span><span class="player-duration">{{ (recording.duration_s or 0) | duration }}</span></span>
      {{ download_link(recording) }}
      <p class="field-error" role="alert" hidden>{{ _("The recording could not be loaded. Check the connection and try again.") }}</p>
    </waveform-player>
  {% else %}
    <div class="card player">
      <span class="avatar">{{ ui.icon("alert-outline" if recording.processed_at else "clock-outline") }}</span>
      <p class="grow muted">
        {{ _("This recording cannot be played here. Its original is stored.") if recording.processed_at
           else _("This recording is stored and is being prepared for playback.") }}
      </p>
      {{ download_link(recording) }}
    </div>
  {% endif %}
{%- endmacro %}

{# `source` is an answer or plant record. Without `page_url` the link plays on this page. #}
{% macro moment_link(source, recordings, page_url="") -%}
  {% for recording in recordings
     if recording.id == source.recording_id and recording.preview_size and source.recording_offset_s is not none %}
    {% set time = source.recording_offset_s | duration %}
    <a class="tag moment-link" href="{{ page_url }}#recording-{{ recording.id }}@{{ '%.1f' % source.recording_offset_s }}"
       aria-label="{{ _('Play the recording from %(time)s', time=time) }}">{{ ui.icon("play") }}{{ time }}</a>
  {% endfor %}
{%- endmacro %}

{% macro thumbnail(photos) -%}
  {% if photos %}
    <img class="thumbnail" src="{{ url_for('media_pages.send_preview', media_id=photos[0].id) }}" alt="" loading="lazy">
  {% else %}
    <span class="thumbnail">{{ ui.icon("leaf") }}</span>
  {% endif %}
{%- endmacro %}

{% macro photo_links(photos) -%}
  {% for photo in photos %}
    <a href="{{ url_for('media_pages.send_original', media_id=photo.id) }}">
      <img src="{{ url_for('media_pages.send_preview', media_id=photo.id) }}" loading="lazy"
           alt="{{ _('Photo %(number)d', number=loop.index) }}">
    </a>
  {% endfor %}
{%- endmacro %}

{% macro gallery(photos, is_large=false) -%}
  {% if photos %}
    <section class="stack tight">
      <h2 class="section-title">{{ _("Photos") }}</h2>
      <div class="gallery {{ 'large' if is_large }}">
        {{ photo_links(photos) }}
      </div>
    </section>
  {% endif %}
{%- endmacro %}

{% macro photo_viewer() -%}
  <dialog class="dialog photo-viewer" id="photo-viewer" aria-label="{{ _('Photos') }}">
    <div class="row spread">
      <div class="row">
        {{ ui.icon_button(_("Previous photo"), "chevron-left", **{"data-step": "-1"}) }}
        <output></output>
        {{ ui.icon_button(_("Next photo"), "chevron-right", **{"data-step": "1"}) }}
      </div>
      <div>
        <a class="button icon-only" download aria-label="{{ _('Download the original') }}">{{ ui.icon("tray-arrow-down") }}</a>
        {{ ui.icon_button(_("Close"), "close", **{"data-close-dialog": ""}) }}
      </div>
    </div>
    <img alt="">
  </dialog>
{%- endmacro %}

{% macro counts(summary) -%}
  {% if summary.recordings %}{{ ui.fact("microphone-outline", summary.duration_s | duration, _("Audio")) }}{% endif %}
  {% if summary.photos %}{{ ui.fact("camera-outline", summary.photos | length, _("Photos")) }}{% endif %}
{%- endmacro %}

{% macro pending_tag(summary) -%}
  {% if summary.pending %}
    {{ ui.tag(ngettext("%(num)d file to arrive", "%(num)d files to arrive", summary.pending | length), "warning", "clock-outline") }}
  {% endif %}
{%- endmacro %}

{% macro status_tag(summary) -%}
  {% if summary.pending %}
    {{ pending_tag(summary) }}
  {% elif summary.photos or summary.recordings %}
    {{ ui.tag(_("All media received"), icon_name="check") }}
  {% endif %}
{%- endmacro %}

{% macro pending_list(summary) -%}
  {% set kind_names = {"audio": _("Recording"), "photo": _("Photo"), "voiceNote": _("Voice note")} %}
  {% if summary.pending %}
    <section class="stack tight">
      <h2 class="section-title">{{ _("Still to arrive") }}</h2>
      <ul class="card divided">
        {% for item in summary.pending %}
          <li class="row spread">
            <span class="row">{{ ui.icon("camera-outline" if item.kind == "photo" else "microphone-outline") }}{{ kind_names[item.kind] }}</span>
            <span class="muted">{{ item.bytes | file_size }}</span>
          </li>
        {% endfor %}
        <li class="muted small">{{ _("These files are on the researcher’s phone, and appear here when it sends them.") }}</li>
      </ul>
    </section>
  {% endif %}
{%- endmacro %}
