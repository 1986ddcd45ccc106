.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field-label {
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}
legend.field-label {
  margin-bottom: 6px;
}
.field-hint,
.field-error {
  color: var(--muted);
  font-size: 0.875rem;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
}
.input {
  width: 100%;
  min-width: 0;
  min-height: var(--target);
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius);
  background-color: var(--surface);
}
.input::placeholder {
  color: var(--muted);
}
.input:focus {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}
.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.input[readonly] {
  border-color: var(--border);
  background-color: var(--background);
}
textarea.input {
  min-height: 7rem;
  resize: vertical;
}
select.input {
  padding-right: 40px;
  background-image: url('../images/select-arrow.svg');
  background-position: right 10px center;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
.input::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-soft);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
}
.choices {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.choices.inline {
  flex-flow: row wrap;
}
.choice {
  display: flex;
  gap: 10px;
  align-items: center;
  min-height: var(--target);
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  cursor: pointer;
}
.choice:hover,
.choice:has(:checked) {
  border-color: var(--primary);
}
.choice:has(:checked) {
  background: var(--primary-soft);
}
.choice input {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  margin: 0;
  accent-color: var(--primary);
}
.switch {
  display: inline-flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: var(--target);
  cursor: pointer;
}
.switch input {
  flex: none;
  width: 56px;
  height: 32px;
  margin: 0;
  border-radius: 16px;
  background: radial-gradient(circle, var(--surface) 12.5px, transparent 13px)
    left / 32px no-repeat var(--outline);
  cursor: pointer;
  appearance: none;
  transition: background 150ms;
}
.switch input:checked {
  background-color: var(--primary);
  background-position: right;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.filters > select {
  flex: 1 1 14.5rem;
  width: auto;
}
.search {
  position: relative;
  display: flex;
  flex: 3 1 16rem;
  align-items: center;
}
.search .icon {
  position: absolute;
  left: 12px;
  color: var(--muted);
  pointer-events: none;
}
.search .input {
  padding-left: 42px;
}
