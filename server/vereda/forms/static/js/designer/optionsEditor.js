import {
  createOption,
  getLabel,
  moveItem,
  parseOptionLines,
} from './definition.js';
import {
  cloneTemplate,
  collectParts,
  formatMessage,
  syncChildren,
} from './dom.js';
import { enableReordering } from './reordering.js';
import { languageNames, languages, limits } from './settings.js';
import { showToast } from './toast.js';

const INITIAL_ROW_COUNT = 12;

const openPasteDialog = (initialText, onSubmit) => {
  const { root, form, text } = collectParts(
    document.getElementById('paste-dialog'),
  );
  text.value = initialText;
  // Assigned, not added, to replace the handler of an earlier opening.
  form.onsubmit = event => {
    if (!onSubmit(text.value)) {
      event.preventDefault();
      text.setCustomValidity(
        formatMessage('optionLimit', { count: limits.optionCount }),
      );
      text.reportValidity();
    }
  };
  text.oninput = () => text.setCustomValidity('');
  text.setCustomValidity('');
  root.showModal();
};

export const createOptionsEditor = (store, questionId) => {
  const parts = cloneTemplate('options');
  const rowsById = new Map();
  let isShowingAll = false;

  const getOptions = () => store.getQuestion(questionId).options;
  const getIndex = id => getOptions().findIndex(option => option.id === id);

  const changeOptions = options => {
    if (options.length > limits.optionCount) {
      showToast(
        formatMessage('optionLimit', { count: limits.optionCount }),
        'danger',
      );
      return false;
    }
    const isChanged = store.changeQuestion(questionId, { options });
    renderRows();
    return isChanged;
  };

  const insertOption = index => {
    const option = createOption();
    isShowingAll ||= index >= INITIAL_ROW_COUNT;
    if (changeOptions(getOptions().toSpliced(index, 0, option))) {
      rowsById.get(option.id).root.querySelector('input').focus();
    }
  };

  const appendPastedOptions = text =>
    changeOptions([
      ...getOptions().filter(option => getLabel(option.label)),
      ...parseOptionLines(text, languages),
    ]);

  const connectInput = (input, optionId, language) => {
    input.addEventListener('input', () => {
      const options = getOptions().map(option =>
        option.id === optionId
          ? { ...option, label: { ...option.label, [language]: input.value } }
          : option,
      );
      store.changeQuestion(questionId, { options });
    });
    input.addEventListener('keydown', event => {
      if (event.key === 'Enter' && !event.isComposing) {
        insertOption(getIndex(optionId) + 1);
      }
    });
    input.addEventListener('paste', event => {
      const text = event.clipboardData.getData('text');
      if (/[\n\t]/.test(text.trim())) {
        event.preventDefault();
        const skippedColumns = '\t'.repeat(languages.indexOf(language));
        openPasteDialog(
          text.replace(/^(?=.)/gm, skippedColumns),
          appendPastedOptions,
        );
      }
    });
  };

  const createRow = ({ id, label }) => {
    const row = cloneTemplate('option');
    for (const language of languages) {
      row[language].value = label[language] ?? '';
      connectInput(row[language], id, language);
    }
    row.remove.addEventListener('click', () => {
      const neighbour =
        row.root.nextElementSibling?.querySelector('input') ?? parts.add;
      if (changeOptions(getOptions().toSpliced(getIndex(id), 1))) {
        neighbour.focus();
      }
    });
    rowsById.set(id, row);
    return row;
  };

  const renderRows = () => {
    const options = getOptions();
    const shownOptions = isShowingAll
      ? options
      : options.slice(0, INITIAL_ROW_COUNT);
    const rows = shownOptions.map(
      option => rowsById.get(option.id) ?? createRow(option),
    );
    rows.forEach((row, index) =>
      languages.forEach(code => {
        const values = { number: index + 1, language: languageNames[code] };
        row[code].setAttribute(
          'aria-label',
          formatMessage('optionName', values),
        );
      }),
    );
    syncChildren(
      parts.list,
      rows.map(row => row.root),
    );
    parts.showAll.hidden = shownOptions.length === options.length;
    parts.showAll.textContent = formatMessage('showAllOptions', {
      count: options.length,
    });
  };

  enableReordering(parts.list, (fromIndex, toIndex) =>
    changeOptions(moveItem(getOptions(), fromIndex, toIndex)),
  );
  parts.add.addEventListener('click', () => insertOption(getOptions().length));
  parts.paste.addEventListener('click', () =>
    openPasteDialog('', appendPastedOptions),
  );
  parts.showAll.addEventListener('click', () => {
    isShowingAll = true;
    renderRows();
    parts.list.children[INITIAL_ROW_COUNT].querySelector('input').focus();
  });
  renderRows();
  return parts.root;
};
