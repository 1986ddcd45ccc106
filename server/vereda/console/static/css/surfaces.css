.card {
  min-width: 0;
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
}
.card.compact {
  padding: 12px;
}
a.card {
  color: inherit;
  text-decoration: none;
  transition: border-color 120ms, background-color 120ms;
}
a.card:hover {
  border-color: var(--primary);
}
a.card:active {
  background: var(--primary-soft);
}
.card.divided {
  padding: 4px 18px;
}
.divided > * {
  padding-block: 12px;
}
.divided > * + * {
  border-top: 1px solid var(--border);
}
.list-item {
  display: flex;
  gap: 14px;
  align-items: center;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-soft);
  color: var(--primary);
  font-weight: 600;
}
.empty-state {
  display: grid;
  gap: 8px;
  justify-items: center;
  max-width: 30rem;
  margin: 32px auto;
  text-align: center;
}
.empty-state h2,
.empty-state h1 {
  font-size: 1.5rem;
}
.empty-state .row {
  justify-content: center;
  margin-top: 12px;
}
.dialog {
  width: min(30rem, 100vw - 32px);
  max-width: none;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius-large);
  background: var(--surface);
  box-shadow: var(--shadow);
  color: inherit;
  text-align: start;
  white-space: normal;
}
.dialog[open] {
  animation: appear 160ms ease-out;
}
.dialog::backdrop {
  background: rgb(8 16 11 / 60%);
}
@keyframes appear {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}
