import { once } from 'node:events';
import http from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';

import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-allow-methods': 'GET, POST, PUT',
};

const createRequest = ({ method, url, headers, body }) => {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  return {
    line: `${method.toUpperCase()} ${pathname}`,
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(
      Object.entries(headers).map(([name, text]) => [name.toLowerCase(), text]),
    ),
    body,
  };
};

const rejectOnAbort = config =>
  new Promise((_, reject) =>
    config.signal?.addEventListener('abort', () =>
      reject(new CanceledError(undefined, config)),
    ),
  );

/** An axios adapter that calls handleRequest without a socket. */
export const createHttpAdapter = handleRequest => async config => {
  const request = createRequest({
    method: config.method,
    url: axios.getUri(config),
    headers: AxiosHeaders.from(config.headers).toJSON(),
    body: Buffer.from(config.data ?? ''),
  });
  const aborted = rejectOnAbort(config);
  const total = request.body.length;
  config.onUploadProgress?.({ loaded: total, total });

  const result = await Promise.race([aborted, handleRequest(request)]);
  if (!result) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const { status, headers, body } = result;
  const response = { status, headers, data: body, config };
  if (config.validateStatus && !config.validateStatus(status)) {
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, undefined, config, undefined, response);
  }
  return response;
};

export const startHttpServer = async (handleRequest, port) => {
  const server = http.createServer(async (incoming, outgoing) => {
    const { method, url, headers } = incoming;
    if (method === 'OPTIONS') {
      outgoing.writeHead(204, CORS_HEADERS).end();
      return;
    }
    // Reading fails when the client disconnects before the end of its body.
    const body = await readStream(incoming).catch(() => null);
    const response =
      body &&
      (await handleRequest(createRequest({ method, url, headers, body })));
    if (response) {
      outgoing
        .writeHead(response.status, { ...CORS_HEADERS, ...response.headers })
        .end(response.body);
    } else {
      outgoing.destroy();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
