{% import "forms/designer/controls.html" as controls %}

<template id="range-template">
  <div class="card-group">
    <div class="range-fields">
      <label class="field"><span class="field-label">{{ _("Minimum") }}</span><input class="input" type="number" step="any" data-part="minimum"></label>
      <label class="field"><span class="field-label">{{ _("Maximum") }}</span><input class="input" type="number" step="any" data-part="maximum"></label>
      <label class="switch"><span>{{ _("Whole numbers only") }}</span><input type="checkbox" role="switch" data-part="wholeNumber"></label>
    </div>
    <p class="field-error" role="alert" data-part="error">{{ ui.icon("alert-circle-outline") }}{{ _("No number fits between the minimum and the maximum.") }}</p>
  </div>
</template>

<template id="options-template">
  <div class="card-group" role="group" aria-label="{{ _('Options') }}">
    <h3>{{ _("Options") }}</h3>
    <div class="option-headings" aria-hidden="true">
      {% for code in settings.languages %}<span>{{ LANGUAGE_NAMES[code] }}</span>{% endfor %}
    </div>
    <ol class="option-list" data-part="list"></ol>
    <button class="button secondary" type="button" data-part="showAll"></button>
    <div class="row">
      {{ controls.button("add", _("Add option"), "plus") }}
      {{ controls.button("paste", _("Paste a list"), "content-paste") }}
    </div>
  </div>
</template>

<template id="option-template">
  <li class="option">
    {{ controls.handle() }}
    <div class="option-fields">
      {% for code in settings.languages %}
        <label data-language="{{ code | upper }}">
          <input class="input" lang="{{ code }}" data-part="{{ code }}" maxlength="{{ settings.limits.textLength }}" placeholder="{{ _('Missing') }}">
        </label>
      {% endfor %}
    </div>
    {{ controls.icon_button("remove", _("Remove option"), "close") }}
  </li>
</template>

<dialog class="dialog" id="paste-dialog" aria-labelledby="paste-dialog-title">
  <form class="stack" method="dialog" data-part="form">
    <h2 id="paste-dialog-title">{{ _("Paste a list") }}</h2>
    <div class="field">
      <label class="field-label" for="paste-text">{{ _("One option per line") }}</label>
      <textarea class="input" id="paste-text" rows="9" wrap="off" data-part="text" aria-describedby="paste-hint" required></textarea>
      <p class="field-hint" id="paste-hint">
        {{ _("To paste translations too, copy spreadsheet columns in this order:") }}
        {% for code in settings.languages %}{{ LANGUAGE_NAMES[code] }}{{ "." if loop.last else ", " }}{% endfor %}
      </p>
    </div>
    <div class="row end">
      <button class="button quiet" type="button" data-close-dialog>{{ _("Cancel") }}</button>
      {{ ui.button(_("Add options")) }}
    </div>
  </form>
</dialog>
