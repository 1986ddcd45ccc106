// Shows the state of autosave, and keeps the user from leaving with unsaved edits.

import { createAutosave } from './autosave.js';
import { collectParts, formatMessage } from './dom.js';

export const connectAutosave = (designerElement, store) => {
  const statusElement = document.getElementById('save-status');
  const failure = collectParts(document.getElementById('save-failure'));

  const showStatus = status => {
    const hasFailed = status !== 'saving' && status !== 'saved';
    statusElement.dataset.status = hasFailed ? 'failed' : status;
    statusElement.lastElementChild.textContent = formatMessage(
      hasFailed ? 'notSaved' : status,
    );
    failure.root.hidden = !hasFailed;
    failure.message.textContent = hasFailed ? formatMessage(status) : '';
    failure.conflictActions.hidden = status !== 'conflict';
  };

  const { saveUrl, revision, csrfToken } = designerElement.dataset;
  const autosave = createAutosave({
    store,
    url: saveUrl,
    revision: Number(revision),
    csrfToken,
    onStatus: showStatus,
  });

  const confirmLeave = event => {
    if (!autosave.isSaved()) {
      event.preventDefault();
    }
  };
  window.addEventListener('beforeunload', confirmLeave);

  failure.overwrite.addEventListener('click', autosave.overwriteConflict);
  failure.reload.addEventListener('click', () => {
    window.removeEventListener('beforeunload', confirmLeave);
    window.location.reload();
  });

  document.addEventListener('click', async event => {
    const link = event.target.closest('a[href^="/"]');
    if (!link || autosave.isSaved() || event.ctrlKey || event.metaKey) {
      return;
    }
    event.preventDefault();
    // After a failed save, `confirmLeave` asks before the page is left.
    if ((await autosave.saveDraft()) || !('requiresSave' in link.dataset)) {
      window.location.assign(link.href);
    }
  });
};
