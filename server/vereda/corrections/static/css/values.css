.value-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 4px;
  align-items: center;
  scroll-margin-top: 7rem;
}
.value-row > .grow {
  margin-right: 8px;
}
.value-row > .icon-only {
  margin-right: -12px;
}
.value-row .tag.neutral {
  padding-block: 2px;
}
.value-section {
  padding: 18px 0 8px;
  color: var(--primary);
  font-family: var(--font-serif);
}
.plant-card {
  position: relative;
}
.plant-card:hover {
  border-color: var(--primary);
}
.plant-card:has(.row-link:active) {
  background: var(--primary-soft);
}
.plant-card .tag {
  margin-block: 2px;
}
.plant-name {
  font: 600 1.1875rem/1.35 var(--font-serif);
  overflow-wrap: anywhere;
}
.history {
  display: grid;
  gap: 6px;
  width: 100%;
  overflow-wrap: anywhere;
  margin-top: 8px;
}
.history li {
  display: flex;
  gap: 8px;
  padding: 8px 10px;
  border-radius: 8px;
  background: var(--info-soft);
  color: var(--info);
}
