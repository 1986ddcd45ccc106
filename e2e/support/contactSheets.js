import fs from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../scripts/support/paths';
import { findChromium } from '../../scripts/support/prerequisites';
import { RUN_DIRECTORY } from './createConfig';

export const SCREENSHOT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'build',
  'screenshots',
);

const LIST_FILE = path.join(RUN_DIRECTORY, 'screenshots.txt');
const SHEET_STYLE = `
  body { display: grid; grid-auto-rows: max-content; gap: 16px; width: max-content; margin: 0; padding: 16px;
    background: #888; font: 15px sans-serif; }
  figure { margin: 0; max-height: 1300px; overflow: hidden; }
  img { display: block; width: 100%; margin-top: 4px; }`;
const PHONE_LAYOUT = { columnCount: 5, rowCount: 2, columnWidth: 360 };
const DESKTOP_LAYOUT = { columnCount: 2, rowCount: 2, columnWidth: 940 };

/** Lists a screenshot for this run's contact sheets; workers share the list. */
export const recordScreenshot = file => {
  fs.mkdirSync(RUN_DIRECTORY, { recursive: true });
  fs.appendFileSync(LIST_FILE, `${file}\n`);
};

const groupScreenshotsByDirectory = () => {
  const files = fs.readFileSync(LIST_FILE, 'utf8').split('\n').filter(Boolean);
  const groups = {};
  files.forEach(file => (groups[path.dirname(file)] ??= []).push(file));
  return groups;
};

const renderFigure = file =>
  `<figure>${path.basename(file, '.png')}
    <img src="data:image/png;base64,${fs.readFileSync(file, 'base64')}">
  </figure>`;

const writeSheets = async (page, directory, files) => {
  const isDesktop = /^web-(?!.*phone)/.test(path.basename(directory));
  const layout = isDesktop ? DESKTOP_LAYOUT : PHONE_LAYOUT;
  const figuresPerSheet = layout.columnCount * layout.rowCount;
  for (let start = 0; start < files.length; start += figuresPerSheet) {
    const figures = files.slice(start, start + figuresPerSheet);
    const columnCount = Math.min(layout.columnCount, figures.length);
    const sheetPath = `${directory}-${start / figuresPerSheet + 1}.png`;
    await page.setContent(
      `<!doctype html><style>${SHEET_STYLE}</style>
      <body style="grid-template-columns: repeat(${columnCount}, ${
        layout.columnWidth
      }px)">${figures.map(renderFigure).join('')}</body>`,
    );
    await page.locator('body').screenshot({ path: sheetPath });
    console.log(`Contact sheet: ${sheetPath}`);
  }
};

/** Playwright's global teardown. */
export default async () => {
  if (!fs.existsSync(LIST_FILE)) {
    return;
  }
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const groups = groupScreenshotsByDirectory();
  for (const [directory, files] of Object.entries(groups)) {
    await writeSheets(page, directory, files);
  }
  await browser.close();
};
