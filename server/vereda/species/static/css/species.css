.link-toolbar,
.link-card {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  gap: 12px 32px;
  align-items: center;
}
.link-card {
  overflow-wrap: anywhere;
}
.name-groups {
  gap: 12px;
}
.gallery.photo-strip {
  grid-template-columns: repeat(auto-fill, 68px);
}
.picker,
.suggestions {
  display: flex;
  gap: 8px;
}
.picker .button {
  flex: none;
}
.suggestions {
  flex-wrap: wrap;
}
.button.suggestion {
  flex: 1 1 auto;
  justify-content: start;
  padding: 8px 14px;
  font-weight: 400;
  text-align: start;
}
.suggestion i {
  display: block;
  color: var(--text);
}
.linked-species {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}
.linked-species > .grow {
  flex-basis: 100%;
}
/* Aligns the first button's icon with the text above it. */
.linked-species > form {
  margin-left: -12px;
}
.linked-species details[open] {
  width: 100%;
}
/* Hidden without losing focus, so that Tab continues to the field that it opened. */
.linked-species details[open] summary {
  position: absolute;
  opacity: 0;
  pointer-events: none;
}
.link-notice .button {
  margin-block: -12px;
}
.species-link {
  font-style: italic;
  font-weight: 400;
}
@media (width < 64rem) {
  .link-toolbar,
  .link-card {
    grid-template-columns: minmax(0, 1fr);
  }
}
