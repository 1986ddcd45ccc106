import { toggleItem } from '../../../Utils/arrays';

/** Returns the chosen option ids of a single or a multiple choice answer. */
export const listSelectedIds = value => [value ?? []].flat();

/** Returns the answer after a tap on `optionId`; null once nothing is chosen. */
export const selectOption = (question, value, optionId) => {
  if (question.type === 'single') {
    return optionId;
  }
  const optionIds = toggleItem(listSelectedIds(value), optionId);
  return optionIds.length > 0 ? optionIds : null;
};
