import { randomBytes, randomUUID } from 'node:crypto';

import demoProjects from '../../dev/demo/projects.json';
import { createNodeCrypto } from '../../dev/fakes/node/createNodeCrypto';
import { createJpeg } from '../../dev/fakes/node/jpegImages';
import { createFrameCipher } from '../../src/Core/Media/frames';

const INSTANT = '2027-01-11T09:00:00-05:00';

export const [PROJECT] = demoProjects;
export const [FORM, FORM_WITH_RANGES] = PROJECT.forms;

export const buildInterview = changes => ({
  id: randomUUID(),
  projectId: PROJECT.id,
  formId: FORM.id,
  formVersion: FORM.version,
  startedAt: INSTANT,
  updatedAt: INSTANT,
  lat: null,
  lon: null,
  accuracyM: null,
  ...changes,
});

export const buildAnswer = (questionId, value) => ({
  id: randomUUID(),
  questionId,
  value,
  updatedAt: INSTANT,
});

export const buildPlant = changes => ({
  id: randomUUID(),
  projectId: PROJECT.id,
  interviewId: null,
  localName: 'Uña de gato',
  notes: '',
  collected: false,
  permitNumber: '',
  createdAt: INSTANT,
  ...changes,
});

/** An upload request and its encrypted file: a JPEG followed by paddingBytes. */
export const buildPhoto = (interviewId, paddingBytes = 0) => {
  const id = randomUUID();
  const key = randomBytes(32);
  const crypto = createNodeCrypto();
  const file = Buffer.from(
    createFrameCipher({ crypto, key, fileId: id }).encryptFile(
      Buffer.concat([createJpeg(), Buffer.alloc(paddingBytes)]),
    ),
  );
  const upload = {
    id,
    ownerType: 'interview',
    ownerId: interviewId,
    kind: 'photo',
    mime: 'image/jpeg',
    bytes: file.length,
    fileKey: key.toString('base64'),
  };
  return { upload, file };
};
