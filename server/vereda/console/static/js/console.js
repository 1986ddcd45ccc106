// Behaviour that any page requests through data attributes. Listeners are
// delegated, so they also serve content that arrives later.

const COPY_CONFIRMATION_MS = 2000;

const addClickListener = (selector, handleClick) =>
  document.addEventListener('click', event => {
    const element = event.target.closest(selector);
    if (element) {
      handleClick(element);
    }
  });

const copyInputValue = async button => {
  const input = document.getElementById(button.dataset.copy);
  input.select();
  // The Clipboard API exists only on HTTPS and localhost; elsewhere the text stays selected.
  if (!navigator.clipboard) {
    return;
  }
  await navigator.clipboard.writeText(input.value);
  const label = button.querySelector('span');
  button.dataset.idleLabel ??= label.textContent;
  label.textContent = button.dataset.copiedLabel;
  setTimeout(() => {
    label.textContent = button.dataset.idleLabel;
  }, COPY_CONFIRMATION_MS);
};

const closeMenus = shouldClose =>
  document.querySelectorAll('details[data-menu][open]').forEach(menu => {
    menu.open = !shouldClose(menu);
  });

addClickListener('[data-open-dialog]', button =>
  document.getElementById(button.dataset.openDialog).showModal(),
);
addClickListener('[data-close-dialog]', button =>
  button.closest('dialog').close(),
);
addClickListener('[data-toggle-expanded]', button =>
  button.setAttribute(
    'aria-expanded',
    button.getAttribute('aria-expanded') === 'false',
  ),
);
addClickListener('[data-copy]', copyInputValue);

document.addEventListener('click', event =>
  closeMenus(menu => !menu.contains(event.target)),
);
document.addEventListener('keydown', event =>
  closeMenus(() => event.key === 'Escape'),
);

document.querySelector('dialog[data-open-on-load]')?.showModal();
document.querySelector('[aria-invalid="true"]')?.focus();

document.querySelectorAll('form[data-confirm-leave]').forEach(form => {
  const confirmLeave = event => event.preventDefault();
  form.addEventListener('input', () =>
    window.addEventListener('beforeunload', confirmLeave),
  );
  form.addEventListener('submit', () =>
    window.removeEventListener('beforeunload', confirmLeave),
  );
});
