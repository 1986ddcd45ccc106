.tag,
.notice {
  background: var(--primary-soft);
  color: var(--primary);
}
:is(.tag, .notice).warning {
  background: var(--warning-soft);
  color: var(--warning);
}
:is(.tag, .notice).danger {
  background: var(--danger-soft);
  color: var(--danger);
}
:is(.tag, .notice).info {
  background: var(--info-soft);
  color: var(--info);
}
:is(.tag, .notice).neutral {
  background: var(--background);
  color: var(--muted);
}
.tag {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  padding: 5px 10px;
  border-radius: 1rem;
  font: 600 0.8125rem/1.25 var(--font-sans);
  text-decoration: none;
}
.tag .icon {
  width: 1.25em;
  height: 1.25em;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--radius);
}
.notice > .icon {
  margin-top: 1px;
}
.notice a {
  color: inherit;
  font-weight: 600;
}
progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--primary-soft);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--primary-soft);
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--primary);
  transition: width 300ms;
}
progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--primary);
}
/* Stays above a link that covers its row, and extends its target to 48 pixels. */
.tag-link {
  position: relative;
  z-index: 1;
}
.tag-link::after {
  position: absolute;
  inset: -11px 0;
  content: '';
}
.tag-link:hover {
  text-decoration: underline;
}
