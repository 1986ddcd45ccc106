.error-header {
  margin-bottom: 6dvh;
  padding: 14px 16px;
  background: var(--header);
  color: var(--on-header);
  font: 600 1.375rem/1.5 var(--font-serif);
  text-align: center;
}
