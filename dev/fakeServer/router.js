import * as auth from './authRoutes';
import * as items from './itemRoutes';
import * as media from './mediaRoutes';
import { findOperation, findViolation } from './openApi';
import * as projects from './projectRoutes';
import { ApiError, createJsonResponse } from './responses';

const MAX_JSON_BYTES = 8 * 1024 ** 2;

const PUBLIC_ROUTES = {
  'GET /health': () => createJsonResponse({ status: 'ok' }),
  'GET /auth/sign-in': auth.showSignInPage,
  'POST /auth/sign-in': auth.submitSignIn,
  'POST /auth/refresh': auth.refreshTokens,
};

const ROUTES = {
  ...PUBLIC_ROUTES,
  'POST /auth/sign-out': auth.signOut,
  'GET /projects': projects.listProjects,
  'GET /projects/([^/]+)/forms': projects.listForms,
  'POST /interviews': items.saveInterview,
  'POST /interviews/([^/]+)/answers': items.saveAnswers,
  'POST /plants': items.savePlant,
  'POST /media/uploads': media.createUpload,
  'GET /media/uploads/([^/]+)': media.getUpload,
  'PUT /media/uploads/([^/]+)/parts/(\\d+)': media.savePart,
  'POST /media/uploads/([^/]+)/complete': media.completeUpload,
};

const parseJsonBody = ({ headers, body }) => {
  if (!headers['content-type']?.includes('json') || body.length === 0) {
    return undefined;
  }
  if (body.length > MAX_JSON_BYTES) {
    throw new ApiError('too_large');
  }
  try {
    return JSON.parse(body.toString());
  } catch (error) {
    throw new ApiError('invalid_request', error.message);
  }
};

const readValidBody = request => {
  const body = parseJsonBody(request);
  const { requestBody } = findOperation(request.line);
  const violation = requestBody && findViolation(requestBody, body);
  if (violation) {
    throw new ApiError('invalid_request', violation);
  }
  return body;
};

const callRoute = (state, request) => {
  for (const [pattern, handler] of Object.entries(ROUTES)) {
    const match = request.line.match(`^${pattern}$`);
    if (match) {
      const session =
        pattern in PUBLIC_ROUTES
          ? null
          : auth.authenticateRequest(state, request);
      const body = readValidBody(request);
      const { query } = request;
      return handler(
        { state, request, query, body, session, user: session?.user },
        ...match.slice(1),
      );
    }
  }
  throw new ApiError('not_found');
};

export const routeRequest = (state, request) => {
  try {
    return callRoute(state, request);
  } catch (error) {
    if (error instanceof ApiError) {
      return error.response;
    }
    throw error;
  }
};
