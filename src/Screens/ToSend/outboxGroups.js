/** Returns the job of an outbox item and those of its media files. */
export const listJobs = item =>
  [item, ...item.media].map(({ job }) => job).filter(Boolean);

/** True if the server refused the item itself or one of its media files, as opposed to an answer. */
export const hasOwnRefusal = item =>
  [item, ...item.media].some(({ refusal }) => refusal);

/** Splits the result of `listOutbox` into sections. Refused answers precede their interview. */
export const groupOutbox = (
  { items, refusedAnswers, countByState },
  isSending,
) => {
  const selectItems = (...states) =>
    items.filter(item => states.includes(item.state));

  const selectAnswers = interviewId =>
    refusedAnswers
      .filter(answer => answer.interviewId === interviewId)
      .map(answer => ({ ...answer, type: 'answer' }));

  return [
    {
      key: 'refused',
      name: 'refused',
      detail: countByState.refused,
      items: selectItems('refused').flatMap(item => [
        ...selectAnswers(item.id),
        item,
      ]),
    },
    {
      key: 'queued',
      name: isSending ? 'sending' : 'waiting',
      detail: countByState.sending + countByState.complete,
      items: selectItems('sending', 'complete'),
    },
    {
      key: 'draft',
      name: 'draft',
      detail: countByState.draft,
      items: selectItems('draft'),
    },
  ];
};
