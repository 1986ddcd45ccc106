:root {
  --background: light-dark(#ebe8dc, #090e0b);
  --surface: light-dark(#ffffff, #18221c);
  --border: light-dark(#dedbcf, #2b3930);
  --outline: light-dark(#7e877f, #7c8c81);
  --text: light-dark(#17211b, #eaf0ea);
  --muted: light-dark(#55615a, #a7b5ab);
  --primary: light-dark(#1d6244, #86d2a6);
  --danger: light-dark(#b3261e, #ffb0a6);
  color-scheme: light dark;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 5vw, 64px);
  height: 100vh;
  margin: 0 24px;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font: 14px/20px 'NotoSans-Regular';
}

#phone {
  flex: none;
  width: 390px;
  height: 844px;
  max-height: calc(100vh - 48px);
  border: 11px solid #101512;
  border-radius: 54px;
  box-shadow: 0 0 0 2px #3d4841, 0 24px 56px #0004;
  background: #101512;
}

#phone.small {
  width: 320px;
  height: 568px;
  border-radius: 26px;
}

aside {
  display: grid;
  gap: 20px;
  width: 580px;
  max-height: calc(100vh - 32px);
  padding: 4px;
  overflow-y: auto;
}

header,
footer,
label {
  display: flex;
  align-items: center;
  gap: 12px;
}

header img {
  width: 48px;
  border-radius: 12px;
}

header p {
  margin: 0;
  color: var(--muted);
}

header a {
  margin-left: auto;
  color: var(--primary);
  font-family: 'NotoSans-SemiBold';
}

h1 {
  margin: 0;
  font: 22px/28px 'NotoSerif-SemiBold';
}

h2 {
  margin: 0 0 6px 2px;
  color: var(--muted);
  font: 12px/16px 'NotoSans-SemiBold';
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

form {
  columns: 260px;
  column-gap: 16px;
  margin-bottom: -16px;
}

section {
  padding-bottom: 16px;
  break-inside: avoid;
}

section > div {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

label {
  justify-content: space-between;
  min-height: 32px;
  padding: 6px 14px;
  cursor: pointer;
}

label + label {
  border-top: 1px solid var(--border);
}

input {
  flex: none;
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: radial-gradient(circle, var(--surface) 8px, transparent 9px) left /
    22px no-repeat var(--outline);
  cursor: inherit;
  transition: background 0.15s;
  appearance: none;
}

input:checked {
  background-color: var(--primary);
  background-position: right;
}

select {
  border: 0;
  background: var(--surface);
  color: var(--primary);
  font: inherit;
  text-align: right;
  cursor: inherit;
}

button {
  flex: 1;
  height: 44px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--danger);
  font: 14px 'NotoSans-SemiBold';
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

#force-quit {
  border: 0;
  background: var(--primary);
  color: var(--surface);
}
