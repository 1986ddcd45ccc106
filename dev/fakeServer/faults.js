import { PART_BYTES } from './mediaRoutes';
import { createHtmlResponse, createJsonResponse } from './responses';

const PART_REQUEST = /^PUT \/media\/uploads\/([^/]+)\/parts\/(\d+)$/;
const PORTAL_PAGE = '<!doctype html><title>Wi-Fi</title><h1>Log in</h1>';

const matchesLine = (pattern, { line }) =>
  typeof pattern === 'string' ? pattern === line : pattern.test(line);

/** The offset in a part's body at which its file reaches `percentage`. */
const findDropOffset = (state, request, percentage) => {
  const [, uploadId, partNumber] = request.line.match(PART_REQUEST) ?? [];
  const upload = state.media.get(uploadId);
  if (!upload) {
    return null;
  }
  const fileOffset = Math.floor((upload.bytes * percentage) / 100);
  const offset = Math.max(0, fileOffset - (partNumber - 1) * PART_BYTES);
  return offset <= request.body.length ? offset : null;
};

/**
 * What can go wrong between the phone and the routes. A null response drops
 * the connection. A `pattern` is a request line such as 'POST /plants' or a
 * RegExp for one, and each fault applies to the first request that matches.
 */
export const createFaults = state => {
  const requests = [];
  let faults = [];
  let isCaptivePortal = false;

  const addFault = (matches, respond) => {
    faults.push({ matches, respond });
  };
  const addLineFault = (pattern, respond) =>
    addFault(request => matchesLine(pattern, request), respond);

  const handleRequest = async (request, callRoute) => {
    if (isCaptivePortal) {
      return createHtmlResponse(PORTAL_PAGE);
    }
    const entry = { line: request.line, byteCount: request.body.length };
    requests.push(entry);
    const fault = faults.find(({ matches }) => matches(request));
    faults = faults.filter(other => other !== fault);
    const response = await (fault?.respond ?? callRoute)(
      callRoute,
      request,
      entry,
    );
    entry.status = response?.status;
    return response;
  };

  const controls = {
    /** Cuts the part that carries `percentage` of its file, then calls onDrop. */
    dropConnectionAt: (percentage, onDrop) =>
      addFault(
        request => findDropOffset(state, request, percentage) !== null,
        (_, request, entry) => {
          entry.byteCount = findDropOffset(state, request, percentage);
          onDrop?.();
          return null;
        },
      ),
    dropRequest: pattern => addLineFault(pattern, () => null),
    /** Commits the request, then drops the connection. */
    loseResponse: pattern =>
      addLineFault(pattern, callRoute => {
        callRoute();
        return null;
      }),
    /** Answers with `status` and `body`: an object as JSON, text as HTML. */
    failRequest: (pattern, status = 503, body = 'Unavailable') =>
      addLineFault(pattern, () =>
        typeof body === 'string'
          ? createHtmlResponse(body, status)
          : createJsonResponse(body, status),
      ),
    /** Holds the request, uncommitted, until the returned function is called. */
    holdRequest: pattern => {
      let release;
      const released = new Promise(resolve => (release = resolve));
      addLineFault(pattern, callRoute => released.then(callRoute));
      return release;
    },
    setCaptivePortal: value => {
      isCaptivePortal = value;
    },
    clearFaults: () => {
      faults = [];
      isCaptivePortal = false;
    },
    /** @returns {{line: string, byteCount: number, status?: number}[]} */
    getRequests: (pattern = /./) =>
      requests.filter(entry => matchesLine(pattern, entry)),
    /** The bytes of all parts so far, repeated and cut ones included. */
    getReceivedPartBytes: () =>
      controls
        .getRequests(PART_REQUEST)
        .reduce((total, entry) => total + entry.byteCount, 0),
  };

  return { handleRequest, controls };
};
