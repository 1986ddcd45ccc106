const STATUS_BY_CODE = {
  unauthorized: 401,
  refresh_refused: 401,
  access_revoked: 403,
  interview_not_found: 404,
  not_found: 404,
  owner_not_found: 404,
  upload_not_found: 404,
  id_conflict: 409,
  media_changed: 409,
  parts_missing: 409,
  deleted: 410,
  too_large: 413,
  file_damaged: 422,
  form_not_found: 422,
  invalid_part: 422,
  invalid_request: 422,
  permit_required: 422,
  rate_limited: 429,
};

const createResponse = (status, contentType, body) => ({
  status,
  headers: { 'cache-control': 'no-store', 'content-type': contentType },
  body,
});

export const createJsonResponse = (value, status = 200) =>
  createResponse(status, 'application/json', JSON.stringify(value));

export const createHtmlResponse = (html, status = 200) =>
  createResponse(status, 'text/html; charset=utf-8', html);

export const createEmptyResponse = (status, headers) => ({
  status,
  headers: { 'cache-control': 'no-store', ...headers },
  body: '',
});

export const describeCode = code => code.replaceAll('_', ' ');

export class ApiError extends Error {
  constructor(code, reason = describeCode(code)) {
    super(reason);
    this.response = createJsonResponse({ code, reason }, STATUS_BY_CODE[code]);
  }
}
