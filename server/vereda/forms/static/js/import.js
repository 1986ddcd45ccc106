// Shows the report for the chosen file. The form posts the same file again to create the draft,
// so the server stores nothing until then.

const form = document.getElementById('import-form');
const report = document.getElementById('import-report');
let abortController;

const showTemplate = id =>
  report.replaceChildren(document.getElementById(id).content.cloneNode(true));

const checkFile = async () => {
  abortController?.abort();
  abortController = new AbortController();
  const { signal } = abortController;
  const [file] = form.elements.file.files;
  if (!file) {
    report.replaceChildren();
    return;
  }
  if (file.size > Number(form.dataset.maxBytes)) {
    showTemplate('too-large-template');
    return;
  }
  showTemplate('checking-template');
  try {
    const options = {
      method: 'POST',
      body: new FormData(form),
      redirect: 'error',
      signal,
    };
    const response = await fetch(form.dataset.checkUrl, options);
    if (!response.ok) {
      throw new Error(`POST ${response.url} returned ${response.status}`);
    }
    report.innerHTML = await response.text();
  } catch {
    if (!signal.aborted) {
      showTemplate('failed-template');
    }
  }
};

form.addEventListener('change', checkFile);
// Without this, choosing the same file after correcting it would fire no change event.
form.elements.file.addEventListener('click', ({ target }) => {
  target.value = '';
  checkFile();
});
form.addEventListener('submit', ({ submitter }) =>
  submitter.setAttribute('aria-disabled', 'true'),
);
