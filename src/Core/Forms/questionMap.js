/**
 * Builds an object keyed by question id. It has no prototype, because an id such
 * as "constructor" must not find an inherited property.
 */
export const createQuestionMap = entries =>
  Object.assign(Object.create(null), Object.fromEntries(entries));
