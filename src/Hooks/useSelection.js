import { useState } from 'react';

/** Returns `[selectedItem, selectId]`. A sole item is preselected. */
const useSelection = (items = []) => {
  const [selectedId, selectId] = useState(null);
  const selectedItem =
    items.length === 1 ? items[0] : items.find(item => item.id === selectedId);
  return [selectedItem, selectId];
};

export default useSelection;
