import { cloneTemplate, collectParts } from './dom.js';
import { restoreQuestion } from './questionActions.js';
import { getQuestionLabel } from './questionText.js';

export const connectDeletedQuestions = store => {
  const { root, list } = collectParts(
    document.getElementById('deleted-questions'),
  );

  const createRow = entry => {
    const row = cloneTemplate('deleted-question');
    row.label.textContent = getQuestionLabel(entry.question);
    row.restore.addEventListener('click', () => restoreQuestion(store, entry));
    return row.root;
  };

  const renderRows = ({ definition, deletedQuestions }) => {
    const presentIds = new Set(definition.questions.map(({ id }) => id));
    const entries = deletedQuestions.filter(
      ({ question }) => !presentIds.has(question.id),
    );
    list.replaceChildren(...entries.map(createRow));
    root.hidden = entries.length === 0;
  };

  store.addListener((state, previousState) => {
    if (
      state.definition.questions.length !==
      previousState.definition.questions.length
    ) {
      renderRows(state);
    }
  });
  renderRows(store.getState());
};
