{% import "forms/designer/controls.html" as controls %}
<section class="stack tight" id="questions" aria-label="{{ _('Questions') }}">
  <div class="search question-search" data-part="search" hidden>
    {{ ui.icon("magnify") }}
    <input class="input" type="search" data-part="searchInput" placeholder="{{ _('Find a question') }}" aria-label="{{ _('Find a question') }}">
  </div>
  <ol class="question-list" data-part="list"></ol>
  <p class="muted list-note" data-part="noMatch" hidden>{{ _("No question matches this search.") }}</p>
  <p class="muted list-note" data-part="noQuestions" hidden>{{ _("No questions yet. Most forms start with the informant’s code.") }}</p>
  {{ controls.button("addQuestion", _("Add question"), "plus", "secondary wide") }}
</section>

<section class="stack tight deleted-questions" id="deleted-questions" hidden>
  <h2 class="section-title">{{ _("Deleted questions") }}</h2>
  <ul class="card divided" data-part="list"></ul>
</section>

<template id="question-row-template">
  <li class="question-row">
    <h2 class="section-heading" data-part="section"></h2>
    <div class="designer-card">
      {{ controls.handle() }}
      <button class="card-summary" type="button" data-part="summary" aria-expanded="false">
        <span class="card-number" data-part="number"></span>
        <span class="card-label">
          <span data-part="label"></span>
          <span class="required-mark" data-part="required" role="img" aria-label="{{ _('Required') }}" title="{{ _('Required') }}">*</span>
        </span>
        <span class="card-tags">
          <span class="tag warning" data-part="missing"></span>
          <span class="tag info" data-part="informantCode">{{ _("Informant code") }}</span>
          <span class="tag info" data-part="conditional">{{ _("Conditional") }}</span>
          <span class="tag" data-part="type"></span>
        </span>
      </button>
    </div>
  </li>
</template>

<template id="deleted-question-template">
  <li class="list-item">
    <span class="grow user-text" data-part="label"></span>
    {{ controls.button("restore", _("Restore"), "restore") }}
  </li>
</template>
