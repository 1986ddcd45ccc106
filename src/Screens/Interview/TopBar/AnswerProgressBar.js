import { useTranslation } from 'react-i18next';

import ProgressBar from '../../../Controls/ProgressBar';
import useAnswerProgress from './useAnswerProgress';

const AnswerProgressBar = () => {
  const { t } = useTranslation();
  const { answered, total } = useAnswerProgress();

  return (
    <ProgressBar
      isSquare
      progress={total > 0 ? answered / total : 0}
      label={t('interview.progress', { answered, total })}
      color="accent"
      trackColor="headerSoft"
      height={4}
    />
  );
};

export default AnswerProgressBar;
