import { useTranslation } from 'react-i18next';

import useFormat from '../../../Hooks/useFormat';
import useLabel from '../../../Hooks/useLabel';
import { joinDetails } from '../../../Utils/formatters';

const REQUIRED_CONTEXTS = {
  single: 'single',
  bool: 'single',
  multi: 'multi',
  date: 'date',
};

/** Returns the translated label, hint, range and error message of `question`. */
const useQuestionTexts = (question, error) => {
  const { t } = useTranslation();
  const getLabel = useLabel();
  const { formatNumber } = useFormat();

  const formatLimits = ({ minimum, maximum }) => ({
    minimum: Number.isFinite(minimum) ? formatNumber(minimum) : null,
    maximum: Number.isFinite(maximum) ? formatNumber(maximum) : null,
  });

  const getRangeText = () => {
    const limits = formatLimits(question);
    if (limits.minimum && limits.maximum) {
      return t('interview.range.between', limits);
    }
    if (limits.minimum) {
      return t('interview.range.minimum', limits);
    }
    return limits.maximum && t('interview.range.maximum', limits);
  };

  const getErrorText = () =>
    error.code === 'required'
      ? t(`interview.required.${REQUIRED_CONTEXTS[question.type] ?? 'typed'}`)
      : t(`interview.errors.${error.code}`, formatLimits(error));

  return {
    label: getLabel(question.label),
    hint: question.hint ? getLabel(question.hint) : '',
    rangeText: joinDetails(
      question.wholeNumber && t('interview.range.wholeNumber'),
      getRangeText(),
    ),
    errorText: error ? getErrorText() : undefined,
  };
};

export default useQuestionTexts;
