.bar-chart {
  display: grid;
  grid-template-columns: fit-content(35%) minmax(0, 1fr) auto;
  gap: 8px 14px;
}
.bar-chart li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}
.bar-chart i {
  text-align: end;
}
.bar-chart svg {
  width: 100%;
  height: 18px;
  border-radius: 4px;
  background: var(--background);
  fill: var(--primary);
}
.bar-chart span {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: end;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.chips a {
  display: grid;
  place-items: center;
  min-width: var(--target);
  min-height: var(--target);
  padding-inline: 12px;
  border-radius: 24px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
.chips a:is(:hover, [aria-current]) {
  background: var(--primary-soft);
  color: var(--primary);
}
.heat-map {
  width: 100%;
  border-spacing: 3px;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
.heat-map thead th {
  width: 8rem;
  padding: 0 4px 4px;
  color: var(--muted);
  font-size: 0.8125rem;
  line-height: 1.25;
  vertical-align: bottom;
}
.heat-map.dense thead span {
  display: inline-block;
  max-height: 8rem;
  text-align: start;
  rotate: 180deg;
  writing-mode: vertical-rl;
}
.heat-map tr > :first-child {
  position: sticky;
  left: 0;
  width: 13rem;
  padding-right: 10px;
  background: var(--surface);
  box-shadow: 0 0 0 3px var(--surface);
  font-weight: 400;
  line-height: 1.25;
  text-align: end;
}
.heat-map tbody td {
  min-width: 2.75rem;
  height: 34px;
  border-radius: 6px;
  font-weight: 600;
  text-align: center;
}
.heat-legend {
  display: flex;
  gap: 4px;
  align-items: center;
  margin-left: auto;
}
.heat-legend span {
  width: 24px;
  height: 12px;
  border-radius: 3px;
}
.heat-0 {
  background: var(--background);
}
/* The scale skips the middle tones, on which neither text colour reaches a contrast of 4.5. */
.heat-1 {
  background: color-mix(in srgb, var(--primary) 14%, var(--surface));
}
.heat-2 {
  background: color-mix(in srgb, var(--primary) 27%, var(--surface));
}
.heat-3 {
  background: color-mix(in srgb, var(--primary) 40%, var(--surface));
}
.heat-4 {
  background: color-mix(in srgb, var(--primary) 82%, var(--surface));
  color: var(--on-primary);
}
.heat-5 {
  background: var(--primary);
  color: var(--on-primary);
}
@media (width < 44rem) {
  .bar-chart {
    grid-template-columns: minmax(0, 1fr) auto;
  }
  .bar-chart i {
    text-align: start;
  }
  .bar-chart svg {
    grid-column: 1 / -1;
    order: 1;
    height: 10px;
  }
}
