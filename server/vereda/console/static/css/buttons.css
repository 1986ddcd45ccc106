.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-width: var(--target);
  min-height: var(--target);
  padding: 6px 20px;
  border: 0;
  border-radius: var(--radius);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  transition: filter 120ms, background-color 120ms, scale 120ms;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active {
  filter: brightness(0.88);
  scale: 0.98;
}
.button:disabled,
.button[aria-disabled='true'] {
  opacity: 0.45;
  pointer-events: none;
}
.button.secondary {
  background: var(--primary-soft);
  color: var(--primary);
}
.button.quiet {
  padding-inline: 12px;
  background: none;
  color: var(--primary);
}
.button.quiet:hover {
  background: var(--primary-soft);
}
.button.danger {
  background: var(--danger);
  color: var(--surface);
}
.button.danger.secondary {
  background: var(--danger-soft);
  color: var(--danger);
}
.button.danger.quiet {
  background: none;
  color: var(--danger);
}
.button.danger.quiet:hover {
  background: var(--danger-soft);
}
.button.icon-only {
  flex: none;
  padding: 0;
  background: none;
  color: var(--muted);
}
.button.icon-only:hover {
  background: var(--primary-soft);
  color: var(--primary);
}
.button.wide {
  width: 100%;
  min-height: 52px;
}
.segments {
  display: flex;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--background);
}
.segments > * {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: var(--target);
  padding: 4px 8px;
  border: 0;
  border-radius: 9px;
  background: none;
  color: var(--text);
  text-align: center;
  text-decoration: none;
}
.segments > :hover {
  background: var(--primary-soft);
}
.segments > [aria-current] {
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}
