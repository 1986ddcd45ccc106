import { useState } from 'react';

import useLiveQuery from './useLiveQuery';

const PAGE_SIZE = 50;

/**
 * A live query whose `load(controllers, limit)` resolves to an object with at
 * most `limit` rows in `items`. Pass `loadMore` to a list's `onEndReached`.
 */
const usePagedQuery = (load, dependencies = []) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery(
    controllers => load(controllers, limit),
    [limit, ...dependencies],
  );

  // FlashList calls this again on every change of its data while at the end.
  const loadMore = () => {
    if (query.data?.items.length >= limit) {
      setLimit(limit + PAGE_SIZE);
    }
  };

  return { ...query, loadMore };
};

export default usePagedQuery;
