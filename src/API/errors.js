/** The server refused the request; repeating it unchanged would not help. */
export class RefusalError extends Error {
  constructor({ code, reason }) {
    super(`Request refused with code ${code}: ${reason}`);
    this.name = 'RefusalError';
    this.code = code;
    this.reason = reason;
  }
}

/**
 * No answer of the API arrived, so the request can be repeated later. `code` is
 * unreachable, timeout, unexpectedResponse, serverError, proxyLimit or rateLimited.
 */
export class TransientError extends Error {
  constructor(code) {
    super(`Request failed with code ${code}`);
    this.name = 'TransientError';
    this.code = code;
  }
}

/** The API answered 401: the access token or the refresh token is not valid. */
export class UnauthorizedError extends Error {
  constructor(code) {
    super(`Request unauthorized with code ${code}`);
    this.name = 'UnauthorizedError';
    this.code = code;
  }
}
