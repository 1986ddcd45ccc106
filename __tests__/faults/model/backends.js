import fs from 'node:fs';
import path from 'node:path';

import { createFakeServer } from '../../../dev/fakeServer';
import { MEDICINAL_FORM, PROJECT } from '../../support/fieldWork';
import { DELETABLE_QUESTION_ID } from './createResearcher';

// A backend's readItem resolves to {values, media}, or to null if it has no such item.

const listQuestions = isDeleted =>
  MEDICINAL_FORM.questions.filter(
    question => !isDeleted || question.id !== DELETABLE_QUESTION_ID,
  );

export const createFakeBackend = () => {
  const server = createFakeServer();

  const readValues = ({ type, id }) => {
    if (type === 'plant') {
      return server.getPlants().find(plant => plant.id === id);
    }
    const isStored = server.getInterviews().some(row => row.id === id);
    return isStored ? server.getAnswerValues(id) : null;
  };

  return {
    httpAdapter: server.httpAdapter,
    serverUrl: 'http://vereda.test',
    setQuestionDeleted: async isDeleted =>
      server.publishForm(MEDICINAL_FORM.id, {
        questions: listQuestions(isDeleted),
      }),
    readItem: async item => {
      const values = readValues(item);
      const media = server
        .getMedia()
        .filter(file => file.ownerId === item.id)
        .map(file => Buffer.from(file.content));
      return values ? { values, media } : null;
    },
  };
};

const VALUES_SQL = {
  interview: `SELECT (SELECT COALESCE(jsonb_object_agg(question_id, value), '{}')
                      FROM answers WHERE interview_id = $1) AS "values"
              FROM interviews WHERE id = $1`,
  plant: `SELECT jsonb_build_object('localName', local_name) AS "values"
          FROM plant_records WHERE id = $1`,
};

const PUBLISH_SQL = `
  WITH form AS (UPDATE forms SET current_version = current_version + 1
                WHERE id = $1 RETURNING id, current_version),
    project AS (UPDATE projects SET forms_version = forms_version + 1 WHERE id = $2)
  INSERT INTO form_versions (form_id, version, definition, published_at)
  SELECT form.id, current_version, jsonb_set(definition, '{questions}', $3), now()
  FROM form JOIN form_versions ON form_id = form.id AND version = 1`;

/** The server stores a recording as WAV; its samples follow the data chunk's size. */
const removeWavHeader = bytes =>
  bytes.toString('latin1', 0, 4) === 'RIFF'
    ? bytes.subarray(bytes.indexOf('data') + 8)
    : bytes;

/** `server` comes from startRealServer. */
export const createRealBackend = server => {
  const readObject = key =>
    fs.readFileSync(path.join(server.dataDirectory, 'storage/objects', key));

  return {
    httpAdapter: 'http',
    serverUrl: server.url,
    setQuestionDeleted: isDeleted =>
      server.query(PUBLISH_SQL, [
        MEDICINAL_FORM.id,
        PROJECT.id,
        JSON.stringify(listQuestions(isDeleted)),
      ]),
    readItem: async ({ type, id }) => {
      const [row] = await server.query(VALUES_SQL[type], [id]);
      const files = await server.query(
        'SELECT id FROM media_files WHERE $1 IN (interview_id, plant_id)',
        [id],
      );
      const media = files.map(file =>
        removeWavHeader(readObject(`media/${file.id}/original`)),
      );
      return row ? { values: row.values, media } : null;
    },
  };
};
