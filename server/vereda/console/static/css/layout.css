.shell {
  display: grid;
  grid-template-columns: 16.5rem minmax(0, 1fr);
  min-height: 100dvh;
  background: linear-gradient(var(--header) 0 0) left / 16.5rem no-repeat;
}
.page {
  display: flex;
  flex-direction: column;
  gap: 20px;
  width: 100%;
  max-width: 80rem;
  margin-inline: auto;
  padding: 28px 36px 56px;
}
.page:focus {
  outline: none;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  align-items: center;
  justify-content: space-between;
}
.page-heading {
  display: grid;
  flex: 1 1 13rem;
  gap: 2px;
  min-width: 0;
}
.breadcrumb,
.breadcrumb a {
  overflow-wrap: anywhere;
  color: var(--muted);
}
.breadcrumb a:not(:hover) {
  text-decoration-color: var(--border);
}
.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  color: var(--muted);
  font-size: 0.9375rem;
}
.page-heading .facts {
  margin-top: 6px;
}
.facts > * {
  overflow-wrap: anywhere;
  display: inline-flex;
  gap: 4px;
  align-items: center;
}
.facts .icon {
  width: 1.25em;
  height: 1.25em;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack.tight {
  gap: 8px;
}
.stack.loose {
  gap: 24px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: center;
}
.row.spread {
  justify-content: space-between;
}
.row.end {
  justify-content: flex-end;
}
.grow {
  flex: 1;
  min-width: 0;
}
.grow.roomy {
  flex-basis: 12rem;
}
.narrow {
  width: 100%;
  max-width: 40rem;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 24px 20px;
  align-items: start;
}
.skip-link {
  position: fixed;
  z-index: 10;
  top: 8px;
  left: 8px;
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}
@media (width < 70rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 54rem) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
    background: none;
  }
  .page {
    gap: 16px;
    padding: 20px 16px 40px;
  }
  .page h1 {
    font-size: 1.625rem;
  }
}
@media (width < 30rem) {
  .breadcrumb {
    font-size: 0.875rem;
  }
  .page-header > .row:has(.button),
  .page-header > .row > .button {
    flex-grow: 1;
  }
  .page-header > .row > .button {
    padding-inline: 12px;
  }
}
