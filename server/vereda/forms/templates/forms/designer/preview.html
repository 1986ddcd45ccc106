{% import "forms/designer/controls.html" as controls %}
<aside class="preview" id="preview" aria-label="{{ _('Preview') }}">
  <div class="phone">
    <div class="phone-header">
      <p class="phone-title" data-part="title"></p>
      <p class="phone-count" data-part="count"></p>
      <div class="phone-tools" aria-hidden="true">
        <span class="phone-recorder"><span>{{ ui.icon("microphone-outline") }}</span>0:00</span>
        <span>{{ ui.icon("crosshairs-gps") }}±6 m</span>
        <span>{{ ui.icon("camera-outline") }}</span>
      </div>
    </div>
    <progress class="phone-progress" data-part="progress" value="0" aria-hidden="true"></progress>
    <div class="phone-screen" data-part="screen" tabindex="-1">
      <p class="phone-consent user-text" data-part="consent"></p>
      <div data-part="page">
        <button class="phone-link" type="button" data-part="previousPage">{{ _("Earlier questions") }}</button>
        <div data-part="questions"></div>
        <button class="phone-link" type="button" data-part="nextPage">{{ _("More questions") }}</button>
      </div>
    </div>
    <div class="phone-footer" data-part="footer" aria-hidden="true">
      <span>{{ ui.icon("leaf") }}<span data-part="addPlant"></span></span>
      <span data-part="finish"></span>
    </div>
  </div>
  <div class="preview-controls">
    <div class="segments grow" role="radiogroup" aria-label="{{ _('Language of the preview') }}" data-part="languages">
      {% for code in settings.languages %}
        <label title="{{ LANGUAGE_NAMES[code] }}">
          <input class="visually-hidden" type="radio" name="preview-language" value="{{ code }}" autocomplete="off"
                 aria-label="{{ LANGUAGE_NAMES[code] }}" {{ "checked" if loop.first }}>{{ code | upper }}
        </label>
      {% endfor %}
    </div>
    {{ controls.icon_button("clear", _("Clear the preview’s answers"), "refresh") }}
  </div>
</aside>

<template id="preview-question-template">
  <div class="phone-question">
    <p class="phone-section user-text" data-part="section"></p>
    <p class="phone-note" data-part="hiddenNote">{{ _("Hidden on the phone until its conditions are met.") }}</p>
    <p>
      <span class="muted" data-part="number"></span>
      <strong class="user-text" data-part="label"></strong>
      <small class="muted" data-part="required"></small>
    </p>
    <p class="phone-hint user-text" data-part="hint"></p>
  </div>
</template>
<template id="preview-text-template"><textarea class="phone-input" rows="2"></textarea></template>
<template id="preview-input-template"><input class="phone-input"></template>
<template id="preview-choices-template">
  <div role="group">
    <div class="phone-choices" data-part="list"></div>
    <button class="phone-link" type="button" data-part="showAll"></button>
  </div>
</template>
<template id="preview-choice-template">
  <label class="choice"><input data-part="input"><span class="user-text" data-part="text"></span></label>
</template>
