import assert from 'node:assert/strict';

import { listAnswers } from '../../../src/Core/Database/answerRepository';
import { findOwner } from '../../../src/Core/Database/ownerRepository';
import { findPlant } from '../../../src/Core/Database/plantRepository';
import { BLOCK_BYTES } from '../../../src/Core/Media/adpcm';
import { listMediaFilePaths } from '../../support/fieldWork';
import { readPlaintext } from '../../support/media/audio';
import { PLAINTEXT_MARKER } from './createContent';

const assertEmpty = (list, message) =>
  assert.equal(list.length, 0, `${message}: ${JSON.stringify(list)}`);

const readPhoneItem = async ({ device, controllers }, item) => {
  const executor = { execute: device.database.query };
  if (!(await findOwner(executor, item))) {
    return null;
  }
  const answers = await listAnswers(executor, item.id);
  const values =
    (await findPlant(executor, item.id)) ??
    Object.fromEntries(
      answers.map(answer => [answer.questionId, answer.value]),
    );
  const media = [];
  for (const file of await controllers.media.listMedia(item)) {
    media.push(Buffer.from(await readPlaintext(controllers, file)));
  }
  return { values, media };
};

const checkValues = (item, values) => {
  for (const [field, allowedValues] of Object.entries(
    item.allowedValuesByField,
  )) {
    const value = values[field] || undefined;
    assert.ok(
      allowedValues.includes(value),
      `${item.type} field ${field} is ${value}, expected one of ${allowedValues}`,
    );
  }
};

// The last block of a recording that ended early holds padding.
const isCopyOf = (file, content) => {
  const isEarlyEnd =
    file.length < content.length && file.length % BLOCK_BYTES === 0;
  return isEarlyEnd
    ? content
        .subarray(0, file.length - BLOCK_BYTES)
        .equals(file.subarray(0, -BLOCK_BYTES))
    : content.equals(file);
};

const checkMedia = (item, files) => {
  let copyCount = 0;
  for (const { content, requiredBytes } of item.media) {
    const copies = files.filter(file => isCopyOf(file, content));
    assert.ok(copies.length <= 1, `${item.type} has a duplicate media file`);
    assert.ok(
      (copies[0]?.length ?? 0) >= requiredBytes,
      `${item.type} has ${copies[0]?.length} of ${requiredBytes} required media bytes`,
    );
    copyCount += copies.length;
  }
  assert.equal(copyCount, files.length, `${item.type} has an altered file`);
};

const checkItem = async (phone, backend, item) => {
  const phoneItem = await readPhoneItem(phone, item);
  const serverItem = await backend.readItem(item);
  if (item.isFinished && (item.interview?.isFinished ?? true)) {
    assert.ok(serverItem, `Finished ${item.type} is not on the server`);
    assert.ok(
      !phoneItem || item.type === 'interview',
      'Sent plant is still on the phone',
    );
  }
  if (!item.wasFinishAttempted && !item.interview?.wasFinishAttempted) {
    assert.ok(!serverItem, `Draft ${item.type} is on the server`);
  }
  checkValues(item, (phoneItem ?? serverItem)?.values ?? {});
  checkMedia(item, [...(phoneItem?.media ?? []), ...(serverItem?.media ?? [])]);
};

const checkOutboxIsDrained = async ({ controllers }) => {
  const { items } = await controllers.outbox.listOutbox();
  const hasDraftPlant = interview =>
    items.some(
      item => item.interviewId === interview.id && item.state === 'draft',
    );
  const unsentItems = items.filter(
    item =>
      item.state !== 'draft' &&
      !item.isWaitingForInterview &&
      !hasDraftPlant(item),
  );
  assertEmpty(unsentItems, 'Finished items are still on the phone');
};

const checkFiles = async (phone, items) => {
  const mediaStarts = items
    .flatMap(item => item.media)
    .map(media => media.content.subarray(0, BLOCK_BYTES));
  for (const plaintext of [PLAINTEXT_MARKER, ...mediaStarts]) {
    assertEmpty(
      phone.device.findFilesContaining(plaintext),
      'Files hold plaintext',
    );
  }
  const rows = await phone.device.database.query('SELECT id FROM media_files');
  const orphanPaths = listMediaFilePaths(phone).filter(
    filePath => !rows.some(row => filePath.includes(row.id)),
  );
  assertEmpty(orphanPaths, 'Files belong to no media row');
};

/** Throws unless everything captured exists exactly once, unaltered and encrypted. */
export const checkOutcome = async (phone, backend, { items }) => {
  for (const item of items) {
    await checkItem(phone, backend, item);
  }
  await checkOutboxIsDrained(phone);
  await checkFiles(phone, items);
};
