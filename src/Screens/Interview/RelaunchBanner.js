import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../Controls/Banner';
import useTrack from '../../Hooks/useTrack';
import { formatDuration } from '../../Utils/formatters';

/** After a relaunch, says that nothing is recording and how much audio is stored. */
const RelaunchBanner = ({ owner, storedDurationS }) => {
  const { t } = useTranslation();
  const { status } = useTrack(owner);
  const [isDismissed, setIsDismissed] = useState(false);

  if (status !== 'idle' && !isDismissed) {
    setIsDismissed(true);
  }
  if (isDismissed || storedDurationS === 0) {
    return null;
  }
  return (
    <Banner
      icon="microphone-off"
      message={t('interview.relaunched.message', {
        duration: formatDuration(storedDurationS),
      })}
      actionLabel={t('interview.relaunched.dismiss')}
      onAction={() => setIsDismissed(true)}
    />
  );
};

export default RelaunchBanner;
