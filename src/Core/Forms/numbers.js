const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const normalizeSign = text => text.trim().replace('−', '-');

/** "1.500" is 1500 to some users and 1.5 to others, whatever the app's language. */
export const isAmbiguousNumber = text =>
  THOUSANDS_OR_DECIMAL_PATTERN.test(normalizeSign(text));

/**
 * Parses typed text with a decimal point or a decimal comma. Returns null if
 * `text` is not a number, is ambiguous, or is too large to represent exactly.
 */
export const parseNumber = text => {
  const normalizedText = normalizeSign(text);
  if (!DECIMAL_PATTERN.test(normalizedText) || isAmbiguousNumber(text)) {
    return null;
  }
  const number = Number(normalizedText.replace(',', '.'));
  return Math.abs(number) <= Number.MAX_SAFE_INTEGER ? number : null;
};
