import { useCallback, useEffect, useState } from 'react';

/**
 * Keeps the item `id` open in its editor while mounted. `openItem(id)` resolves
 * false for an item that has been sent or deleted. Returns `status`, one of
 * 'opening', 'opened', 'missing' and 'failed', and `retryOpen`.
 */
const useOpenItem = (id, openItem, closeItem) => {
  const [result, setResult] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    openItem(id)
      .then(isFound => (isFound ? 'opened' : 'missing'))
      .catch(() => 'failed')
      .then(status => isCurrent && setResult({ id, status }));
    return () => {
      isCurrent = false;
      closeItem(id);
    };
  }, [id, openItem, closeItem, attemptCount]);

  const retryOpen = useCallback(() => {
    setResult(null);
    setAttemptCount(count => count + 1);
  }, []);

  return { status: result?.id === id ? result.status : 'opening', retryOpen };
};

export default useOpenItem;
