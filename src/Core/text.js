const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[’‘ʼꞌ´`]/g;

/** Folds case, accents and apostrophe variants, so "una" matches "Uña". */
export const normalizeForSearch = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, "'")
    .trim();

/** SQLite drivers truncate a text value at its first NUL character. */
export const removeNulCharacters = text => text.replaceAll('\0', '');
