import { createMediaControllers } from '../../../src/Controllers/Media/createMediaControllers';
import { encodeHex } from '../../../src/Core/bytes';
import { createDatabase } from '../../../src/Core/Database/createDatabase';
import { formatInstant } from '../../../src/Core/time';
import { createStore } from '../../../src/Redux/store';
import { createTestHardware } from '../createTestHardware';

const DATABASE_KEY = new Uint8Array(32).fill(7);

export const INTERVIEW = { type: 'interview', id: 'interview-a' };
export const OTHER_INTERVIEW = { type: 'interview', id: 'interview-b' };
export const PLANT = { type: 'plant', id: 'plant-of-interview-a' };

const insertOwners = async (executor, createdAt) => {
  await executor.execute(
    `INSERT INTO projects (id, name, role, formsVersion, useCategories, isAvailable)
     VALUES ('project', 'Project', 'researcher', 1, '[]', 1)`,
  );
  await executor.execute(
    `INSERT INTO forms (id, version, projectId, position, isCurrent, title,
       consentText, questionCount, questions)
     VALUES ('form', 1, 'project', 0, 1, '{}', 'null', 0, '[]')`,
  );
  for (const { id } of [INTERVIEW, OTHER_INTERVIEW]) {
    await executor.execute(
      `INSERT INTO interviews (id, projectId, formId, formVersion, startedAt,
         updatedAt, consent, questionCount)
       VALUES (?, 'project', 'form', 1, ?, ?, 'null', 0)`,
      [id, createdAt, createdAt],
    );
  }
  await executor.execute(
    `INSERT INTO plants (id, projectId, interviewId, createdAt)
     VALUES (?, 'project', ?, ?)`,
    [PLANT.id, INTERVIEW.id, createdAt],
  );
};

/** Kills the running process, if any, and starts the media controllers alone. */
export const launchMediaApp = async device => {
  const services = device.startProcess();
  const store = createStore();
  const database = createDatabase(services.database);
  await database.open(encodeHex(DATABASE_KEY));
  const controllers = createMediaControllers({
    services,
    store,
    database,
    getDatabaseKey: () => DATABASE_KEY,
    translate: key => key,
    flushChanges: async () => {},
  });
  await controllers.media.recoverMedia();
  await controllers.media.removeOrphanFiles();
  return { ...controllers, device, database, getState: store.getState };
};

/** A new device that holds INTERVIEW, OTHER_INTERVIEW and PLANT. */
export const createMediaApp = async () => {
  const device = createTestHardware();
  const app = await launchMediaApp(device);
  await app.database.transaction(executor =>
    insertOwners(executor, formatInstant(device.clock.getNow())),
  );
  return app;
};

export const withdrawConsent = ({ database }, consentName) => {
  const consent = { audio: true, photos: true, location: true };
  return database.execute('UPDATE interviews SET consent = ?', [
    JSON.stringify({ ...consent, [consentName]: false }),
  ]);
};

export const acknowledgeInterviews = ({ database }) =>
  database.execute('UPDATE interviews SET serverId = id');

/** Records and stores `durationS` of audio, and returns its listMedia entry. */
export const recordAudio = async (app, owner, durationS) => {
  await app.recording.startRecording(owner);
  await app.device.clock.advance(durationS * 1000);
  await app.recording.stopRecording(owner);
  return (await app.media.listMedia(owner)).at(-1);
};

export const listMediaPaths = device =>
  device
    .readSandboxFiles()
    .map(file => file.path)
    .filter(path => path.startsWith('files/media/'));

export const fillDiskAtNextImport = device => {
  const { readTemporaryFile } = device.imagePicker;
  jest
    .spyOn(device.imagePicker, 'readTemporaryFile')
    .mockImplementationOnce(path => {
      device.disk.setFreeBytes(100);
      return readTemporaryFile(path);
    });
};
