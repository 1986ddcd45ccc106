import { useState } from 'react';

import useLiveQuery from './useLiveQuery';

const PAGE_SIZE = 50;

/**
 * A live query of the first `limit` rows: `load(controllers, limit)`.
 * `loadMore` raises the limit by a page; pass it to a list's `onEndReached`.
 */
const usePagedQuery = (load, dependencies = []) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery(
    controllers => load(controllers, limit),
    [limit, ...dependencies],
  );
  return { ...query, loadMore: () => setLimit(limit + PAGE_SIZE) };
};

export default usePagedQuery;
