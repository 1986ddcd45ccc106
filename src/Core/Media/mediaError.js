export const createMediaError = (code, message) =>
  Object.assign(new Error(message), { code });
