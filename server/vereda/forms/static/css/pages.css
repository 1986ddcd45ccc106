.form-card {
  position: relative;
  display: flex;
  gap: 8px 14px;
  align-items: center;
  padding: 14px 8px 14px 16px;
  transition: border-color 120ms;
}
.form-card:has(.row-link:hover) {
  border-color: var(--primary);
}
.form-card-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--radius);
  background: var(--primary-soft);
  color: var(--primary);
}
.form-card-text {
  flex: 1;
  min-width: 0;
}
.form-card-text .row-link {
  font-size: 1.125rem;
}
.form-card-tags {
  gap: 6px;
}
.form-menu {
  position: relative;
}
.form-menu summary {
  list-style: none;
}
.form-menu summary::-webkit-details-marker {
  display: none;
}
.form-menu-items {
  position: absolute;
  z-index: 2;
  right: 0;
  width: max-content;
  padding: 6px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: var(--shadow);
}
.form-menu-items .button {
  display: flex;
  justify-content: flex-start;
  width: 100%;
}
.review {
  max-width: 46rem;
}
.finding {
  position: relative;
}
.finding:hover .row-link {
  color: var(--primary);
  text-decoration: underline;
}
.refusal-card {
  border: 2px solid var(--danger);
}
.refusal-card h2 {
  gap: 10px;
  color: var(--danger);
}
.report-row td {
  vertical-align: baseline;
}
.report-row :is(strong, .tag) {
  white-space: nowrap;
}
.report-row :is(.muted, p) {
  display: block;
  overflow-wrap: anywhere;
}
.report-row td:first-child {
  min-width: 13rem;
}
@media (width < 44rem) {
  .page-header form {
    display: grid;
    flex: 1 1 auto;
  }
  .form-card {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
  }
  .form-card-icon {
    display: none;
  }
  .form-card-tags {
    grid-row: 2;
  }
}
