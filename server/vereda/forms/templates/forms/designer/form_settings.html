{% import "forms/designer/controls.html" as controls %}
<section class="designer-card" id="form-settings">
  <button class="card-summary settings-summary" type="button" data-part="toggle" aria-expanded="false" aria-controls="form-settings-body">
    {{ ui.icon("cog-outline") }}
    <span class="card-label">{{ _("Form settings") }}</span>
    <span class="card-tags">
      <span class="tag warning" data-part="missing" hidden></span>
      <span class="tag info" data-part="consentTag" hidden>{{ _("Asks for consent") }}</span>
    </span>
  </button>
  <div class="card-body" id="form-settings-body" data-part="body" hidden>
    <fieldset class="card-group">
      <legend>{{ _("Title") }}</legend>
      <div class="text-fields" data-part="titleFields"></div>
    </fieldset>
    <div class="card-group field">
      <label class="field-label" for="informant-question">{{ _("Informant-code question") }}</label>
      <select class="input" id="informant-question" data-part="informantQuestion" aria-describedby="informant-question-hint"></select>
      <p class="field-hint" id="informant-question-hint">{{ _("A text or number question. Its answer names the interview and tells informants apart.") }}</p>
    </div>
    {{ controls.optional_text("consent", _("Consent text"), _("Remove consent text"), _("Read aloud before anything is captured. The app then asks separately about audio, photos and location.")) }}
    {{ controls.button("consentAdd", _("Add consent text"), "plus", "secondary") }}
  </div>
</section>

<template id="text-field-template">
  <label class="field">
    <span class="field-label text-field-label">
      <span data-part="name"></span><span class="tag warning" data-part="missing">{{ _("Missing") }}</span>
    </span>
    <textarea class="input" rows="1" maxlength="{{ settings.limits.textLength }}" data-part="input"></textarea>
  </label>
</template>
