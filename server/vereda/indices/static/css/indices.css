.form-menu {
  position: relative;
}
.form-menu summary {
  padding-inline: 14px;
  list-style: none;
}
.form-menu form {
  position: absolute;
  z-index: 3;
  top: calc(100% + 6px);
  right: 0;
  width: min(24rem, 100vw - 32px);
  box-shadow: var(--shadow);
}
.figures {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 12px;
}
.figures dd {
  font: 600 2rem/1.3 var(--font-serif);
}
.omissions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 12px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}
.omission-list {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 14px;
}
#results,
.result-panel {
  scroll-margin-top: 72px;
}
.panel-header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: center;
  justify-content: space-between;
}
.downloads {
  display: flex;
  margin-inline: -12px;
}
.scroll-area {
  overflow-x: auto;
}
.result-panel {
  padding: 0;
  overflow: hidden;
}
.result-panel .panel-header {
  padding: 18px 18px 4px;
}
.result-table thead th {
  padding-block: 0;
}
.result-table thead a {
  display: inline-flex;
  gap: 2px;
  align-items: center;
  min-height: var(--target);
  color: inherit;
  text-decoration: none;
}
.result-table thead .number a {
  flex-direction: row-reverse;
}
.result-table abbr {
  text-decoration: none;
}
.result-table thead .icon {
  width: 1.15em;
  opacity: 0.5;
}
.result-table thead a:hover,
.result-table [aria-sort] a,
.result-table [aria-sort] .icon {
  color: var(--primary);
  opacity: 1;
}
.result-table tbody th {
  font-weight: 400;
}
.result-table tr > :first-child {
  position: sticky;
  left: 0;
  padding-left: 18px;
  background: var(--surface);
}
.result-table tbody tr:hover > * {
  background: var(--background);
}
.scientific-name {
  font-style: italic;
}
.formulas {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
  gap: 16px 32px;
}
@media (width < 44rem) {
  .form-menu form {
    right: auto;
    left: 0;
  }
  .figures {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .figures dd {
    font-size: 1.625rem;
  }
  #results,
  .result-table {
    font-size: 0.875rem;
  }
  .result-table :is(th, td) {
    padding-inline: 8px;
  }
  .result-table thead th:not(.number) {
    white-space: normal;
  }
}
