import FieldError from '../../../Controls/FieldError';
import YesNoChoice from '../../../Controls/YesNoChoice';

const BoolAnswer = ({ texts, value, isReadOnly, onChange }) => (
  <>
    <YesNoChoice
      label={texts.label}
      value={value}
      disabled={isReadOnly}
      onChange={onChange}
    />
    <FieldError message={texts.errorText} />
  </>
);

export default BoolAnswer;
