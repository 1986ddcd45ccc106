import { randomUUID } from 'node:crypto';

import { matchError } from './createApiClient';
import { PROJECT } from './payloads';

export const describeProjectContract = server =>
  describe('projects', () => {
    test("GET /projects lists a member's project with the role", async () => {
      const { id, name, formsVersion, useCategories } = PROJECT;

      const { data } = await server.send('GET /projects');

      expect(data).toContainEqual({
        id,
        name,
        formsVersion,
        useCategories,
        role: 'researcher',
      });
    });

    test('GET forms returns the published forms', async () => {
      const { data } = await server.send(`GET /projects/${PROJECT.id}/forms`);

      expect(data).toMatchObject(PROJECT.forms);
    });

    test('GET forms is refused for a project without membership', async () => {
      const response = await server.send(`GET /projects/${randomUUID()}/forms`);

      expect(response).toEqual(matchError(403, 'access_revoked'));
    });
  });
