import { useMemo } from 'react';

/** Returns the `{type, id}` that the media controllers take, with a stable identity. */
const useOwner = (type, id) => useMemo(() => ({ type, id }), [type, id]);

export default useOwner;
