import PostalMime from 'postal-mime';

import { RESEARCHER } from '../../__tests__/support/accounts';
import { createDesigner } from '../console/support/designer';
import { downloadExport, parseCsv } from '../console/support/exportsPage';
import { expect, test } from '../support/fixtures';
import { createInterviewPage } from '../support/interviewPage';
import { openTab, tapButton } from '../support/navigation';
import { expectNoItemsOnPhone } from '../support/sending';

const PROJECT_NAME = 'Río Napo';
const FORM_TITLE = 'Fever remedies';
const CODE = 'INF-ɨ01';
const REMEDY = 'Uña de gato; ka\'a he\'ẽ, "amargo"\nen ayunas';

const openPage = (page, name) =>
  page.getByRole('navigation').getByRole('link', { name, exact: true }).click();

const createProject = async page => {
  await tapButton(page, 'New project');
  await page.getByLabel('Project name').fill(PROJECT_NAME);
  await tapButton(page, 'Create project');
};

const publishForm = async (page, designer) => {
  await openPage(page, 'Forms');
  await designer.clickButton('New form');
  const titleFields = page.getByRole('group', { name: 'Title' });
  await titleFields.getByLabel('English').fill(FORM_TITLE);
  await designer.addQuestion('Informant');
  await designer.addQuestion('Remedy');
  await designer.addQuestion('Days of treatment', 'Number');
  await designer.addQuestion('Grown at home', 'Yes / no');
  await page.getByRole('button', { name: 'Form settings' }).click();
  await page.getByLabel('Informant-code question').selectOption('1. Informant');
  await designer.publish();
};

const publishChange = async (page, designer, applyChange) => {
  await page.getByRole('link', { name: FORM_TITLE }).click();
  await applyChange();
  await designer.publish();
};

/** Returns the link in the invitation mail. */
const inviteResearcher = async (page, server) => {
  await openPage(page, 'Team');
  await tapButton(page, 'Invite');
  await page.getByRole('dialog').getByLabel('Email').fill(RESEARCHER.email);
  await tapButton(page, 'Send invitation');
  await expect.poll(server.readOutbox).toHaveLength(1);
  const [mail] = await server.readOutbox();
  return (await PostalMime.parse(mail)).text.match(/https?:\/\/\S+/)[0];
};

const acceptInvitation = async (page, invitationUrl) => {
  await page.goto(invitationUrl);
  await page.locator('[name="display_name"]').fill(RESEARCHER.displayName);
  await page.locator('[name="new_password"]').fill(RESEARCHER.password);
  await tapButton(page, 'Accept invitation');
  await expect(page.getByText(`Welcome to ${PROJECT_NAME}.`)).toBeVisible();
};

const fillInterview = async ({ page, server, t, locale }) => {
  const [{ definition: form }] = await server.query(
    'SELECT definition FROM form_versions',
  );
  const [code, remedy, days, isGrown] = form.questions.map(({ id }) => id);
  const project = { name: PROJECT_NAME };
  const interview = createInterviewPage({ page, t, locale, form, project });
  await interview.start();
  await interview.answer({
    [code]: CODE,
    [remedy]: REMEDY,
    [days]: '2,5',
    [isGrown]: false,
  });
  await interview.finish();
};

test.use({ isServerEmpty: true });

test('a study goes from an empty database to an export, through a refused answer', async ({
  browser,
  consolePage,
  locale,
  page,
  phone,
  server,
  t,
}) => {
  test.slow();
  const designer = createDesigner(consolePage, server);

  await test.step('the administrator sets up a project', async () => {
    await createProject(consolePage);
    await publishForm(consolePage, designer);
  });

  await test.step('an invited researcher joins it', async () => {
    const invitationUrl = await inviteResearcher(consolePage, server);
    const researcherPage = await browser.newPage();
    await acceptInvitation(researcherPage, invitationUrl);
    await researcherPage.close();
  });

  await test.step('the researcher fills in the form offline', async () => {
    await phone.signIn(RESEARCHER);
    await phone.setDevice({ isAirplaneMode: true });
    await fillInterview({ page, server, t, locale });
  });

  await test.step('the administrator deletes a question', async () => {
    await openPage(consolePage, 'Forms');
    await publishChange(consolePage, designer, () =>
      designer.deleteQuestion('Remedy'),
    );
  });

  const listPage = await consolePage.context().newPage();
  await listPage.goto(consolePage.url().replace(/forms$/, 'interviews'));
  await expect(listPage.locator('body.live')).toBeVisible();
  const initialBody = await listPage.locator('body').elementHandle();

  await test.step('the send is refused for that question', async () => {
    await openTab(page, t('tabs.ToSend'));
    await phone.setDevice({ isAirplaneMode: false });
    await expect(page.getByText(t('refusals.question_deleted'))).toBeVisible();
    await expect(page.getByText('Remedy', { exact: true })).toBeVisible();
  });

  await test.step('Retry succeeds once the question is restored', async () => {
    await publishChange(consolePage, designer, () =>
      designer.restoreQuestion('Remedy'),
    );
    await tapButton(page, t('common.retry'));
    await expect(page.getByText(t('toSend.emptyTitle'))).toBeVisible();
    await expectNoItemsOnPhone(phone);
  });

  await test.step('the interview has appeared without a reload', async () => {
    await expect(listPage.getByRole('link', { name: CODE })).toBeVisible();
    expect(await initialBody.evaluate(body => body.isConnected)).toBe(true);
  });

  await test.step('the export holds the values typed', async () => {
    await openPage(consolePage, 'Exports');
    const rows = parseCsv(await downloadExport(consolePage, 'Interviews: CSV'));
    expect(rows).toMatchObject([
      {
        researcher: RESEARCHER.displayName,
        informant_code: CODE,
        Informant: CODE,
        Remedy: REMEDY,
        'Days of treatment': '2.5',
        'Grown at home': '0',
      },
    ]);
  });
});
