import { useSelector } from 'react-redux';

import useControllers from '../../../Hooks/useControllers';
import DateSheet from './DateSheet';
import OptionSheet from './OptionSheet';

/** The sheet that answers `question`: a calendar, or a long list of options. */
const AnswerSheet = ({ question, onClose }) => {
  const { interviewEditor } = useControllers();
  const value = useSelector(state => state.interviewEditor.values[question.id]);
  const PickerSheet = question.type === 'date' ? DateSheet : OptionSheet;

  const changeAnswer = newValue =>
    interviewEditor.changeAnswer(question.id, newValue);

  return (
    <PickerSheet
      question={question}
      value={value}
      onChange={changeAnswer}
      onClose={onClose}
    />
  );
};

export default AnswerSheet;
