.tabs {
  display: flex;
  gap: 4px;
  border-bottom: 1px solid var(--border);
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: var(--target);
  padding: 4px 14px;
  border-radius: 8px 8px 0 0;
  color: var(--muted);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
}
.tabs a:hover {
  background: var(--primary-soft);
}
.tabs a[aria-current] {
  box-shadow: inset 0 -3px var(--primary);
  color: var(--primary);
}
@media (width < 44rem) {
  .tabs a {
    flex: 1 1 auto;
    justify-content: center;
    padding-inline: 4px;
    font-size: 0.875rem;
  }
}
