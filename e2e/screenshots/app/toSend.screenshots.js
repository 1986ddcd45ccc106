import { OTHER_RESEARCHER } from '../../../__tests__/support/accounts';
import { submitCredentials } from '../../support/createPhone';
import { openTab, scrollToEnd, tapButton } from '../../support/navigation';
import { expect, test } from '../../support/screenshotFixtures';
import { buildInterview, PROJECT_ID, seedItems } from '../../support/seedItems';

const goOnline = phone => phone.setDevice({ isAirplaneMode: false });

test.beforeEach(({ phone }) => phone.signIn());

test('from offline to sent', async ({
  page,
  phone,
  fakeServer,
  t,
  capture,
}) => {
  await seedItems(phone, [
    buildInterview('INF-011', { audioS: 2463, photoCount: 2 }),
    { localName: 'Hierba santa', isFinished: true, photoCount: 1 },
    buildInterview('INF-014', { isFinished: false }),
  ]);
  await openTab(page, t('tabs.ToSend'));
  await capture('offline');
  await scrollToEnd(page);
  await capture('not-finished');
  await page.mouse.wheel(0, -5000);

  fakeServer.failRequest('POST /interviews', 503, 'Unavailable');
  await goOnline(phone);
  await expect(page.getByText(t('toSend.errors.serverError'))).toBeVisible();
  await expect(page.getByText('Hierba santa')).toHaveCount(0);
  await expect(
    page.getByText(t('toSend.sent', { count: 1 })),
  ).not.toBeInViewport();
  await capture('retry-at');

  const releasePart = fakeServer.holdRequest(/parts\/2$/);
  await page.getByRole('button', { name: t('toSend.sendAll') }).click();
  await expect.poll(() => fakeServer.getRequests(/parts\/1$/).length).toBe(4);
  await capture('sending');

  releasePart();
  await expect(page.getByText(t('toSend.sent', { count: 1 }))).toBeInViewport();
  await capture('sent-toast');
});

test('refused answer', async ({ page, phone, fakeServer, t, capture }) => {
  fakeServer.refuseAnswer('fever_plants');
  await seedItems(phone, [buildInterview('INF-009')]);
  await openTab(page, t('tabs.ToSend'));
  await goOnline(phone);
  await expect(page.getByText(t('refusals.question_deleted'))).toBeVisible();
  await capture('refused-answer');

  await tapButton(page, t('toSend.discardAnswer'));
  await capture('discard-confirmation');

  await tapButton(page, t('toSend.discard.confirm'));
  await capture('waiting');

  await tapButton(page, t('common.retry'));
  await expect(page.getByText(t('toSend.emptyTitle'))).toBeVisible();
  await capture('everything-sent');
});

test('refused item', async ({ page, phone, fakeServer, t, capture }) => {
  await seedItems(phone, [buildInterview('INF-009', { photoCount: 1 })]);
  await openTab(page, t('tabs.ToSend'));
  fakeServer.revokeAccess(PROJECT_ID);
  await goOnline(phone);
  await expect(page.getByText(t('refusals.access_revoked'))).toBeVisible();
  await capture('refused-item');

  fakeServer.grantAccess(PROJECT_ID);
  fakeServer.failRequest(/complete$/, 422, {
    code: 'file_damaged',
    reason: 'file damaged',
  });
  await tapButton(page, t('common.retry'));
  await expect(page.getByText(t('refusals.file_damaged'))).toBeVisible();
  await capture('refused-file');
});

test('expired session', async ({ page, phone, fakeServer, t, capture }) => {
  await seedItems(phone, [buildInterview('INF-011')]);
  await openTab(page, t('tabs.ToSend'));
  fakeServer.revokeSessions();
  await goOnline(phone);
  await expect(page.getByText(t('toSend.signInAgain'))).toBeVisible();
  await capture('sign-in-again');

  await submitCredentials(await phone.openSignInPage(), OTHER_RESEARCHER);
  await expect(page.getByText(t('signIn.otherAccount'))).toBeVisible();
  await capture('other-account');
});
