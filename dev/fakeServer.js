import accounts from './accounts.json';
import demoProjects from './demo/projects.json';
import { createControls } from './fakeServer/controls';
import { createFaults } from './fakeServer/faults';
import { routeRequest } from './fakeServer/router';
import { createState } from './fakeServer/state';
import { createHttpAdapter, startHttpServer } from './fakeServer/transports';

/**
 * The wire contract in memory, for tests. Every account is a member of every
 * project. Reach it in-process through `httpAdapter`, or on a loopback port
 * through `listen()`.
 */
export const createFakeServer = ({
  projects = demoProjects,
  redirectUri = 'org.vereda.app://auth',
} = {}) => {
  const state = createState({ accounts, projects, redirectUri });
  const faults = createFaults(state);
  const handleRequest = request =>
    faults.handleRequest(request, () => routeRequest(state, request));

  return {
    ...createControls(state),
    ...faults.controls,
    httpAdapter: createHttpAdapter(handleRequest),
    /** @returns {Promise<{url: string, close: () => Promise<void>}>} */
    listen: (port = 0) => startHttpServer(handleRequest, port),
  };
};
