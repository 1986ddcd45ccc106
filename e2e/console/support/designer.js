import { expect } from '@playwright/test';

import { buildProjectUrl, FILLED_PROJECT } from './demoPages';

export const [PLAIN_FORM, CONDITIONAL_FORM] = FILLED_PROJECT.forms;

/** Drives the form designer in `page`, whose language must be English. */
export const createDesigner = (page, server) => {
  const editor = page.locator('.question-editor');
  const locateRow = label =>
    page
      .locator('.question-row')
      .filter({ has: page.locator('[data-part="label"]', { hasText: label }) });
  const clickButton = name =>
    page.getByRole('button', { name, exact: true }).click();
  const openQuestion = label =>
    locateRow(label).locator('.card-summary').click();
  const waitUntilSaved = () =>
    expect(page.locator('#save-status')).toHaveText('Draft saved');
  const openReview = () =>
    page.getByRole('link', { name: 'Publish', exact: true }).click();

  return {
    editor,
    preview: page.locator('#preview'),
    toast: page.locator('#designer-toast'),
    rowLabels: page.locator('.question-row [data-part="label"]'),
    locateRow,
    clickButton,
    openQuestion,
    openReview,
    waitUntilSaved,

    open: form => page.goto(buildProjectUrl(server, `forms/${form.id}`)),

    fillLabel: (text, language = 'English') =>
      editor
        .getByRole('group', { name: 'Question text' })
        .getByLabel(language)
        .fill(text),

    addQuestion: async (label, typeName = 'Text') => {
      await clickButton('Add question');
      await page.keyboard.insertText(label);
      await editor.getByLabel('Question type').selectOption(typeName);
    },

    deleteQuestion: async label => {
      await openQuestion(label);
      await clickButton('Delete question');
    },

    restoreQuestion: label =>
      page
        .locator('#deleted-questions li')
        .filter({ hasText: label })
        .getByRole('button')
        .click(),

    /** From the designer, through the review, to the list of forms. */
    publish: async () => {
      await openReview();
      await page.getByRole('button', { name: /^Publish version/ }).click();
      await expect(page.getByText(/^Version \d+ is published/)).toBeVisible();
    },

    /** Returns the server's copy of the open form's draft, once it is saved. */
    readDraft: async () => {
      await waitUntilSaved();
      const formId = new URL(page.url()).pathname.split('/').pop();
      const [{ draft }] = await server.query(
        'SELECT draft FROM forms WHERE id = $1',
        [formId],
      );
      return draft;
    },

    chooseImportFile: async file => {
      await page.goto(buildProjectUrl(server, 'forms/import'));
      await page.getByLabel('XLSForm file').setInputFiles(file);
    },
  };
};

/** Replaces the draft of `form` with `questionCount` single-choice questions. */
export const saveLongDraft = (server, form, questionCount) => {
  const template = PLAIN_FORM.questions.find(({ type }) => type === 'single');
  const questions = Array.from({ length: questionCount }, (_, index) => ({
    ...template,
    id: `plot_${index + 1}`,
    label: { en: `Plot ${index + 1}` },
    order: index + 1,
  }));
  const draft = {
    title: form.title,
    informantQuestionId: null,
    consentText: null,
    questions,
  };
  return server.query('UPDATE forms SET draft = $1 WHERE id = $2', [
    JSON.stringify(draft),
    form.id,
  ]);
};
