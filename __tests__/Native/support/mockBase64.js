/** Replaces react-native-quick-base64, which needs its C++ module. */
export const fromByteArray = bytes => Buffer.from(bytes).toString('base64');

export const toByteArray = text => new Uint8Array(Buffer.from(text, 'base64'));
