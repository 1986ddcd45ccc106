import { createQuestion } from './definition.js';
import { syncChildren } from './dom.js';
import { insertQuestion, moveQuestion } from './questionActions.js';
import { createQuestionEditor } from './questionEditor.js';
import { createQuestionRow } from './questionRow.js';
import { enableReordering } from './reordering.js';

const MIN_SEARCHABLE_QUESTION_COUNT = 15;

const normalizeForSearch = text =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

const matchesSearch = (question, index, searchText) =>
  searchText === String(index + 1) ||
  [question.label, question.section ?? {}]
    .flatMap(Object.values)
    .some(text => normalizeForSearch(text).includes(searchText));

export const connectQuestionList = (
  store,
  { list, search, searchInput, noMatch, noQuestions, addQuestion },
) => {
  // The row or editor of each question, kept between renders so that typing is undisturbed.
  let viewsById = new Map();

  const getView = (id, isOpen) => {
    const view = viewsById.get(id);
    if (view?.isOpen === isOpen) {
      return view;
    }
    return {
      isOpen,
      ...(isOpen ? createQuestionEditor : createQuestionRow)(store, id),
    };
  };

  const renderList = () => {
    const {
      definition: { questions },
      selectedId,
    } = store.getState();
    const searchText = normalizeForSearch(searchInput.value.trim());
    viewsById = new Map(
      questions.map(({ id }) => [id, getView(id, id === selectedId)]),
    );
    questions.forEach((question, index) => {
      const { root, update, isOpen } = viewsById.get(question.id);
      update(question, index);
      root.hidden =
        Boolean(searchText) &&
        !isOpen &&
        !matchesSearch(question, index, searchText);
    });
    const elements = [...viewsById.values()].map(view => view.root);
    syncChildren(list, elements);
    search.hidden =
      !searchText && questions.length < MIN_SEARCHABLE_QUESTION_COUNT;
    noMatch.hidden = !searchText || elements.some(element => !element.hidden);
    noQuestions.hidden = questions.length > 0;
  };

  const focusQuestion = id => {
    const { root, focusTarget } = viewsById.get(id);
    focusTarget.focus({ preventScroll: true });
    root.scrollIntoView({ block: 'nearest' });
  };

  const moveFocus = ({ definition, selectedId }, previousState) => {
    const previousQuestions = previousState.definition.questions;
    const previousIndex = previousQuestions.findIndex(
      ({ id }) => id === previousState.selectedId,
    );
    if (viewsById.has(selectedId)) {
      focusQuestion(selectedId);
    } else if (selectedId === null && previousIndex >= 0) {
      // The card was closed or deleted: the focus stays at its position.
      const question = definition.questions[previousIndex];
      (question ? viewsById.get(question.id).focusTarget : addQuestion).focus();
    }
  };

  store.addListener((state, previousState) => {
    renderList();
    if (state.selectedId !== previousState.selectedId) {
      moveFocus(state, previousState);
    }
  });
  searchInput.addEventListener('input', renderList);
  addQuestion.addEventListener('click', () =>
    insertQuestion(
      store,
      createQuestion(),
      store.getState().definition.questions.length,
    ),
  );
  enableReordering(list, (fromIndex, toIndex) =>
    moveQuestion(store, fromIndex, toIndex),
  );
  renderList();
};
