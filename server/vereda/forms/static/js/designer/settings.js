// Values that the server supplies for this page.

import { readJson } from './dom.js';

/** `languages` starts with the language of the page. */
export const {
  languages,
  languageNames,
  typeNames,
  operatorsByType,
  limits,
  previewTexts,
} = readJson('designer-settings');

export const [pageLanguage] = languages;
