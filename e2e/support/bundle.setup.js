import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { expect, test as setup } from '@playwright/test';

import { BUNDLE_URL } from '../../dev/preview/previewServer';
import { PROJECT_DIRECTORY } from '../../scripts/support/paths';
import { BUNDLE_FILE } from './createConfig';

const BUNDLE_TIMEOUT_MS = 15 * 60 * 1000;

const downloadBundle = async (request, previewUrl) => {
  const response = await request.get(previewUrl + BUNDLE_URL, { timeout: 0 });
  await expect(response).toBeOK();
  fs.writeFileSync(BUNDLE_FILE, await response.body());
};

// A child process keeps Metro clear of Playwright's own Babel hook.
const buildBundle = () =>
  execFileSync(process.execPath, ['scripts/buildPreview.js', BUNDLE_FILE], {
    cwd: PROJECT_DIRECTORY,
  });

setup('bundle the preview', async ({ request }) => {
  setup.setTimeout(BUNDLE_TIMEOUT_MS);
  fs.mkdirSync(path.dirname(BUNDLE_FILE), { recursive: true });
  if (process.env.PREVIEW_URL) {
    await downloadBundle(request, process.env.PREVIEW_URL);
  } else {
    buildBundle();
  }
});
