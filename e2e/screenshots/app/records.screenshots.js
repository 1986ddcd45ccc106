import { openTab, tapButton } from '../../support/navigation';
import { test } from '../../support/screenshotFixtures';
import { seedItems } from '../../support/seedItems';

const PLANTS = [
  { localName: 'Ruda', isFinished: true, photoCount: 1 },
  {
    localName: 'Uña de gato de hoja grande de la sierra alta',
    isFinished: true,
    hasLocation: false,
  },
  { localName: 'Yaga biꞌtɨ', isFinished: true, photoCount: 2, audioS: 3 },
  { localName: 'Hierba santa', isFinished: true, photoCount: 1 },
  { localName: 'Sauco', photoCount: 2, audioS: 3 },
];

test('records', async ({ page, phone, t, capture }) => {
  await phone.signIn();
  await openTab(page, t('tabs.Records'));
  await capture('01-empty');

  await seedItems(phone, PLANTS);
  await openTab(page, t('tabs.Records'));
  await capture('02-list');

  await page.getByPlaceholder(t('records.search')).fill('copal');
  await capture('03-no-match');

  await tapButton(page, t('records.newRecord'));
  await capture('04-project-choice');
});
