import * as yup from 'yup';

import { RefusalError, TransientError, UnauthorizedError } from './errors';

const TRANSIENT_CODES_BY_STATUS = {
  408: 'timeout',
  413: 'proxyLimit',
  429: 'rateLimited',
};

const errorBodySchema = yup
  .object({ code: yup.string().required(), reason: yup.string().defined() })
  .required();

const matchesSchema = (schema, body) =>
  schema.isValidSync(body, { strict: true });

const isApiRefusal = ({ status, data }) =>
  status >= 400 &&
  status < 500 &&
  status !== 408 &&
  status !== 429 &&
  matchesSchema(errorBodySchema, data);

/**
 * Returns the body of a successful response that matches `schema`, and throws
 * otherwise. A captive portal or a proxy can answer with any status, so only
 * the API's own bodies count as a confirmation or a refusal.
 */
export const parseResponse = (response, schema) => {
  const { status, data } = response;
  if (status >= 200 && status < 300 && matchesSchema(schema, data)) {
    return data;
  }
  if (isApiRefusal(response)) {
    throw status === 401
      ? new UnauthorizedError(data.code)
      : new RefusalError(data);
  }
  const defaultCode = status >= 500 ? 'serverError' : 'unexpectedResponse';
  throw new TransientError(TRANSIENT_CODES_BY_STATUS[status] ?? defaultCode);
};

/** An item's `serverId` is the id that the phone gave it. */
export const createConfirmationSchema = itemId =>
  yup.object({ serverId: yup.string().required().oneOf([itemId]) }).required();
