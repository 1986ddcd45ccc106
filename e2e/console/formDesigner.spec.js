import { buildProjectUrl } from './support/demoPages';
import {
  CONDITIONAL_FORM,
  PLAIN_FORM,
  saveLongDraft,
} from './support/designer';
import { expect, test } from './support/designerFixtures';

const AGE_LABEL = 'Age in years';

const listQuestionIds = ({ questions }) => questions.map(({ id }) => id);

test('publishes a form designed from nothing', async ({
  designer,
  page,
  server,
}) => {
  await page.goto(buildProjectUrl(server, 'forms'));
  await designer.clickButton('New form');
  await page
    .getByRole('group', { name: 'Title' })
    .getByLabel('English')
    .fill('Firewood');
  await designer.addQuestion('Loads per week', 'Number');
  await designer.editor.getByLabel('Maximum').fill('20');
  await designer.editor.getByLabel('Required').check();
  await designer.clickButton('Form settings Missing: ES, PT');
  await page
    .getByLabel('Informant-code question')
    .selectOption('1. Loads per week');
  await designer.clickButton('Add consent text');
  await page
    .getByRole('group', { name: 'Consent text' })
    .getByLabel('Español')
    .fill('¿Acepta?');

  await designer.publish();

  const [{ definition }] = await server.query(
    'SELECT definition FROM form_versions ORDER BY published_at DESC',
  );
  expect(definition).toMatchObject({
    title: { en: 'Firewood' },
    consentText: { es: '¿Acepta?' },
    informantQuestionId: definition.questions[0].id,
    questions: [
      {
        type: 'number',
        label: { en: 'Loads per week' },
        maximum: 20,
        required: true,
      },
    ],
  });
});

test('adds translated options from pasted spreadsheet columns', async ({
  designer,
  page,
}) => {
  await designer.open(PLAIN_FORM);
  await designer.addQuestion('Season', 'Single choice');

  await designer.clickButton('Paste a list');
  await page
    .getByLabel('One option per line')
    .fill('Dry\tSeca\n\nRainy\t\tChuvosa\n');
  await designer.clickButton('Add options');

  const { options } = (await designer.readDraft()).questions.at(-1);
  expect(options.map(({ label }) => label)).toEqual([
    { en: 'Dry', es: 'Seca' },
    { en: 'Rainy', pt: 'Chuvosa' },
  ]);
});

test('marks a translation as missing when its text is cleared', async ({
  designer,
}) => {
  await designer.open(PLAIN_FORM);
  await designer.openQuestion(AGE_LABEL);

  await designer.fillLabel('', 'Português');
  await designer.clickButton('Close question');

  await expect(
    designer.locateRow(AGE_LABEL).getByText('Missing: PT'),
  ).toBeVisible();
});

test('moves a question with the arrow keys', async ({ designer, page }) => {
  await designer.open(PLAIN_FORM);

  await designer.locateRow(AGE_LABEL).getByLabel('Reorder').focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');

  expect(listQuestionIds(await designer.readDraft()).indexOf('age')).toBe(3);
});

test('moves a question by dragging its handle', async ({ designer, page }) => {
  await designer.open(PLAIN_FORM);

  await designer.locateRow(AGE_LABEL).getByLabel('Reorder').hover();
  await page.mouse.down();
  const { x, y } = await designer.locateRow('Informant code').boundingBox();
  await page.mouse.move(x + 24, y + 8, { steps: 10 });
  await expect(designer.rowLabels.first()).toHaveText(AGE_LABEL);
  await page.mouse.up();

  expect(listQuestionIds(await designer.readDraft())[0]).toBe('age');
});

test('shows a question in the preview once its new condition is met', async ({
  designer,
}) => {
  await designer.open(PLAIN_FORM);
  await designer.addQuestion('What did elders teach?');
  await designer.clickButton('Condition');
  await designer.editor
    .getByLabel('Earlier question')
    .selectOption(`2. ${AGE_LABEL}`);
  await designer.editor
    .getByLabel('Comparison')
    .selectOption('is greater than');
  await designer.editor.getByPlaceholder('Value').fill('60');
  await designer.clickButton('Close question');
  const previewField = designer.preview.getByLabel('What did elders teach?');
  await expect(previewField).toHaveCount(0);

  await designer.preview.getByLabel(AGE_LABEL).fill('61');

  await expect(previewField).toHaveCount(1);
  expect(
    (await designer.readDraft()).questions.at(-1).visibleWhen.conditions,
  ).toEqual([{ questionId: 'age', operator: 'greaterThan', value: 60 }]);
});

const BREAKING_EDITS = {
  delete: editor => editor.getByLabel('Delete question').click(),
  retype: editor => editor.getByLabel('Question type').selectOption('Date'),
  'remove an option of': editor =>
    editor.getByLabel('Remove option').last().click(),
  move: async editor => {
    await editor.getByLabel('Position').fill('12');
    await editor.getByLabel('Position').press('Enter');
  },
};

for (const [action, applyEdit] of Object.entries(BREAKING_EDITS)) {
  test(`refuses to ${action} a question that a condition depends on`, async ({
    designer,
  }) => {
    await designer.open(CONDITIONAL_FORM);
    await designer.openQuestion('Where do your seeds come from?');

    await applyEdit(designer.editor);

    await expect(designer.toast).toContainText(
      'question 10 depends on question 9',
    );
    expect((await designer.readDraft()).questions).toEqual(
      CONDITIONAL_FORM.questions,
    );
  });
}

test('warns before publishing that answers to a deleted question will be refused', async ({
  designer,
  page,
}) => {
  await designer.open(PLAIN_FORM);
  await designer.deleteQuestion(AGE_LABEL);

  await designer.openReview();

  await expect(page.locator('.refusal-card')).toContainText(AGE_LABEL);
});

test('restores a question that a published version deleted', async ({
  designer,
}) => {
  await designer.open(PLAIN_FORM);
  await designer.deleteQuestion('Informant code');
  await designer.publish();
  await designer.open(PLAIN_FORM);

  await designer.restoreQuestion('Informant code');

  const { informantQuestionId, questions } = PLAIN_FORM;
  expect(await designer.readDraft()).toMatchObject({
    informantQuestionId,
    questions,
  });
});

test('opens the question of a problem from the review', async ({
  designer,
  page,
}) => {
  await designer.open(PLAIN_FORM);
  await designer.addQuestion('Season', 'Single choice');
  await designer.openReview();

  await page.getByRole('link', { name: '13. Season' }).click();

  await expect(designer.editor.getByLabel('Position')).toHaveValue('13');
});

test('finds and edits a question in a form at the question limit', async ({
  designer,
  page,
  server,
}) => {
  await saveLongDraft(server, PLAIN_FORM, 1000);
  await designer.open(PLAIN_FORM);

  await page.getByLabel('Find a question').fill('plot 987');
  await designer.openQuestion('Plot 987');
  await designer.fillLabel('Last orchard');

  expect((await designer.readDraft()).questions[986].label).toEqual({
    en: 'Last orchard',
  });
});

test('turns the preview of a long form to the open question', async ({
  designer,
  server,
}) => {
  await saveLongDraft(server, PLAIN_FORM, 100);
  await designer.open(PLAIN_FORM);

  await designer.openQuestion('Plot 87');

  await expect(designer.preview.getByText('Plot 87')).toBeInViewport();
});

test('refuses a question past the limit', async ({
  designer,
  page,
  server,
}) => {
  await saveLongDraft(server, PLAIN_FORM, 1000);
  await designer.open(PLAIN_FORM);

  await page.locator('[data-part="addQuestion"]').click();

  await expect(designer.toast).toHaveText(
    'A form can hold up to 1000 questions.',
  );
});
