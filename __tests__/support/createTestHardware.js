import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeDevice } from '../../dev/fakes/node/createNodeDevice';
import { addCleanup } from './cleanups';

const readFiles = directory =>
  fs
    .readdirSync(directory, { recursive: true })
    .filter(name => fs.statSync(path.join(directory, name)).isFile())
    .map(name => ({
      path: name,
      bytes: fs.readFileSync(path.join(directory, name)),
    }));

/**
 * A fake phone in a temporary directory that is removed after the test.
 * `server` (a fake server) answers its requests in-process.
 */
export const createTestHardware = ({ server, ...options } = {}) => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'vereda-device-'));
  const device = createNodeDevice({
    directory,
    ...(server && { httpAdapter: server.httpAdapter }),
    ...options,
  });
  addCleanup(() => {
    device.forceQuit();
    fs.rmSync(directory, { recursive: true, force: true });
  });

  return Object.assign(device, {
    /** Every file of the sandbox, the database included: [{path, bytes}]. */
    readSandboxFiles: () => readFiles(device.sandboxDirectory),
    /** Paths of the sandbox and keystore files that contain text or bytes. */
    findFilesContaining: content =>
      readFiles(device.directory)
        .filter(file => file.bytes.includes(Buffer.from(content)))
        .map(file => file.path),
  });
};
