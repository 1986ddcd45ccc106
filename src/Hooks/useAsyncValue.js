import { useEffect, useState } from 'react';

import useControllers from './useControllers';

/**
 * Returns the result of `load(controllers, id)`, which must have a stable identity.
 * The value is undefined while loading, so a recycled row never shows that of
 * its previous `id`, and null without an `id` or after a failure.
 */
const useAsyncValue = (load, id) => {
  const controllers = useControllers();
  const [result, setResult] = useState({ id: null, value: null });

  useEffect(() => {
    let isCurrent = true;
    if (id) {
      load(controllers, id)
        .catch(() => null)
        .then(value => isCurrent && setResult({ id, value }));
    }
    return () => {
      isCurrent = false;
    };
  }, [controllers, load, id]);

  if (!id) {
    return null;
  }
  return result.id === id ? result.value : undefined;
};

export default useAsyncValue;
