// Follows the progress of unfinished exports.

const POLL_INTERVAL_MS = 1000;
const UNFINISHED_SELECTOR = '[data-state="queued"], [data-state="running"]';

const list = document.getElementById('export-list');

const updateItem = (item, freshItem) => {
  if (!freshItem) {
    item.remove();
  } else if (freshItem.dataset.state !== item.dataset.state) {
    item.replaceWith(freshItem);
    if (freshItem.dataset.state === 'ready') {
      document.getElementById('export-announcement').textContent =
        freshItem.dataset.readyText;
    }
  } else if (item.dataset.state === 'running') {
    // Updating in place keeps the focus and lets the bar animate.
    const { value } = freshItem.querySelector('progress');
    item.querySelector('progress').value = value;
    item.querySelector('[data-percentage]').textContent = `${value}%`;
  }
};

const refreshList = async () => {
  const response = await fetch(list.dataset.url, { redirect: 'manual' });
  if (response.ok) {
    const fragment = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    list
      .querySelectorAll('.export')
      .forEach(item => updateItem(item, fragment.getElementById(item.id)));
  }
};

const scheduleRefresh = () => {
  if (list?.querySelector(UNFINISHED_SELECTOR)) {
    // After a failed request, the next one simply follows.
    setTimeout(
      () => refreshList().then(scheduleRefresh, scheduleRefresh),
      POLL_INTERVAL_MS,
    );
  }
};

scheduleRefresh();
