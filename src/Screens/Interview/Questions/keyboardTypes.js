import { Platform } from 'react-native';

/** Returns the smallest keypad that can type every valid answer to a number question. */
export const getNumberKeyboardType = ({ minimum, wholeNumber }) => {
  const canBeNegative = (minimum ?? -Infinity) < 0;
  if (canBeNegative) {
    // No iOS number pad has a minus key.
    return Platform.select({
      ios: 'numbers-and-punctuation',
      default: 'numeric',
    });
  }
  return wholeNumber ? 'number-pad' : 'decimal-pad';
};
