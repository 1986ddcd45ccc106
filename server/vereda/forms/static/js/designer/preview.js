// The phone beside the designer. Its answers exist only to try the conditions.

import { getLabel } from './definition.js';
import { collectParts, setText, syncChildren } from './dom.js';
import { createPreviewQuestion } from './previewQuestion.js';
import { pageLanguage, previewTexts } from './settings.js';
import { findVisibleQuestionIds, isAnswered } from './skipLogic.js';
import { FORM_SETTINGS_ID } from './store.js';

export const connectPreview = store => {
  const parts = collectParts(document.getElementById('preview'));
  const answers = new Map();
  const viewsById = new Map();
  let language = pageLanguage;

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

  const renderQuestions = (questions, visibleIds, selectedId) => {
    const elements = [];
    let visibleCount = 0;
    // A heading moves down to the first visible question of its section.
    let pendingSection = null;
    for (const question of questions) {
      const view = getView(question);
      pendingSection = question.section ?? pendingSection;
      const isVisible = visibleIds.has(question.id);
      if (isVisible || question.id === selectedId) {
        setText(view.section, getLabel(pendingSection, language));
        setText(view.number, isVisible ? String(++visibleCount) : '');
        view.hiddenNote.hidden = isVisible;
        elements.push(view.root);
        view.root.classList.toggle('is-selected', question.id === selectedId);
        pendingSection = null;
      }
    }
    syncChildren(parts.questions, elements);
  };

  const renderPreview = () => {
    const { definition, selectedId } = store.getState();
    const visibleIds = findVisibleQuestionIds(definition.questions, answers);
    renderQuestions(definition.questions, visibleIds, selectedId);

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
    parts.questions.hidden = Boolean(consentText);
    parts.footer.hidden = Boolean(consentText);
  };

  const scrollToSelection = () => {
    const element = parts.questions.querySelector('.is-selected');
    if (element) {
      parts.screen.scrollTop = element.offsetTop;
    }
  };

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
    renderPreview();
    if (state.selectedId !== previousState.selectedId) {
      scrollToSelection();
    }
  });
  renderPreview();
};
