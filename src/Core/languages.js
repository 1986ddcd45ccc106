/** The order is also the fallback order of form labels. */
export const LANGUAGES = ['es', 'en', 'pt'];

const DEFAULT_LANGUAGE = 'en';

export const selectLanguage = preferredLanguages =>
  preferredLanguages.find(language => LANGUAGES.includes(language)) ??
  DEFAULT_LANGUAGE;
