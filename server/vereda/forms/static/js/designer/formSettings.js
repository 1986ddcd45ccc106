// The card that holds the title, the informant-code question and the consent text.

import {
  canBeInformantCode,
  getLabel,
  listMissingLanguages,
} from './definition.js';
import {
  collectParts,
  formatMessage,
  setSelectOptions,
  setText,
} from './dom.js';
import { showMissingLanguages } from './questionRow.js';
import { listQuestionEntries } from './questionText.js';
import { pageLanguage } from './settings.js';
import { FORM_SETTINGS_ID } from './store.js';
import { appendTextMapFields, connectOptionalText } from './textMapFields.js';

export const connectFormSettings = store => {
  const parts = collectParts(document.getElementById('form-settings'));
  const initialDefinition = store.getState().definition;

  const renderSettings = ({ definition, selectedId }) => {
    const isOpen = selectedId === FORM_SETTINGS_ID;
    parts.root.classList.toggle('is-open', isOpen);
    parts.toggle.setAttribute('aria-expanded', isOpen);
    parts.body.hidden = !isOpen;
    parts.consentTag.hidden = !getLabel(definition.consentText);
    showMissingLanguages(
      parts.missing,
      listMissingLanguages([definition.title], [definition.consentText]),
    );
    setText(
      document.querySelector('h1'),
      getLabel(definition.title, pageLanguage) || formatMessage('untitledForm'),
    );
    if (isOpen) {
      const entries = listQuestionEntries(
        definition.questions,
        canBeInformantCode,
      );
      setSelectOptions(
        parts.informantQuestion,
        [['', formatMessage('noInformantCode')], ...entries],
        definition.informantQuestionId ?? '',
      );
    }
  };

  appendTextMapFields(parts.titleFields, initialDefinition.title, {
    onChange: title => store.changeDefinition({ title }),
  });
  connectOptionalText(
    parts,
    'consent',
    initialDefinition.consentText,
    consentText => store.changeDefinition({ consentText }),
  );
  parts.informantQuestion.addEventListener('change', ({ target }) =>
    store.changeDefinition({ informantQuestionId: target.value || null }),
  );
  parts.toggle.addEventListener('click', () =>
    store.selectItem(parts.body.hidden ? FORM_SETTINGS_ID : null),
  );
  store.addListener((state, previousState) => {
    renderSettings(state);
    if (
      state.selectedId === FORM_SETTINGS_ID &&
      previousState.selectedId !== FORM_SETTINGS_ID
    ) {
      parts.titleFields.querySelector('textarea').focus();
    }
  });
  renderSettings(store.getState());
};
