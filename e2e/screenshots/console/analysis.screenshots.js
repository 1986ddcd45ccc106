import {
  EMPTY_PROJECT,
  buildProjectUrl,
  findInterviewUrl,
  openDialog,
  submitForm,
} from '../../console/support/demoPages';
import { test } from '../../support/screenshotFixtures';

const SPECIES_CSV = [
  'Nombre científico;Autor;Familia',
  'Piper auritum;Kunth;Lamiaceae',
  'Agave potatorum;Zucc.;Asparagaceae',
  ';;Rosaceae',
].join('\n');

const clickAndLoad = (page, locator) =>
  Promise.all([page.waitForEvent('load'), locator.click()]);

const importSpecies = async (page, text) => {
  await page.locator('#file').setInputFiles({
    name: 'species.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await submitForm(page, page.locator('#file'));
};

test.beforeEach(({ signInToConsole }) => signInToConsole());

test('linking', async ({ capture, page, server }) => {
  await page.goto(await findInterviewUrl(server, 'INF-014'));
  await capture('interview');
  await clickAndLoad(page, page.locator('.tag-link').first());
  await capture('name-records');

  await page.goto(buildProjectUrl(server, 'species'));
  await capture('to-link');
  await clickAndLoad(page, page.locator('.suggestion').first());
  await capture('just-linked');
  await page.locator('.picker .input').first().fill('Satureja macrostema');
  await submitForm(page, page.locator('.picker .input').first());
  await capture('link-new-species');

  await page.goto(buildProjectUrl(server, 'species?show=linked'));
  await page.locator('.linked-species summary').first().click();
  await capture('linked');
});

test('species list', async ({ capture, page, server }) => {
  await page.goto(buildProjectUrl(server, 'species/list'));
  await capture('species-list');
  await clickAndLoad(page, page.locator('.row-link').first());
  await openDialog(page, 'delete-species');
  await capture('species-removal');

  await page.goto(buildProjectUrl(server, 'species/import'));
  await importSpecies(page, SPECIES_CSV);
  await capture('import-report');
});

test('indices', async ({ capture, page, server }) => {
  for (const table of ['species', 'fidelity', 'consensus']) {
    await page.goto(buildProjectUrl(server, `indices?table=${table}`));
    await capture(`indices-${table}`);
  }
  await page.locator('.form-menu summary').click();
  await capture('indices-forms');
  await page.goto(buildProjectUrl(server, 'exports/darwin-core'));
  await capture('darwin-core');
});

test('heat map of many categories', async ({ capture, page, server }) => {
  await page.goto(buildProjectUrl(server, 'indices/categories'));
  await submitForm(page, page.locator('#is_replacing'));
  await server.query(
    `UPDATE plant_records SET use_category_ids = ARRAY(
       SELECT id FROM use_categories WHERE position = 5 + length(notes) % 16)`,
  );
  await page.goto(buildProjectUrl(server, 'indices?table=fidelity'));
  await capture('indices-ailments');
});

test('informants', async ({ capture, page, server }) => {
  await server.query(
    "UPDATE interviews SET informant_code = 'inf-002' WHERE informant_code = 'INF-003'",
  );
  await page.goto(buildProjectUrl(server, 'indices/informants'));
  await capture('informants');
  await clickAndLoad(page, page.getByRole('link', { name: 'INF-006' }));
  await capture('informant');
});

test('use categories', async ({ capture, page, server }) => {
  await page.goto(buildProjectUrl(server, 'indices/categories'));
  await submitForm(page, page.locator('[action$="/remove"] button').last());
  await capture('categories');
  await openDialog(page, 'preset');
  await capture('category-preset');
  await page.goto(buildProjectUrl(server, 'indices/categories/new'));
  await submitForm(page, page.locator('#es'));
  await capture('category-invalid');
});

test('empty project', async ({ capture, page, server }) => {
  for (const path of ['species', 'indices', 'exports/darwin-core']) {
    await page.goto(buildProjectUrl(server, path, EMPTY_PROJECT));
    await capture(`empty-${path.split('/').pop()}`);
  }
});
