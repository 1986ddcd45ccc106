// Saves the draft shortly after each edit, one request at a time.

const SAVE_DELAY_MS = 600;
const RETRY_DELAY_MS = 5000;
const REQUEST_TIMEOUT_MS = 60000;
const FAILURES_BY_STATUS = {
  400: 'signedOut',
  403: 'refused',
  404: 'refused',
  413: 'tooLarge',
  422: 'refused',
};

/** Signing in again replaces the session's token, and a new copy of the page holds the new one. */
const fetchCsrfToken = async () => {
  const html = await (await fetch(window.location.pathname)).text();
  const page = new DOMParser().parseFromString(html, 'text/html');
  return page.getElementById('designer')?.dataset.csrfToken;
};

/**
 * `onStatus` receives 'saving', 'saved', 'conflict', 'unreachable', 'signedOut', 'tooLarge'
 * or 'refused'.
 */
export const createAutosave = ({ store, url, onStatus, ...initialValues }) => {
  let { revision, csrfToken } = initialValues;
  let savedDefinition = store.getState().definition;
  let conflictingRevision = null;
  let status = 'saved';
  let pendingSave = null;
  let timeoutId;

  const isSaved = () => store.getState().definition === savedDefinition;

  const setStatus = nextStatus => {
    status = nextStatus;
    onStatus(status);
  };

  const sendDefinition = async () => {
    const { definition } = store.getState();
    if (status === 'signedOut') {
      csrfToken = (await fetchCsrfToken()) ?? csrfToken;
    }
    const response = await fetch(url, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json', 'X-CSRFToken': csrfToken },
      body: JSON.stringify({ revision, definition }),
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) {
      ({ revision } = await response.json());
      savedDefinition = definition;
      return isSaved() ? 'saved' : 'saving';
    }
    if (response.status === 409) {
      conflictingRevision = (await response.json()).revision;
      return 'conflict';
    }
    const isRedirect = response.type === 'opaqueredirect';
    return isRedirect
      ? 'signedOut'
      : FAILURES_BY_STATUS[response.status] ?? 'unreachable';
  };

  const scheduleSave = delayMs => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(saveDraft, delayMs);
  };

  const sendUntilSettled = async () => {
    do {
      setStatus(await sendDefinition().catch(() => 'unreachable'));
    } while (status === 'saving');
    if (status === 'unreachable' || status === 'signedOut') {
      scheduleSave(RETRY_DELAY_MS);
    }
    pendingSave = null;
  };

  /** Resolves to whether the server now holds every edit. */
  const saveDraft = async () => {
    if (!isSaved() && status !== 'conflict') {
      await (pendingSave ??= sendUntilSettled());
    }
    return isSaved();
  };

  const overwriteConflict = () => {
    revision = conflictingRevision;
    setStatus('saving');
    return saveDraft();
  };

  store.addListener((state, previousState) => {
    if (state.definition !== previousState.definition) {
      if (status === 'saved') {
        setStatus('saving');
      }
      scheduleSave(SAVE_DELAY_MS);
    }
  });

  return { isSaved, saveDraft, overwriteConflict };
};
