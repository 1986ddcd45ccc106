/** Returns a copy of `items` without `item` if it is present, and with it otherwise. */
export const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
