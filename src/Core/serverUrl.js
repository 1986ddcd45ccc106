// React Native's URL class does not validate, so the address is matched here.
const SERVER_URL_PATTERN =
  /^(https?):\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;

// Users copy the address from the web pages, which are under /console.
const CONSOLE_PATH_PATTERN = /\/console([/?#].*)?$/;

/** Returns {serverUrl}, or {error: 'invalid' | 'insecure'}. HTTPS is implied. */
export const parseServerUrl = (text, { allowsInsecureServer }) => {
  const address = text.trim();
  const url = address.includes('://') ? address : `https://${address}`;
  const match = SERVER_URL_PATTERN.exec(url.replace(CONSOLE_PATH_PATTERN, ''));
  if (!match) {
    return { error: 'invalid' };
  }
  const [, scheme, host, port = '', path] = match;
  if (scheme.toLowerCase() === 'http' && !allowsInsecureServer) {
    return { error: 'insecure' };
  }
  return { serverUrl: `${scheme}://${host}`.toLowerCase() + port + path };
};
