import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  LOCATION_ICONS,
  formatAccuracy,
} from '../../../Controls/Media/LocationRow';
import useControllers from '../../../Hooks/useControllers';
import useLocationStatus from '../../../Hooks/useLocationStatus';
import useMediaFailureToast from '../../../Hooks/useMediaFailureToast';
import { joinDetails } from '../../../Utils/formatters';
import HeaderChip from './HeaderChip';

/** Without a fix a tap retries; in every other state it opens the details. */
const LocationChip = ({ owner, interview, onOpenDetails }) => {
  const { t } = useTranslation();
  const { location } = useControllers();
  const showMediaFailure = useMediaFailureToast();
  const status = useLocationStatus(owner, {
    hasCoordinates: interview.lat !== null,
    isDeclined: interview.consent?.location === false,
  });
  const canRetry = status === 'unavailable' && !interview.isAcknowledged;
  const labels = {
    located: formatAccuracy(interview.accuracyM),
    locating: t('interview.location.locating'),
  };
  const label = labels[status] ?? t('interview.location.none');

  const retryLocation = async () =>
    showMediaFailure('location', await location.captureLocation(owner));

  return (
    <HeaderChip
      icon={LOCATION_ICONS[status]}
      label={label}
      accessibilityLabel={joinDetails(
        label,
        canRetry ? t('media.location.retry') : t('interview.location.title'),
      )}
      isLoading={status === 'locating'}
      onPress={canRetry ? retryLocation : onOpenDetails}
      style={styles.chip}
    />
  );
};

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});

export default LocationChip;
