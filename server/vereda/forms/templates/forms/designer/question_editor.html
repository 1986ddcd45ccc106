{% import "forms/designer/controls.html" as controls %}

<template id="question-editor-template">
  <li class="question-editor">
    <section class="designer-card is-open" data-part="card">
      <div class="editor-header">
        {{ controls.handle() }}
        <input class="position-input" inputmode="numeric" maxlength="4" data-part="position"
               aria-label="{{ _('Position') }}" title="{{ _('Type a number to move the question') }}">
        <select class="input" data-part="type" aria-label="{{ _('Question type') }}">
          {% for type, name in settings.typeNames.items() %}<option value="{{ type }}">{{ name }}</option>{% endfor %}
        </select>
        <label class="switch"><span>{{ _("Required") }}</span><input type="checkbox" role="switch" data-part="required"></label>
        {{ controls.icon_button("remove", _("Delete question"), "trash-can-outline") }}
      </div>
      <div class="card-body">
        <div class="text-fields" role="group" aria-label="{{ _('Question text') }}" data-part="labelFields"></div>
        <div class="type-settings" data-part="typeSettings"></div>
        {{ controls.optional_text("hint", _("Hint under the question"), _("Remove hint")) }}
        {{ controls.optional_text("section", _("Section heading above the question"), _("Remove section heading")) }}
        <div data-part="conditions"></div>
      </div>
      <div class="editor-footer">
        {{ controls.button("hintAdd", _("Hint"), "plus") }}
        {{ controls.button("sectionAdd", _("Section"), "plus") }}
        {{ controls.button("conditionAdd", _("Condition"), "plus") }}
        <div class="editor-actions">
          {{ controls.icon_button("addBelow", _("Insert a question below"), "playlist-plus") }}
          {{ controls.icon_button("duplicate", _("Duplicate question"), "content-copy") }}
          {{ controls.icon_button("collapse", _("Close question"), "chevron-up") }}
        </div>
      </div>
    </section>
  </li>
</template>

<template id="conditions-template">
  <div class="card-group" role="group" aria-label="{{ _('Show only when') }}">
    <div class="group-header">
      <h3>{{ _("Show only when") }}</h3>
      <select class="input" data-part="match" aria-label="{{ _('Conditions to meet') }}">
        <option value="all">{{ _("all of these are true") }}</option>
        <option value="any">{{ _("any of these is true") }}</option>
      </select>
    </div>
    <ul class="stack tight" data-part="list"></ul>
    <div class="row">{{ controls.button("add", _("Add condition"), "plus") }}</div>
  </div>
</template>

<template id="condition-template">
  <li class="condition">
    <select class="input condition-source" data-part="source" aria-label="{{ _('Earlier question') }}"></select>
    <select class="input" data-part="operator" aria-label="{{ _('Comparison') }}"></select>
    <select class="input" data-part="choice" aria-label="{{ _('Value') }}" required></select>
    <input class="input" data-part="input" step="any" maxlength="{{ settings.limits.textLength }}"
           aria-label="{{ _('Value') }}" placeholder="{{ _('Value') }}" required>
    {{ controls.icon_button("remove", _("Remove condition"), "close") }}
  </li>
</template>
