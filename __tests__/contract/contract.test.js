import { createFakeServer } from '../../dev/fakeServer';
import { OTHER_RESEARCHER, RESEARCHER } from '../support/accounts';
import { startRealServer } from '../support/startRealServer';
import { createSignedInClient } from './createApiClient';
import { describeItemContract } from './itemContract';
import { describeMediaContract } from './mediaContract';
import { describeProjectContract } from './projectContract';
import { describeSessionContract } from './sessionContract';

describe.each([
  ['the fake server', () => createFakeServer().listen()],
  ['the real server', startRealServer],
])('%s', (_, startServer) => {
  const server = {};

  beforeAll(async () => {
    Object.assign(server, await startServer());
    server.send = await createSignedInClient(server.url, RESEARCHER);
    server.sendAsOther = await createSignedInClient(
      server.url,
      OTHER_RESEARCHER,
    );
  });

  afterAll(() => server.close());

  describeSessionContract(server);
  describeProjectContract(server);
  describeItemContract(server);
  describeMediaContract(server);
});
