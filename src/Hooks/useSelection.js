import { useState } from 'react';

/** Returns `[selectedItem, selectId]`. A sole item, or else the one with `initialId`, is preselected. */
const useSelection = (items = [], initialId) => {
  const [selectedId, selectId] = useState(initialId);
  const selectedItem =
    items.length === 1 ? items[0] : items.find(item => item.id === selectedId);
  return [selectedItem, selectId];
};

export default useSelection;
