import { findForm } from '../../Core/Database/formRepository';
import {
  countItemsByState,
  listOutboxInterviews,
  listOutboxMedia,
  listOutboxPlants,
  listRefusedAnswers,
  sumRemainingBytes,
} from '../../Core/Database/outboxRepository';
import { listByState } from '../../Core/Database/paging';

const STATE_ORDER = ['refused', 'sending', 'complete', 'draft'];

const listItems = (executor, limit) =>
  listByState(STATE_ORDER, limit, (state, stateLimit) =>
    listByState(
      [listOutboxInterviews, listOutboxPlants],
      stateLimit,
      (listRows, typeLimit) => listRows(executor, state, typeLimit),
    ),
  );

const attachMedia = async (executor, items) => {
  const mediaByOwnerId = new Map(items.map(item => [item.id, []]));
  const mediaFiles = await listOutboxMedia(executor, [
    ...mediaByOwnerId.keys(),
  ]);
  mediaFiles.forEach(mediaFile =>
    mediaByOwnerId.get(mediaFile.ownerId).push(mediaFile),
  );
  return items.map(item => ({ ...item, media: mediaByOwnerId.get(item.id) }));
};

const loadRefusedAnswers = async executor => {
  const formsByKey = new Map();
  const refusedAnswers = [];
  for (const answer of await listRefusedAnswers(executor)) {
    const key = `${answer.formId}:${answer.formVersion}`;
    if (!formsByKey.has(key)) {
      formsByKey.set(
        key,
        await findForm(executor, answer.formId, answer.formVersion),
      );
    }
    const { title, questions } = formsByKey.get(key);
    const question = questions.find(({ id }) => id === answer.questionId);
    refusedAnswers.push({ ...answer, formTitle: title, question });
  }
  return refusedAnswers;
};

/** Loads what To send shows: the first `limit` items, and totals over all of them. */
export const loadOutbox = async (executor, limit) => ({
  refusedAnswers: await loadRefusedAnswers(executor),
  items: await attachMedia(executor, await listItems(executor, limit)),
  countByState: await countItemsByState(executor),
  remainingBytes: await sumRemainingBytes(executor),
});
