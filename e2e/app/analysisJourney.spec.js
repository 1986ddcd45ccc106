import { execFileSync } from 'node:child_process';

import { parse } from 'csv-parse/sync';

import { PYTHON_PATH } from '../../scripts/support/paths';
import { buildProjectUrl } from '../console/support/demoPages';
import { expect, test } from '../support/fixtures';
import {
  closeSheet,
  createInterviewPage,
  fillPlant,
  takePhoto,
} from '../support/interviewPage';
import { tapButton } from '../support/navigation';
import { reconnectAndSend } from '../support/sending';

const INFORMANT_CODE = 'INF-900';
const LOCAL_NAME = 'Yerbaníz del cerro';
const NOTES = 'En té, para el susto';
const SPECIES = 'Tagetes filifolia';
const READ_OCCURRENCES_SCRIPT = `import sys, zipfile
sys.stdout.buffer.write(zipfile.ZipFile(sys.argv[1]).read("occurrence.txt"))`;

const tapLink = (page, name) =>
  page.getByRole('link', { name, exact: true }).click();

const recordPlant = async ({ page, phone, t, locale }) => {
  const interview = createInterviewPage({ page, t, locale });
  await phone.signIn();
  await phone.setDevice({ isAirplaneMode: true });
  await interview.start();
  await interview.answer({
    informant_code: INFORMANT_CODE,
    fever_plants: LOCAL_NAME,
  });
  await tapButton(page, t('interview.addPlant'));
  await fillPlant(page, t, { localName: LOCAL_NAME, notes: NOTES });
  await page.getByRole('checkbox', { name: 'Medicines' }).click();
  await page.getByRole('checkbox', { name: 'Food', exact: true }).click();
  await takePhoto(page, t);
  await closeSheet(page, t, t('common.done'));
  await interview.finish();
  await reconnectAndSend({ page, phone, t });
};

const linkNewSpecies = async page => {
  await tapLink(page, 'Species');
  const picker = page.getByLabel(`Species for ${LOCAL_NAME}`);
  await picker.fill(SPECIES);
  await picker.press('Enter');
  await page.getByLabel('Author').fill('Lag.');
  await tapButton(page, 'Add and link');
  await expect(
    page.getByText(`1 record was linked to ${SPECIES}`),
  ).toBeVisible();
};

const downloadOccurrences = async page => {
  await tapLink(page, 'Exports');
  await tapLink(page, 'Prepare the archive');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Download the archive'),
  ]);
  const scriptArguments = [
    '-c',
    READ_OCCURRENCES_SCRIPT,
    await download.path(),
  ];
  const content = execFileSync(PYTHON_PATH, scriptArguments);
  return parse(content, { columns: true, delimiter: '\t', quote: false });
};

test('a plant recorded on the phone reaches the index table and the archive', async ({
  page,
  phone,
  t,
  locale,
  server,
  consolePage,
}) => {
  test.slow();
  await recordPlant({ page, phone, t, locale });
  await consolePage.goto(buildProjectUrl(server));
  await linkNewSpecies(consolePage);

  await tapLink(consolePage, 'Indices');
  const row = consolePage.getByRole('row', { name: SPECIES });
  // UR, FC, NU, RFC and CI, with the 25 informants of the demo data and this one.
  await expect(row).toContainText(/2\s+1\s+2\s+0\.038\s+0\.077/);

  const occurrences = await downloadOccurrences(consolePage);
  expect(occurrences).toContainEqual(
    expect.objectContaining({
      scientificName: `${SPECIES} Lag.`,
      vernacularName: LOCAL_NAME,
      basisOfRecord: 'HumanObservation',
      decimalLatitude: expect.stringMatching(/^-?\d+\.\d$/),
    }),
  );
  expect(JSON.stringify(occurrences)).not.toContain(INFORMANT_CODE);
  expect(JSON.stringify(occurrences)).not.toContain(NOTES);
});
