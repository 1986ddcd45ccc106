// Access to the templates and translated messages that the page embeds.

export const readJson = id =>
  JSON.parse(document.getElementById(id).textContent);

const messages = readJson('designer-messages');

export const formatMessage = (key, values = {}) =>
  messages[key].replace(/\{(\w+)\}/g, (_, name) => values[name]);

/** Returns the descendants that have a `data-part` attribute, by its value. */
export const collectParts = root => ({
  root,
  ...Object.fromEntries(
    [...root.querySelectorAll('[data-part]')].map(element => [
      element.dataset.part,
      element,
    ]),
  ),
});

export const cloneTemplate = name =>
  collectParts(
    document.importNode(
      document.getElementById(`${name}-template`).content.firstElementChild,
      true,
    ),
  );

/** Writes only on a difference, so that unchanged rows of a long form cost no layout. */
export const setText = (element, text) => {
  if (element.textContent !== text) {
    element.textContent = text;
  }
};

/** Fills `select` from `[value, label]` pairs. */
export const setSelectOptions = (select, entries, selectedValue) => {
  select.replaceChildren(
    ...entries.map(([value, label]) => new Option(label, value)),
  );
  select.value = selectedValue;
};

/** Like `replaceChildren`, but keeps the focus and does not touch elements that are in order. */
export const syncChildren = (container, elements) => {
  const { activeElement } = document;
  const keptElements = new Set(elements);
  [...container.children]
    .filter(child => !keptElements.has(child))
    .forEach(child => child.remove());
  let nextChild = container.firstElementChild;
  for (const element of elements) {
    if (element === nextChild) {
      nextChild = element.nextElementSibling;
    } else {
      container.insertBefore(element, nextChild);
    }
  }
  if (activeElement !== document.activeElement) {
    activeElement.focus();
  }
};

export const readNumber = input =>
  Number.isFinite(input.valueAsNumber) ? input.valueAsNumber : null;
