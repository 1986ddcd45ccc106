import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import Banner from '../../../Controls/Banner';
import { isAnswered } from '../../../Core/Forms/answerValues';
import useControllers from '../../../Hooks/useControllers';
import useRefusalText from '../../../Hooks/useRefusalText';
import { SPACING } from '../../../Themes/metrics';
import BoolAnswer from './BoolAnswer';
import ChoiceAnswer from './ChoiceAnswer';
import DateAnswer from './DateAnswer';
import QuestionHeading from './QuestionHeading';
import TypedAnswer from './TypedAnswer';
import useQuestionTexts from './useQuestionTexts';

const ANSWER_CONTROLS = {
  text: TypedAnswer,
  number: TypedAnswer,
  single: ChoiceAnswer,
  multi: ChoiceAnswer,
  date: DateAnswer,
  bool: BoolAnswer,
};

/** Selects only its own answer from the store, so that a keystroke renders no other question. */
const Question = ({ question, number, onFocus, onOpenPicker }) => {
  const { interviewEditor } = useControllers();
  const getRefusalText = useRefusalText();
  const { value, error, refusal, isAcknowledged } = useSelector(
    ({ interviewEditor: editor }) => ({
      value: editor.values[question.id],
      error: editor.errors[question.id],
      refusal: editor.refusals[question.id],
      isAcknowledged: editor.interview?.isAcknowledged,
    }),
    shallowEqual,
  );
  const texts = useQuestionTexts(question, error);
  const isReadOnly = Boolean(isAcknowledged && !refusal);
  const AnswerControl = ANSWER_CONTROLS[question.type];

  const changeAnswer = newValue => {
    onFocus(question.id);
    interviewEditor.changeAnswer(question.id, newValue);
  };

  return (
    <>
      <QuestionHeading
        number={number}
        texts={texts}
        isRequired={question.required}
        isClearable={AnswerControl !== TypedAnswer && !isReadOnly}
        onClear={isAnswered(value) ? () => changeAnswer(null) : undefined}
      />
      {refusal && (
        <Banner
          tone="danger"
          message={getRefusalText(refusal)}
          style={styles.refusal}
        />
      )}
      <AnswerControl
        question={question}
        texts={texts}
        value={value}
        isReadOnly={isReadOnly}
        onChange={changeAnswer}
        onFocus={() => onFocus(question.id)}
        onOpenPicker={() => onOpenPicker(question)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  refusal: { marginBottom: SPACING.sm },
});

export default memo(Question);
