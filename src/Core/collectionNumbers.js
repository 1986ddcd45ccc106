const LAST_DIGITS_PATTERN = /\d{1,15}(?=\D*$)/;

/** "JG-099" gives "JG-100". Returns '' if `previousNumber` has no digits. */
export const incrementCollectionNumber = previousNumber =>
  LAST_DIGITS_PATTERN.test(previousNumber)
    ? previousNumber.replace(LAST_DIGITS_PATTERN, digits =>
        String(Number(digits) + 1).padStart(digits.length, '0'),
      )
    : '';
