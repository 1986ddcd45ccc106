const encodeBase64Url = (crypto, bytes) =>
  crypto
    .encodeBase64(bytes)
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

export const createRandomToken = crypto =>
  encodeBase64Url(crypto, crypto.createRandomBytes(32));

/** The S256 method of RFC 7636. */
export const computeCodeChallenge = (crypto, codeVerifier) =>
  encodeBase64Url(
    crypto,
    crypto.computeSha256(new TextEncoder().encode(codeVerifier)),
  );
