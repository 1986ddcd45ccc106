*,
*::before,
*::after {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 400 1rem/1.5 var(--font-sans);
  overflow-wrap: break-word;
}
h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure {
  margin: 0;
}
ul[class],
ol[class] {
  padding: 0;
  list-style: none;
}
h1 {
  font: 600 1.875rem/1.25 var(--font-serif);
  overflow-wrap: anywhere;
}
h2 {
  font: 600 1.1875rem/1.35 var(--font-serif);
}
h3,
strong,
th {
  font-size: inherit;
  font-weight: 600;
}
a {
  color: var(--primary);
  text-underline-offset: 3px;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
img,
svg {
  vertical-align: middle;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.icon {
  flex: none;
  width: 1.375em;
  height: 1.375em;
  fill: currentcolor;
}
.muted {
  color: var(--muted);
}
.small {
  font-size: 0.875rem;
  line-height: 1.43;
}
.serif {
  font-family: var(--font-serif);
  font-weight: 600;
}
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.section-title {
  color: var(--muted);
  font: 600 0.9375rem/1.5 var(--font-sans);
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
