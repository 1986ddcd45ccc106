import { connectDeletedQuestions } from './deletedQuestions.js';
import { collectParts, readJson } from './dom.js';
import { connectFormSettings } from './formSettings.js';
import { connectPreview } from './preview.js';
import { connectQuestionList } from './questionList.js';
import { connectAutosave } from './saveStatus.js';
import { createStore, FORM_SETTINGS_ID } from './store.js';

const designerElement = document.getElementById('designer');
const store = createStore({ ...readJson('designer-state'), selectedId: null });

connectFormSettings(store);
connectQuestionList(store, collectParts(document.getElementById('questions')));
connectDeletedQuestions(store);
connectPreview(store);
connectAutosave(designerElement, store);
document.getElementById('designer-loading').remove();
designerElement.hidden = false;

// The publish review links to a problem with `?question=<id>`, or `?question=` for the settings.
const linkedId = new URLSearchParams(window.location.search).get('question');
if (linkedId === FORM_SETTINGS_ID || store.getQuestion(linkedId)) {
  store.selectItem(linkedId);
}

// Narrow windows show either the questions or the preview.
document
  .getElementById('designer-panes')
  .addEventListener('change', ({ target }) => {
    designerElement.dataset.pane = target.value;
  });
