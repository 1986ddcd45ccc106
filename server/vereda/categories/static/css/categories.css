.category {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  align-items: center;
  padding-block: 8px;
  scroll-margin-top: 40vh;
}
.category-names {
  flex: 0 1 55%;
  min-width: 0;
  overflow-wrap: anywhere;
}
.category:target h3 {
  color: var(--primary);
}
.category-actions,
.category-actions form {
  display: flex;
}
@media (width < 44rem) {
  .category-names {
    flex-basis: 100%;
  }
}
