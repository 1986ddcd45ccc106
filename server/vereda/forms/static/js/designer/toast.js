const TOAST_DURATION_MS = 8000;

const toastElement = document.getElementById('designer-toast');
const announcerElement = document.getElementById('designer-announcer');
let timeoutId;

export const hideToast = () => toastElement.replaceChildren();

export const showToast = (text, tone) => {
  toastElement.className = `designer-toast notice ${tone}`;
  toastElement.textContent = text;
  clearTimeout(timeoutId);
  timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
};

/** Tells screen readers of a change that sighted users can see. */
export const announceText = text => {
  announcerElement.textContent = text;
};
