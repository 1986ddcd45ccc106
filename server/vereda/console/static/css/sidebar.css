.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100dvh;
  padding: 18px 16px 16px;
  overflow-y: auto;
  background: var(--header);
  color: var(--on-header);
}
.sidebar :focus-visible {
  outline-color: var(--accent);
}
.sidebar-top {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.brand {
  padding: 2px 14px;
  color: inherit;
  font: 600 1.875rem/1.5 var(--font-serif);
  text-decoration: none;
}
.sidebar .menu-toggle {
  display: none;
  color: inherit;
}
.sidebar-menu {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}
.sidebar-account {
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid rgb(255 255 255 / 16%);
}
.nav-link {
  display: flex;
  gap: 12px;
  align-items: center;
  width: 100%;
  min-height: var(--target);
  padding: 6px 14px;
  border: 0;
  border-radius: var(--radius);
  background: none;
  color: inherit;
  text-align: start;
  text-decoration: none;
  overflow-wrap: anywhere;
  transition: background-color 120ms;
}
.nav-link:hover {
  background: rgb(255 255 255 / 7%);
}
.nav-link:active,
.nav-link[aria-current] {
  background: rgb(255 255 255 / 14%);
}
.nav-link[aria-current] {
  font-weight: 600;
}
.project-switcher {
  position: relative;
}
.project-switcher summary {
  justify-content: space-between;
  border: 1px solid rgb(255 255 255 / 30%);
}
.project-switcher summary::-webkit-details-marker {
  display: none;
}
.project-options {
  position: absolute;
  z-index: 2;
  inset: calc(100% + 6px) 0 auto;
  max-height: 60dvh;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
  box-shadow: var(--shadow);
  color: var(--text);
}
.project-options .nav-link {
  padding-inline: 10px;
  border-radius: 8px;
  outline-color: var(--primary);
}
.project-options .nav-link:is(:hover, [aria-current]) {
  background: var(--primary-soft);
}
@media (width < 54rem) {
  .sidebar {
    position: static;
    height: auto;
    padding: 6px 8px;
    overflow: visible;
  }
  .brand {
    padding-inline: 8px;
    font-size: 1.375rem;
  }
  .sidebar .menu-toggle {
    display: inline-flex;
    min-width: 0;
    max-width: 62vw;
    padding-inline: 8px;
  }
  .menu-toggle span {
    overflow: hidden;
    font-weight: 400;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .sidebar .menu-toggle:hover {
    background: rgb(255 255 255 / 7%);
  }
  .sidebar:has([aria-expanded='false']) .sidebar-menu {
    display: none;
  }
  .sidebar-menu {
    padding: 0 8px 8px;
  }
}
