import { LANGUAGES } from '../languages';

/** Returns the text in `language`, or in the first language that has one. */
export const getLabel = (textByLanguage, language) =>
  [language, ...LANGUAGES]
    .map(candidate => textByLanguage?.[candidate])
    .find(text => text?.trim()) ?? '';
