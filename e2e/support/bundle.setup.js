import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { test as setup } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../scripts/support/paths';
import { BUNDLE_FILE } from './createConfig';

const BUNDLE_TIMEOUT_MS = 15 * 60 * 1000;

setup('bundle the preview', () => {
  setup.setTimeout(BUNDLE_TIMEOUT_MS);
  fs.mkdirSync(path.dirname(BUNDLE_FILE), { recursive: true });
  // A child process keeps Metro clear of Playwright's own Babel hook.
  execFileSync(process.execPath, ['scripts/buildPreview.js', BUNDLE_FILE], {
    cwd: PROJECT_DIRECTORY,
  });
});
