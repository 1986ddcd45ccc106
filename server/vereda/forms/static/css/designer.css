.designer {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 19.5rem;
  gap: 16px 28px;
  align-items: start;
}
.designer-panes {
  display: none;
}
.designer-questions {
  container-type: inline-size;
}
.segments > label {
  position: relative;
  cursor: pointer;
}
.segments > label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}
.segments > label:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.save-status {
  display: flex;
  gap: 6px;
  align-items: center;
  margin-right: 4px;
  color: var(--muted);
  font-size: 0.875rem;
}
.save-status:not([data-status='saved']) .icon {
  display: none;
}
.save-status[data-status='failed'] {
  color: var(--danger);
  font-weight: 600;
}
.save-failure {
  position: sticky;
  z-index: 3;
  top: 8px;
  box-shadow: var(--shadow);
}
.designer-toast {
  position: fixed;
  z-index: 5;
  inset: auto 16px 20px;
  width: fit-content;
  max-width: min(36rem, 100vw - 32px);
  margin-inline: auto;
  border: 1px solid;
  box-shadow: var(--shadow);
  pointer-events: none;
}
.designer-toast:empty {
  padding: 0;
  border: 0;
}

.question-search {
  flex: none;
}
.question-list > li {
  margin-bottom: 8px;
  scroll-margin-block: 16px;
}
.question-list > li:last-child {
  margin-bottom: 0;
}
/* In a long form, rows out of view are not laid out. */
.question-row:nth-child(n + 50) {
  contain-intrinsic-block-size: auto 52px;
  content-visibility: auto;
}
.question-row .designer-card {
  display: flex;
  align-items: center;
}
.question-row :focus-visible {
  outline-offset: -2px;
}
.section-heading {
  display: -webkit-box;
  margin: 12px 4px 8px;
  overflow: hidden;
  color: var(--primary);
  font-size: 1.0625rem;
  white-space: pre-line;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.list-note {
  padding: 24px 16px;
  text-align: center;
}
.deleted-questions {
  margin-top: 20px;
}
.deleted-questions li {
  padding-block: 2px;
}

.designer-card {
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  transition: border-color 120ms;
}
.designer-card:hover {
  border-color: var(--outline);
}
.designer-card.is-open {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}
.card-summary {
  display: flex;
  flex: 1;
  gap: 4px 12px;
  align-items: center;
  width: 100%;
  min-width: 0;
  min-height: 52px;
  padding: 8px 14px 8px 0;
  border: 0;
  border-radius: var(--radius);
  background: none;
  text-align: start;
}
.card-summary:active {
  opacity: 0.7;
}
.settings-summary {
  gap: 4px 14px;
  padding-left: 14px;
}
.settings-summary > .icon {
  color: var(--muted);
}
.card-number {
  min-width: 1.25em;
  color: var(--muted);
  font-variant-numeric: tabular-nums;
  text-align: center;
}
.card-label {
  flex: 1;
  min-width: 40%;
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.35;
  overflow-wrap: anywhere;
}
.card-tags {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 6px;
  justify-content: flex-end;
  max-width: 55%;
}
.required-mark {
  color: var(--danger);
}

[data-part='handle'] {
  cursor: grab;
  touch-action: none;
}
.is-dragging {
  opacity: 0.35;
}

@container (width < 32rem) {
  .card-summary {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
  }
  .question-row .card-summary {
    align-items: baseline;
    column-gap: 8px;
  }
  .card-tags:not(:has(> :not([hidden]))) {
    display: none;
  }
  .card-tags {
    grid-column: 2;
    justify-content: flex-start;
    max-width: none;
  }
  .card-label {
    font-size: 1rem;
  }
}

@media (width < 72rem) {
  .designer {
    grid-template-columns: minmax(0, 1fr);
  }
  .designer-panes {
    display: flex;
  }
  .designer[data-pane='questions'] .preview,
  .designer[data-pane='preview'] .designer-questions {
    display: none;
  }
}

@media (width < 36rem) {
  .save-status {
    width: 100%;
  }
}
