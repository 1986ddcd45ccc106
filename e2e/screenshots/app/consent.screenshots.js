import {
  closeSheet,
  createInterviewPage,
  GARDEN_FORM,
} from '../../support/interviewPage';
import { tapButton } from '../../support/navigation';
import { test } from '../../support/screenshotFixtures';

test('consent, sections and a long option list', async ({
  page,
  phone,
  t,
  locale,
  capture,
}) => {
  const interview = createInterviewPage({ page, t, locale, form: GARDEN_FORM });
  await phone.signIn();
  await interview.start();
  await capture('01-consent');
  await tapButton(page, t('consent.agree'));
  await capture('02-missing-choices');

  await interview.giveConsent({ audio: false, photos: true, location: false });
  await interview.answer({
    informant_code: 'INF-013',
    household_size: '45',
    has_garden: true,
  });
  await interview.scrollToQuestion('informant_code');
  await capture('03-partly-declined');

  await interview.scrollToQuestion('crops');
  await interview.locatePicker('crops').click();
  await page.getByRole('dialog').getByRole('checkbox').nth(0).click();
  await page.getByRole('dialog').getByRole('checkbox').nth(1).click();
  await capture('04-options');
  await page.getByPlaceholder(t('interview.options.search')).fill('zzz');
  await capture('05-options-no-match');
  await closeSheet(page, t);
  await capture('06-options-chosen');

  await interview.openMenuEntry(t('interview.sections.title'));
  await capture('07-sections');
  await closeSheet(page, t);

  await interview.openMenuEntry(t('consent.title'));
  await capture('08-consent-details');
  await page
    .getByRole('button', { name: t('consent.withdraw.action') })
    .click();
  await capture('09-withdraw');
  await tapButton(page, t('consent.withdraw.confirm'));
  await page
    .getByText(t('consent.withdraw.title.photos'))
    .waitFor({ state: 'detached' });
  await closeSheet(page, t);

  await tapButton(page, t('interview.addPlant'));
  await page.getByText(t('media.declined.photos')).waitFor();
  await capture('10-plant-all-declined');
});
