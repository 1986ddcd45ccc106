/* Pages shown before sign-in. They mirror the app's sign-in screen. */
.entrance {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: #17402f;
}
.entrance-hero {
  flex: 1;
  min-height: 15rem;
  margin-bottom: -20px;
  padding: clamp(32px, 8dvh, 96px) 28px 48px;
  background: url('../images/sign-in.svg') right bottom / auto 115% no-repeat;
  color: #ffffff;
}
.entrance-brand {
  font: 600 2.875rem/1.25 var(--font-serif);
}
.entrance-tagline {
  max-width: 17rem;
  margin-top: 6px;
  color: #e1efe5;
  font-size: 1.125rem;
}
.entrance-panel {
  padding: 24px 20px 20px;
  border-radius: var(--radius-large) var(--radius-large) 0 0;
  background: var(--surface);
}
.entrance-panel > .stack {
  width: 100%;
  max-width: 25rem;
  margin: auto;
}
.entrance-panel h1 {
  font-size: 1.5rem;
}
.entrance-panel .input {
  min-height: 52px;
}
.entrance-note {
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}
@media (width >= 54rem) {
  .entrance {
    flex-direction: row;
  }
  .entrance-hero {
    margin: 0;
    padding: 72px 64px;
    background-size: auto 100%;
  }
  .entrance-brand {
    font-size: 3.5rem;
  }
  .entrance-panel {
    display: flex;
    flex: 0 0 max(42%, 28rem);
    padding: 40px;
    border-radius: 0;
  }
}
