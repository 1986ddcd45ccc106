body:not(.live) .live-tag {
  visibility: hidden;
}
.totals {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 12px;
}
.totals .card {
  display: grid;
  align-content: space-between;
}
.total {
  font: 600 2rem/1.4 var(--font-serif);
}
.interviews {
  background: var(--primary);
  fill: var(--primary);
}
.plants {
  background: var(--accent);
  fill: var(--accent);
}
.swatch {
  width: 12px;
  height: 12px;
  margin-right: 2px;
  border-radius: 3px;
}
.day-chart {
  padding: 26px 28px 40px 48px;
}
.day-chart svg {
  width: 100%;
  height: 11rem;
  overflow: visible;
}
.day-chart line {
  stroke: var(--border);
}
.day-chart text {
  fill: var(--muted);
  font-size: 0.75rem;
}
.day-area {
  fill: transparent;
}
.day:hover .day-area {
  fill: var(--primary-soft);
}
.researcher-bars {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 9.5rem;
  gap: 4px 12px;
  align-items: center;
}
.researcher-bars strong {
  grid-column: 1 / -1;
}
.researcher-bars svg {
  width: 100%;
  height: 12px;
}
.researcher-bars a:not(:hover) {
  text-decoration-color: var(--border);
}
@media (width < 44rem) {
  .totals {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .totals .card {
    padding: 14px;
  }
  .total {
    font-size: 1.625rem;
  }
}
