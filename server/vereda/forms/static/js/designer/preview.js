// The phone beside the designer. Its answers exist only to try the conditions.

import { getLabel } from './definition.js';
import { collectParts, setText, syncChildren } from './dom.js';
import { createPreviewQuestion } from './previewQuestion.js';
import { pageLanguage, previewTexts } from './settings.js';
import { findVisibleQuestionIds, isAnswered } from './skipLogic.js';
import { FORM_SETTINGS_ID } from './store.js';

// Thousands of live controls would slow every keystroke in a long form.
const PAGE_SIZE = 40;

/** Lists the visible questions, and the selected one even if it is hidden (with no number). */
const listRows = (questions, visibleIds, selectedId) => {
  const rows = [];
  let visibleCount = 0;
  // A heading moves down to the first listed question of its section.
  let section = null;
  for (const question of questions) {
    section = question.section ?? section;
    const isVisible = visibleIds.has(question.id);
    if (isVisible || question.id === selectedId) {
      rows.push({
        question,
        section,
        number: isVisible ? ++visibleCount : null,
      });
      section = null;
    }
  }
  return rows;
};

export const connectPreview = store => {
  const parts = collectParts(document.getElementById('preview'));
  const answers = new Map();
  const viewsById = new Map();
  let language = pageLanguage;
  let pageIndex = 0;

  const getView = question => {
    const { id } = question;
    const view = viewsById.get(id);
    if (view?.question !== question) {
      if (view && view.question.type !== question.type) {
        answers.delete(id);
      }
      const saveAnswer = answer => {
        answers.set(id, answer);
        renderPreview();
      };
      viewsById.set(
        id,
        createPreviewQuestion(question, language, answers.get(id), saveAnswer),
      );
    }
    return viewsById.get(id);
  };

  const renderPage = (rows, selectedId) => {
    const lastPageIndex = Math.max(Math.ceil(rows.length / PAGE_SIZE) - 1, 0);
    pageIndex = Math.min(pageIndex, lastPageIndex);
    const pageRows = rows.slice(pageIndex * PAGE_SIZE).slice(0, PAGE_SIZE);
    const elements = pageRows.map(({ question, section, number }) => {
      const view = getView(question);
      setText(view.section, getLabel(section, language));
      setText(view.number, String(number ?? ''));
      view.hiddenNote.hidden = number !== null;
      view.root.classList.toggle('is-selected', question.id === selectedId);
      return view.root;
    });
    syncChildren(parts.questions, elements);
    parts.previousPage.hidden = pageIndex === 0;
    parts.nextPage.hidden = pageIndex === lastPageIndex;
  };

  const renderPreview = ({ revealsSelection = false } = {}) => {
    const { definition, selectedId } = store.getState();
    const visibleIds = findVisibleQuestionIds(definition.questions, answers);
    const rows = listRows(definition.questions, visibleIds, selectedId);
    const selectedIndex = rows.findIndex(row => row.question.id === selectedId);
    if (revealsSelection && selectedIndex >= 0) {
      pageIndex = Math.floor(selectedIndex / PAGE_SIZE);
    }
    renderPage(rows, selectedId);

    const texts = previewTexts[language];
    const answeredCount = [...visibleIds].filter(id =>
      isAnswered(answers.get(id)),
    ).length;
    setText(parts.title, getLabel(definition.title, language));
    setText(
      parts.count,
      texts.progress
        .replace('{answered}', answeredCount)
        .replace('{total}', visibleIds.size),
    );
    parts.progress.value = answeredCount / Math.max(visibleIds.size, 1);
    setText(parts.addPlant, texts.addPlant);
    setText(parts.finish, texts.finish);

    const consentText =
      selectedId === FORM_SETTINGS_ID
        ? getLabel(definition.consentText, language)
        : '';
    setText(parts.consent, consentText);
    parts.page.hidden = Boolean(consentText);
    parts.footer.hidden = Boolean(consentText);
  };

  const changePage = offset => {
    pageIndex += offset;
    renderPreview();
    parts.screen.scrollTop = 0;
    parts.screen.focus();
  };

  parts.previousPage.addEventListener('click', () => changePage(-1));
  parts.nextPage.addEventListener('click', () => changePage(1));
  parts.languages.addEventListener('change', ({ target }) => {
    language = target.value;
    parts.screen.lang = language;
    viewsById.clear();
    renderPreview();
  });
  parts.clear.addEventListener('click', () => {
    answers.clear();
    viewsById.clear();
    renderPreview();
  });
  store.addListener((state, previousState) => {
    const revealsSelection = state.selectedId !== previousState.selectedId;
    renderPreview({ revealsSelection });
    if (revealsSelection) {
      parts.screen.scrollTop =
        parts.questions.querySelector('.is-selected')?.offsetTop ?? 0;
    }
  });
  renderPreview();
};
