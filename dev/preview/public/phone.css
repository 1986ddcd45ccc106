:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #17402f;
}

#app {
  display: flex;
  flex-direction: column;
}

/* Phones draw neither scroll bars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* A page cannot set env(), so this overrides the element that measures it. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#preview-status {
  margin: auto;
  padding: 24px;
  color: #fff;
  font: 14px/20px 'NotoSans-Regular';
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.status-bar,
.home-indicator,
.lock-screen {
  position: fixed;
  z-index: 100000;
  color: #fff;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 7%;
  pointer-events: none;
}

.status-bar::before {
  content: '9:41';
  font: 14px 'NotoSans-SemiBold';
}

/* Material Design Icons: wifi and battery, then airplane and battery. */
.status-bar::after {
  content: '\F05A9\F0079';
  font: 16px 'MaterialDesignIcons';
  letter-spacing: 4px;
}

.offline .status-bar::after {
  content: '\F001D\F0079';
}

.home-indicator {
  inset: auto 33% 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: #80808099;
  pointer-events: none;
}

.lock-screen {
  inset: 0;
  display: none;
  place-items: center;
  background: #050806;
  font: 16px 'NotoSans-Regular';
}

.locked .lock-screen {
  display: grid;
}
