import failOnConsole from 'jest-fail-on-console';

import { runCleanups } from '../cleanups';

failOnConsole();

afterEach(runCleanups);
