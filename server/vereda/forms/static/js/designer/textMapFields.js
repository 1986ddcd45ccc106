import { getLabel, hasText } from './definition.js';
import { cloneTemplate } from './dom.js';
import { languageNames, languages } from './settings.js';

/** Appends one field per language. An optional text is missing only once it has a translation. */
export const appendTextMapFields = (
  container,
  initialTextMap,
  { onChange, isOptional },
) => {
  let textMap = initialTextMap ?? {};
  const fields = languages.map(language => ({
    language,
    ...cloneTemplate('text-field'),
  }));

  const markMissingTexts = () =>
    fields.forEach(({ language, missing }) => {
      missing.hidden =
        hasText(textMap, language) ||
        (Boolean(isOptional) && !getLabel(textMap));
    });

  for (const { language, root, name, input } of fields) {
    name.textContent = languageNames[language];
    input.lang = language;
    input.value = textMap[language] ?? '';
    input.addEventListener('input', () => {
      textMap = { ...textMap, [language]: input.value };
      markMissingTexts();
      onChange(textMap);
    });
    container.append(root);
  }
  markMissingTexts();
};

/** Connects the parts that the macro `optional_text` names after `key`, and the button `<key>Add`. */
export const connectOptionalText = (parts, key, initialTextMap, onChange) => {
  const fields = parts[`${key}Fields`];
  const addButton = parts[`${key}Add`];
  const renderFields = textMap => {
    parts[key].hidden = !textMap;
    addButton.hidden = Boolean(textMap);
    fields.replaceChildren();
    appendTextMapFields(fields, textMap, { onChange, isOptional: true });
  };
  addButton.addEventListener('click', () => {
    renderFields({});
    fields.querySelector('textarea').focus();
  });
  parts[`${key}Remove`].addEventListener('click', () => {
    onChange(null);
    renderFields(null);
    addButton.focus();
  });
  renderFields(initialTextMap);
};
