/** The keyboard for an identifier, such as an informant code or a permit number. */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  enterKeyHint: 'done',
};
