import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';

/** On the Exports page: requests the export of the button `name`, and downloads its file. */
export const downloadExport = async (page, name) => {
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name, exact: true }).click(),
  ]);
  const link = page.locator('.export').first().getByRole('link');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    link.click(),
  ]);
  return readFile(await download.path());
};

/** Returns an object for each row, keyed by header. */
export const parseCsv = content => parse(content, { bom: true, columns: true });

/** Adds the row of an export that no worker will build. */
export const insertExport = (server, project, { kind, state, progress = 0 }) =>
  server.query(
    `INSERT INTO exports (id, project_id, requested_by_id, kind, language, delimiter,
                          state, attempt_count, progress, expires_at)
     SELECT gen_random_uuid(), project_id, user_id, $2, 'es', ',', $3, 1, $4, now() + '7 days'
     FROM memberships WHERE project_id = $1 AND role = 'admin' LIMIT 1`,
    [project.id, kind, state, progress],
  );
