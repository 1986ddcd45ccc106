.member-summary {
  row-gap: 4px;
  overflow-wrap: anywhere;
}
/* Scanners need dark modules on white, also in dark mode. */
.qr-code {
  align-self: center;
  width: min(13.5rem, 100%);
  overflow: hidden;
  border-radius: var(--radius);
  background: #ffffff;
}
