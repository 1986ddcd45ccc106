import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import TextField from '../../../Controls/TextField';
import useControllers from '../../../Hooks/useControllers';
import { CODE_INPUT_PROPS } from '../../../Utils/inputProps';
import { getNumberKeyboardType } from './keyboardTypes';

/** The answer to a text or a number question. A number stays as typed until it is sent. */
const TypedAnswer = ({
  question,
  texts,
  value,
  isReadOnly,
  onChange,
  onFocus,
}) => {
  const { interviewEditor } = useControllers();
  const isInformantCode = useSelector(
    state => state.interviewEditor.form?.informantQuestionId === question.id,
  );

  const getKeyboardProps = () => {
    if (question.type === 'number') {
      return {
        keyboardType: getNumberKeyboardType(question),
        enterKeyHint: 'done',
      };
    }
    return isInformantCode
      ? CODE_INPUT_PROPS
      : { multiline: true, inputStyle: styles.longText };
  };

  return (
    <TextField
      {...getKeyboardProps()}
      accessibilityLabel={texts.label}
      value={value ?? ''}
      error={texts.errorText}
      hint={texts.rangeText || undefined}
      readOnly={isReadOnly}
      onChangeText={text => onChange(text === '' ? null : text)}
      onFocus={onFocus}
      onBlur={interviewEditor.flushChanges}
    />
  );
};

const styles = StyleSheet.create({
  longText: { minHeight: 72 },
});

export default TypedAnswer;
