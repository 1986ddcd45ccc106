import {
  createSignedInPhone,
  MEDICINAL_FORM,
  PROJECT,
  setOnline,
  startInterview,
} from '../support/fieldWork';

const getStoredVersion = async ({ controllers }) =>
  (await controllers.forms.listForms(PROJECT.id)).find(
    form => form.id === MEDICINAL_FORM.id,
  ).version;

describe('forms', () => {
  it('downloads a new version by itself when connectivity returns', async () => {
    const phone = await createSignedInPhone();
    const previousVersion = await getStoredVersion(phone);
    await setOnline(phone, false);
    phone.server.deleteQuestion(MEDICINAL_FORM.id, 'age');
    await setOnline(phone, true);
    expect(await getStoredVersion(phone)).toBe(previousVersion + 1);
  });

  it('does not download forms whose formsVersion is unchanged', async () => {
    const { controllers, server } = await createSignedInPhone();
    const requestCount = server.getRequests(/forms$/).length;
    await controllers.forms.checkForUpdates();
    expect(server.getRequests(/forms$/)).toHaveLength(requestCount);
  });

  it('replaces an unused version whose number a restored server has reused', async () => {
    const phone = await createSignedInPhone();
    const title = { en: 'Published again after the restore' };
    const form = { ...phone.server.getForm(MEDICINAL_FORM.id), title };
    phone.server.failRequest(`GET /projects/${PROJECT.id}/forms`, 200, [form]);
    await phone.controllers.forms.refreshForms();
    expect(await phone.controllers.forms.listForms(PROJECT.id)).toMatchObject([
      { title },
    ]);
  });

  it('keeps a draft on its version when a question is deleted', async () => {
    const phone = await createSignedInPhone();
    const id = await startInterview(phone);
    phone.server.deleteQuestion(MEDICINAL_FORM.id, 'age');
    await phone.controllers.forms.refreshForms();
    await phone.controllers.interviewEditor.openInterview(id);
    expect(phone.getState().interviewEditor.visibleQuestionIds).toContain(
      'age',
    );
  });

  it('still opens a draft when its project is gone', async () => {
    const phone = await createSignedInPhone();
    const id = await startInterview(phone);
    phone.server.revokeAccess(PROJECT.id);
    await phone.controllers.forms.refreshForms();
    const projects = await phone.controllers.forms.listProjects();
    expect(projects.map(project => project.id)).not.toContain(PROJECT.id);
    expect(await phone.controllers.interviewEditor.openInterview(id)).toBe(
      true,
    );
  });

  it('reports a failed refresh and keeps the stored forms', async () => {
    const phone = await createSignedInPhone();
    phone.server.failRequest(/forms$/);
    await phone.controllers.forms.refreshForms();
    expect(phone.getState().forms.hasRefreshFailed).toBe(true);
    expect(await phone.controllers.forms.listForms(PROJECT.id)).toHaveLength(2);
  });
});
