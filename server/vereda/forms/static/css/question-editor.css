.editor-header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  align-items: center;
  padding: 16px 6px 0 0;
}
.editor-header select {
  width: 12.5rem;
}
.editor-header .switch {
  margin-left: auto;
}
.position-input {
  width: 3rem;
  min-height: var(--target);
  margin-left: -12px;
  padding: 0;
  border: 1px solid transparent;
  border-radius: var(--radius);
  background: none;
  color: var(--muted);
  text-align: center;
}
.position-input:is(:hover, :focus) {
  border-color: var(--outline);
  color: var(--text);
}
.editor-footer {
  display: flex;
  flex-wrap: wrap;
  padding: 4px 6px;
  border-top: 1px solid var(--border);
}
.editor-actions {
  display: flex;
  margin-left: auto;
}
.editor-footer .quiet,
.card-group .quiet {
  gap: 4px;
  padding-inline: 10px;
  font-size: 0.9375rem;
}

.card-body {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 12px 16px 16px;
}
#form-settings .card-body {
  padding-top: 0;
}
.type-settings:empty {
  display: none;
}
.card-group {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 14px 0 0;
  border: 0;
  border-top: 1px solid var(--border);
}
/* A floated legend is laid out like any other child of the fieldset. */
.card-group > legend {
  float: left;
  padding: 0;
}
.card-group :is(legend, h3),
.card-group > .field-label {
  font: 600 1rem/1.5 var(--font-serif);
}
.card-group > .row {
  margin: 0 0 -8px -10px;
}
.group-header {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
}
.group-header h3 {
  flex: 1;
}
.group-header .button {
  margin: -12px -10px;
}
.group-header select {
  width: auto;
  max-width: 100%;
}

.text-fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}
.text-fields .field {
  gap: 4px;
}
.text-field-label {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 27px;
}
.text-fields textarea {
  min-height: var(--target);
  max-height: 20rem;
  resize: vertical;
}
[data-part='consentFields'] textarea {
  min-height: 6rem;
}
@supports (field-sizing: content) {
  .text-fields textarea {
    resize: none;
    field-sizing: content;
  }
}

.range-fields {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: end;
}
.range-fields .field {
  flex: 1 1 6rem;
}

.option-headings,
.option-fields {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 6px;
}
.option-headings {
  padding: 0 38px 0 32px;
  color: var(--muted);
  font-size: 0.875rem;
}
.option-list {
  margin-inline: -16px -10px;
}
.option {
  display: flex;
  align-items: center;
  padding-block: 3px;
}
.option:nth-child(n + 50) {
  contain-intrinsic-block-size: auto 48px;
  content-visibility: auto;
}
.option .input {
  padding-inline: 10px;
  text-overflow: ellipsis;
}
.option :focus-visible {
  outline-offset: -2px;
}
.option .input::placeholder {
  color: transparent;
}
.option:has(.input:not(:placeholder-shown))
  .input:placeholder-shown:not(:focus) {
  background: var(--warning-soft);
}
.option:has(.input:not(:placeholder-shown)) .input::placeholder {
  color: var(--warning);
  font-size: 0.875rem;
}

.condition {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 8px var(--target) 8px 8px;
  border-radius: var(--radius);
  background: var(--background);
}
.condition .input {
  flex: 1 1 9rem;
}
.condition .condition-source {
  flex-basis: 100%;
}
.condition .input:invalid:not(:focus) {
  background-color: var(--warning-soft);
}
.condition .button {
  position: absolute;
  top: 8px;
  right: 0;
}

@container (width < 34rem) {
  .editor-header select {
    flex: 1;
    width: 8rem;
  }
  .editor-header .switch {
    order: 1;
    width: 100%;
    margin: 0 10px 0 16px;
  }
  .option-headings {
    display: none;
  }
  .option {
    padding-block: 8px;
  }
  .option-fields {
    grid-template-columns: minmax(0, 1fr);
  }
  .option-fields label {
    display: flex;
    align-items: center;
  }
  .option-fields label::before {
    flex: none;
    width: 2em;
    color: var(--muted);
    font-size: 0.8125rem;
    content: attr(data-language);
  }
}
