import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionRow from '../../../Controls/ActionRow';
import Icon from '../../../Controls/Icon';
import Sheet from '../../../Controls/Sheet';
import { isAnswered } from '../../../Core/Forms/answerValues';
import useLabel from '../../../Hooks/useLabel';
import useSheetChoice from '../../../Hooks/useSheetChoice';
import { splitSectionText } from '../Questions/questionRows';

const listSections = (rows, values) => {
  const sections = [];
  for (const { question, section } of rows) {
    if (section) {
      sections.push({
        text: section,
        firstQuestionId: question.id,
        answered: 0,
        total: 0,
      });
    }
    const current = sections.at(-1);
    if (current) {
      current.total += 1;
      current.answered += Number(isAnswered(values[question.id]));
    }
  }
  return sections;
};

/** Lists the sections with their progress. `onClose` receives the question id to go to, or null. */
const SectionSheet = ({ rows, onClose }) => {
  const { t } = useTranslation();
  const getLabel = useLabel();
  const values = useSelector(state => state.interviewEditor.values);
  const { sheetRef, chooseValue, handleClose } = useSheetChoice(onClose);

  return (
    <Sheet
      ref={sheetRef}
      title={t('interview.sections.title')}
      onClose={handleClose}
    >
      {listSections(rows, values).map(
        ({ text, firstQuestionId, answered, total }) => (
          <ActionRow
            key={firstQuestionId}
            icon={answered === total ? 'check-circle' : 'circle-outline'}
            color={answered === total ? 'primary' : 'text'}
            title={splitSectionText(getLabel(text)).title}
            description={t('interview.progress', { answered, total })}
            right={<Icon name="chevron-right" color="muted" />}
            onPress={() => chooseValue(firstQuestionId)}
          />
        ),
      )}
    </Sheet>
  );
};

export default SectionSheet;
