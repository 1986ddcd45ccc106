import { ADMIN } from '../../__tests__/support/accounts';
import { createDesigner, PLAIN_FORM } from './support/designer';
import { expect, test } from './support/designerFixtures';

const renameFirstQuestion = async (designer, label) => {
  await designer.openQuestion('Informant code');
  await designer.fillLabel(label);
};

const readFirstLabel = async designer =>
  (await designer.readDraft()).questions[0].label.en;

test.describe('after another tab saved the draft', () => {
  test.beforeEach(async ({ context, designer, page, server }) => {
    const otherDesigner = createDesigner(await context.newPage(), server);
    await designer.open(PLAIN_FORM);
    await otherDesigner.open(PLAIN_FORM);
    await renameFirstQuestion(otherDesigner, 'Their label');
    await otherDesigner.waitUntilSaved();
    await renameFirstQuestion(designer, 'My label');
    await expect(page.getByText('changed in another tab')).toBeVisible();
  });

  test('keeps the other version when it is loaded', async ({ designer }) => {
    await designer.clickButton('Load the other version');

    expect(await readFirstLabel(designer)).toBe('Their label');
  });

  test('replaces the other version on request', async ({ designer }) => {
    await designer.clickButton('Replace it with mine');

    expect(await readFirstLabel(designer)).toBe('My label');
  });
});

test('saves an edit made offline when the connection returns', async ({
  designer,
  page,
}) => {
  await designer.open(PLAIN_FORM);
  await page.route('**/draft', route => route.abort());
  await renameFirstQuestion(designer, 'Offline label');
  await expect(page.getByText('The server cannot be reached')).toBeVisible();

  await page.unroute('**/draft');

  expect(await readFirstLabel(designer)).toBe('Offline label');
});

test('saves an edit made while signed out after a sign-in in another tab', async ({
  context,
  designer,
  page,
  signInToConsole,
}) => {
  await designer.open(PLAIN_FORM);
  await context.clearCookies();
  await renameFirstQuestion(designer, 'Late label');
  await expect(page.getByText('You were signed out')).toBeVisible();

  await signInToConsole(ADMIN, await context.newPage());

  expect(await readFirstLabel(designer)).toBe('Late label');
});
