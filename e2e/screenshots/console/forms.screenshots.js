import {
  buildProjectUrl,
  FILLED_PROJECT,
} from '../../console/support/demoPages';
import { CONDITIONAL_FORM, PLAIN_FORM } from '../../console/support/designer';
import {
  buildWorkbookFile,
  DYE_PLANTS_SHEETS,
} from '../../console/support/workbooks';
import { expect, test } from '../../support/screenshotFixtures';

const VIEWPORT_ONLY = { fullPage: false };

// These locators hold in every language.
const locatePart = (page, name) =>
  page.locator(`.question-editor [data-part="${name}"]`).first();
const openQuestion = (page, index) =>
  page
    .locator('.question-list > li')
    .nth(index)
    .locator('.card-summary')
    .click();
const openReview = async page => {
  await page.locator('[data-requires-save]').click();
  await page.waitForURL(/publish$/);
};

test.beforeEach(({ signInToConsole }) => signInToConsole());

test('list of forms', async ({ capture, page, server }) => {
  await server.query('UPDATE forms SET is_archived = true WHERE id = $1', [
    CONDITIONAL_FORM.id,
  ]);
  await page.goto(buildProjectUrl(server, 'forms'));
  await page.locator('.page-header form button').click();
  await page.locator('#form-settings.is-open').waitFor();
  await capture('new-form');

  await page.goto(buildProjectUrl(server, 'forms'));
  await page.locator('.form-menu summary').first().click();
  await capture('list');

  await server.query(
    'UPDATE forms SET project_id = (SELECT id FROM projects WHERE id <> $1 LIMIT 1)',
    [FILLED_PROJECT.id],
  );
  await page.reload();
  await capture('list-empty');
});

test('designer', async ({ capture, page, server }) => {
  await page.goto(buildProjectUrl(server, `forms/${CONDITIONAL_FORM.id}`));
  await capture('designer');
  await openQuestion(page, 4);
  await capture('range-hint-section', VIEWPORT_ONLY);
  await openQuestion(page, 8);
  await page.locator('.option input').nth(2).fill('');
  await locatePart(page, 'remove').click();
  await capture('options-and-refusal', VIEWPORT_ONLY);
  await locatePart(page, 'paste').click();
  await capture('paste-options', VIEWPORT_ONLY);
  await page.keyboard.press('Escape');
  await openQuestion(page, 10);
  await capture('conditions', VIEWPORT_ONLY);
  await page.locator('#form-settings .card-summary').click();
  await page.locator('h1').scrollIntoViewIfNeeded();
  await capture('form-settings', VIEWPORT_ONLY);
  await page.locator('[name="pane"][value="preview"]').dispatchEvent('click');
  await page.locator('#form-settings .card-summary').dispatchEvent('click');
  await capture('preview', VIEWPORT_ONLY);
});

test('publishing', async ({ capture, page, server }) => {
  await page.goto(buildProjectUrl(server, `forms/${PLAIN_FORM.id}`));
  await openQuestion(page, 11);
  await locatePart(page, 'remove').click();
  await capture('deleted-question', VIEWPORT_ONLY);
  await openQuestion(page, 1);
  await locatePart(page, 'required').check();
  await page.locator('.question-editor textarea').nth(2).fill('');
  await page.locator('h1').scrollIntoViewIfNeeded();
  await capture('missing-translation', VIEWPORT_ONLY);
  await openReview(page);
  await capture('review');

  await page.goto(buildProjectUrl(server, `forms/${PLAIN_FORM.id}`));
  await page.locator('[data-part="addQuestion"]').click();
  await locatePart(page, 'type').selectOption('multi');
  await openReview(page);
  await capture('review-problems');
});

test('save conflict', async ({ capture, page, server }) => {
  await page.goto(buildProjectUrl(server, `forms/${PLAIN_FORM.id}`));
  await server.query('UPDATE forms SET draft_revision = draft_revision + 1');
  await openQuestion(page, 1);
  await locatePart(page, 'required').check();
  await expect(page.locator('#save-failure')).toBeVisible();
  await capture('conflict', VIEWPORT_ONLY);
});

test('import', async ({ capture, page, server }) => {
  await page.goto(buildProjectUrl(server, 'forms/import'));
  const fileInput = page.locator('[name="file"]');
  await fileInput.setInputFiles(buildWorkbookFile({ Prices: [['Item']] }));
  await expect(page.locator('#import-report .danger')).toBeVisible();
  await capture('import-refused');

  await fileInput.setInputFiles(buildWorkbookFile(DYE_PLANTS_SHEETS));
  await expect(page.locator('#import-report table')).toBeVisible();
  await capture('import-report');
});
