import path from 'node:path';

import { createFakeDevice } from '../createFakeDevice';
import { createFakeClock } from './createFakeClock';
import { createNodeCrypto } from './createNodeCrypto';
import { createNodeDatabase } from './createNodeDatabase';
import { createNodeFiles } from './createNodeFiles';
import { createFakeImageResizer, createJpeg } from './jpegImages';

/**
 * A fake phone that keeps all of its storage in `directory`. Other options
 * replace the matching option of createFakeDevice.
 */
export const createNodeDevice = ({ directory, ...options }) => {
  const sandboxDirectory = path.join(directory, 'sandbox');
  let photoCount = 0;

  const device = createFakeDevice({
    clock: createFakeClock(),
    crypto: createNodeCrypto(),
    database: createNodeDatabase(path.join(sandboxDirectory, 'vereda.sqlite')),
    privateFiles: createNodeFiles(path.join(sandboxDirectory, 'files')),
    cacheFiles: createNodeFiles(path.join(sandboxDirectory, 'cache')),
    keystoreFiles: createNodeFiles(path.join(directory, 'keystore')),
    imageResizer: createFakeImageResizer(),
    choosePhotos: async () => [createJpeg({ seed: ++photoCount })],
    httpAdapter: 'http',
    ...options,
  });
  return Object.assign(device, { directory, sandboxDirectory });
};
