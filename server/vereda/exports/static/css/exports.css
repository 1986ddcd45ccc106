.export-settings {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
  gap: 16px;
}
#files {
  scroll-margin-top: 100vh;
}
.export h3 {
  font-size: 1.1875rem;
  line-height: 1.3;
}
.export {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}
.export .list-item {
  align-items: start;
}
.export .list-item form {
  margin-inline-end: -10px;
}
.export-format {
  width: 4rem;
  height: 48px;
  border-radius: var(--radius);
  font-size: 0.6875rem;
  text-transform: uppercase;
}
.export:is([data-state='failed'], [data-state='withdrawn']) .export-format {
  background: var(--background);
  color: var(--muted);
}
.export-size {
  white-space: nowrap;
}
.no-exports {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding-block: 36px;
  border-style: dashed;
  border-color: var(--outline);
  background: none;
  text-align: center;
}
@media (width < 70rem) {
  #files {
    scroll-margin-top: 16px;
  }
  /* Leaves room to scroll the new file into view before its card grows. */
  #files:target {
    min-height: 70dvh;
  }
}
