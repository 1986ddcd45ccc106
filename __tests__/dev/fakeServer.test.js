import axios from 'axios';

import { createFakeServer } from '../../dev/fakeServer';
import { addCleanup } from '../support/cleanups';

const connectInProcess = async server =>
  axios.create({ adapter: server.httpAdapter, baseURL: 'http://vereda.test' });

const connectOverHttp = async server => {
  const { url, close } = await server.listen();
  addCleanup(close);
  return axios.create({ baseURL: url });
};

describe.each([
  ['in-process', connectInProcess],
  ['over HTTP', connectOverHttp],
])('the fake server %s', (_, connect) => {
  test('drops only the first matching request', async () => {
    const server = createFakeServer();
    const client = await connect(server);

    server.dropRequest('GET /health');

    await expect(client.get('/health')).rejects.not.toHaveProperty('response');
    expect((await client.get('/health')).data).toEqual({ status: 'ok' });
  });

  test('answers with a page while it acts as a captive portal', async () => {
    const server = createFakeServer();
    const client = await connect(server);

    server.setCaptivePortal(true);

    expect((await client.get('/health')).data).toContain('<!doctype html>');
  });

  test('lets the client abort a held request', async () => {
    const server = createFakeServer();
    const client = await connect(server);

    server.holdRequest('GET /health');

    await expect(
      client.get('/health', { signal: AbortSignal.timeout(50) }),
    ).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });
});
