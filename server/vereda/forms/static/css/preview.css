.preview {
  position: sticky;
  top: 16px;
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 22rem;
  margin-inline: auto;
}
.preview-controls {
  display: flex;
  gap: 4px;
  align-items: center;
}
.phone {
  display: flex;
  flex-direction: column;
  min-width: 0;
  height: clamp(28rem, 100dvh - 13.5rem, 42rem);
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 30px;
  background: var(--background);
  box-shadow: 0 6px 20px rgb(0 0 0 / 14%);
  font-size: 0.8125rem;
  line-height: 1.4;
}
.phone-header {
  padding: 20px 10px 10px;
  background: var(--header);
  color: var(--on-header);
  text-align: center;
}
.phone-title {
  min-height: 1.4em;
  padding-inline: 16px;
  overflow: hidden;
  font: 600 0.9375rem/1.4 var(--font-serif);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.phone-count {
  font-size: 0.75rem;
}
.phone-tools {
  display: flex;
  gap: 6px;
  margin-top: 8px;
  font-weight: 600;
}
.phone-tools > span {
  display: flex;
  gap: 5px;
  align-items: center;
  height: 38px;
  padding-inline: 11px;
  border-radius: 19px;
  background: rgb(255 255 255 / 14%);
}
.phone-tools > .phone-recorder {
  flex: 1;
  gap: 8px;
  padding-left: 4px;
  background: var(--on-header);
  color: var(--header);
}
.phone-recorder > span {
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  background: var(--recording);
  color: var(--on-header);
}
.phone-progress {
  flex: none;
  height: 3px;
  border-radius: 0;
  background: var(--header);
}
.phone-progress::-webkit-progress-bar {
  background: var(--header);
}
.phone-progress::-webkit-progress-value {
  background: var(--accent);
}
.phone-progress::-moz-progress-bar {
  background: var(--accent);
}
.phone-note {
  padding: 6px 10px;
  border-radius: 9px;
  background: var(--info-soft);
  color: var(--info);
}
.phone-screen {
  position: relative;
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
  overscroll-behavior: contain;
}
.phone-screen p:empty {
  display: none;
}
.phone-consent {
  padding: 16px;
  font-size: 1.0625rem;
  line-height: 1.5;
}
.phone-question {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 10px 12px;
}
.phone-question.is-selected {
  box-shadow: inset 3px 0 var(--accent);
}
.phone-section {
  margin-top: 4px;
  color: var(--primary);
  font: 600 0.9375rem/1.35 var(--font-serif);
}
.phone-hint {
  margin-top: -4px;
  color: var(--muted);
  font-size: 0.75rem;
}
.phone-input {
  width: 100%;
  min-height: 40px;
  padding: 8px 10px;
  border: 1px solid var(--outline);
  border-radius: 9px;
  background: var(--surface);
  resize: none;
}
.phone-input:user-invalid {
  border-color: var(--danger);
  background: var(--danger-soft);
}
.phone-choices {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  gap: 5px;
}
.phone-choices.is-inline {
  grid-auto-flow: column;
}
.phone-choices .choice {
  min-height: 40px;
  padding: 4px 10px;
  border-radius: 9px;
}
.phone-choices input {
  width: 15px;
  height: 15px;
}
.phone-link {
  width: 100%;
  min-height: 40px;
  border: 0;
  background: none;
  color: var(--primary);
  font-weight: 600;
}
.phone-footer {
  display: flex;
  gap: 8px;
  padding: 10px 12px 18px;
  border-top: 1px solid var(--border);
  background: var(--surface);
  font-weight: 600;
}
.phone-footer > span {
  display: flex;
  flex: 1;
  gap: 5px;
  align-items: center;
  justify-content: center;
  min-height: 36px;
  border-radius: 9px;
  background: var(--primary-soft);
  color: var(--primary);
}
.phone-footer > span:last-child {
  background: var(--primary);
  color: var(--on-primary);
}
