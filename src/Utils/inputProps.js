/** Turns off the keyboard's corrections, which replace local plant names with dictionary words. */
export const VERBATIM_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};
