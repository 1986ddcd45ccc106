/**
 * Records what the user was told, and so what must exist afterwards. A kill
 * makes the outcome of the running action uncertain, so each field has a list
 * of allowed values, and each media file says how much of it is required.
 */
export const createExpectations = () => {
  const items = [];
  let unsavedChanges = [];

  const addItem = (type, id, interview = null) => {
    const item = {
      type,
      id,
      interview,
      allowedValuesByField: {},
      media: [],
      wasFinishAttempted: false,
      isFinished: false,
    };
    items.push(item);
    return item;
  };

  const addChange = (item, field, value) => {
    item.allowedValuesByField[field] ??= [undefined];
    item.allowedValuesByField[field].push(value);
    unsavedChanges.push({ item, field, value });
  };

  /** The app shows "Saved": only the latest values are allowed now. */
  const confirmChanges = () => {
    for (const { item, field, value } of unsavedChanges) {
      item.allowedValuesByField[field] = [value];
    }
    unsavedChanges = [];
  };

  /** The stored file must be a prefix of `content`, of at least `requiredBytes`. */
  const addMedia = (item, content) => {
    const media = { content, requiredBytes: 0 };
    item.media.push(media);
    return media;
  };

  return {
    items,
    addItem,
    addChange,
    confirmChanges,
    addMedia,
    handleKill: () => {
      unsavedChanges = [];
    },
  };
};
