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
