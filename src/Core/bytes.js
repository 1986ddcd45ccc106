export const encodeHex = bytes =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');

export const decodeHex = text =>
  Uint8Array.from(text.match(/../g), pair => parseInt(pair, 16));
