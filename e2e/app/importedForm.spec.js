import { FILLED_PROJECT } from '../console/support/demoPages';
import { createDesigner } from '../console/support/designer';
import {
  buildWorkbookFile,
  DYE_PLANTS_SHEETS,
} from '../console/support/workbooks';
import { expect, test } from '../support/fixtures';
import { createInterviewPage } from '../support/interviewPage';

test.use({ locale: 'pt-BR' });

const importAndPublish = async (consolePage, server, file) => {
  const designer = createDesigner(consolePage, server);
  await consolePage.goto(`${server.url}/console/?language=en`);
  await designer.chooseImportFile(file);
  await designer.clickButton('Create draft');
  const definition = await designer.readDraft();
  await designer.publish();
  return definition;
};

test('fills in an imported XLSForm in Portuguese, with its "other" questions', async ({
  consolePage,
  locale,
  page,
  phone,
  server,
  t,
}) => {
  const file = buildWorkbookFile(DYE_PLANTS_SHEETS);
  const definition = await importAndPublish(consolePage, server, file);
  const form = { ...definition, title: { pt: definition.title.en } };
  const interview = createInterviewPage({
    page,
    t,
    locale,
    form,
    project: FILLED_PROJECT,
  });
  await page.bringToFront();
  await phone.signIn();
  await interview.start();

  await interview.answer({ village: '1', colours: ['red'] });
  await expect(interview.locateField('village_other')).toHaveCount(0);
  await expect(interview.locateField('colours_other')).toHaveCount(0);
  await interview.answer({
    village: 'other',
    village_other: 'Taracuá',
    colours: ['other'],
    colours_other: 'Preto',
  });
  await interview.finish();
  await page.getByRole('button', { name: t('interviews.new') }).waitFor();
  await phone.forceQuit();

  const readAnswers = async () => {
    const rows = await server.query(
      `SELECT question_id, value FROM answers JOIN interviews ON interviews.id = interview_id
       WHERE form_id <> ALL($1)`,
      [FILLED_PROJECT.forms.map(({ id }) => id)],
    );
    return Object.fromEntries(rows.map(row => [row.question_id, row.value]));
  };
  await expect.poll(readAnswers).toEqual({
    village: 'other',
    village_other: 'Taracuá',
    colours: ['red', 'other'],
    colours_other: 'Preto',
  });
});
