.table-card {
  position: relative;
  padding: 0;
  overflow-x: auto;
}
.table {
  width: 100%;
  border-collapse: collapse;
}
.table :is(th, td) {
  padding: 12px 16px;
  text-align: start;
}
.table thead th {
  color: var(--muted);
  font-size: 0.875rem;
  white-space: nowrap;
}
.table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}
.table .date {
  white-space: nowrap;
}
.table .number {
  font-variant-numeric: tabular-nums;
  text-align: end;
}
.table .facts {
  flex-wrap: nowrap;
  white-space: nowrap;
}
/* The link covers its row, so the whole row is one target. */
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: anywhere;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.table tr:has(.row-link):hover {
  background: color-mix(in srgb, var(--primary-soft) 50%, transparent);
}
.table tr:has(.row-link:active) {
  background: var(--primary-soft);
}
.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
@media (width < 44rem) {
  .table.stacked thead {
    display: none;
  }
  .table.stacked tbody tr {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 14px;
    align-items: center;
    padding: 12px 14px;
  }
  .table.stacked tbody tr:first-child {
    border-top: 0;
  }
  .table.stacked td {
    overflow-wrap: anywhere;
    padding: 0;
  }
  .table.stacked td:first-child {
    width: 100%;
  }
  .table.stacked td:not(:first-child) {
    color: var(--muted);
    font-size: 0.875rem;
  }
  .table.stacked td:empty {
    display: none;
  }
}
