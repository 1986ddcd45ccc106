import projects from '../../../dev/demo/projects.json';

export const [FILLED_PROJECT, EMPTY_PROJECT] = projects;

/** Returns the address of a page of a demo project. */
export const buildProjectUrl = (server, path = '', project = FILLED_PROJECT) =>
  `${server.url}/console/projects/${project.id}/${path}`;

/** Of an informant's two interviews, returns the one with consent. */
export const findInterviewUrl = async (server, informantCode) => {
  const [{ id }] = await server.query(
    'SELECT id FROM interviews WHERE informant_code = $1 ORDER BY consent NULLS LAST',
    [informantCode],
  );
  return buildProjectUrl(server, `interviews/${id}`);
};

export const findCollectedPlantUrl = async server => {
  const [{ id }] = await server.query(
    'SELECT id FROM plant_records WHERE collected ORDER BY received_at, local_name',
  );
  return buildProjectUrl(server, `plants/${id}`);
};

export const openDialog = (page, dialogId) =>
  page.locator(`[data-open-dialog="${dialogId}"]`).first().click();

/** Submits the form that holds `field`, and waits for the next page. */
export const submitForm = async (page, field) => {
  await Promise.all([
    page.waitForEvent('load'),
    field.evaluate(element => element.form.requestSubmit()),
  ]);
};
