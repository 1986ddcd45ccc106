.offer {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 14px;
}
.offer h3 {
  font-size: 1.1875rem;
  line-height: 1.3;
}
.offer-icon {
  width: 48px;
  height: 48px;
  border-radius: var(--radius);
}
.offer-heading {
  display: grid;
  gap: 2px;
}
.offer-body {
  grid-column: 2;
}
.offer-count {
  margin-inline-start: auto;
}
@media (width < 34rem) {
  .offer-body {
    grid-column: 1 / -1;
  }
  .offer-body .button {
    flex: 1;
  }
  .offer-count {
    flex-basis: 100%;
  }
}
