import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import useControllers from '../../Hooks/useControllers';
import useLocationStatus from '../../Hooks/useLocationStatus';
import useMediaFailureToast from '../../Hooks/useMediaFailureToast';
import useTheme from '../../Hooks/useTheme';
import useToast from '../../Hooks/useToast';
import { SPACING } from '../../Themes/metrics';
import Text from '../Text';
import MediaRow from './MediaRow';
import PermissionBanner from './PermissionBanner';
import RowAction from './RowAction';

// Five decimals are about one metre. The point stays in every language, as a comma separates the pair.
const formatDegrees = degrees => degrees.toFixed(5).replace('-', '−');

export const LOCATION_ICONS = {
  locating: 'crosshairs',
  located: 'crosshairs-gps',
  unavailable: 'map-marker-off-outline',
  denied: 'map-marker-off-outline',
  declined: 'map-marker-off-outline',
};

export const formatAccuracy = accuracyM =>
  accuracyM === null ? '' : `±${Math.round(accuracyM)}\u00A0m`;

/** The coordinates of `owner`, with a retry. `position` is `{lat, lon, accuracyM}`. */
const LocationRow = ({ owner, position, isDeclined, isReadOnly }) => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { location } = useControllers();
  const showToast = useToast();
  const showMediaFailure = useMediaFailureToast();
  const hasCoordinates = position.lat !== null;
  const status = useLocationStatus(owner, { hasCoordinates, isDeclined });
  const isLocating = status === 'locating';

  const captureLocation = async () => {
    const result = await location.captureLocation(owner);
    showMediaFailure('location', result);
    if (hasCoordinates && ['unavailable', 'denied'].includes(result)) {
      showToast(t('media.location.kept'), 'warning');
    }
  };

  return (
    <View style={styles.container}>
      <MediaRow
        icon={
          status === 'located' ? 'map-marker-outline' : LOCATION_ICONS[status]
        }
        tone={hasCoordinates || isLocating ? 'primary' : 'neutral'}
      >
        <View accessible aria-live="polite" style={styles.texts}>
          {status === 'located' ? (
            <Text>
              {formatDegrees(position.lat)}, {formatDegrees(position.lon)}{' '}
              <Text variant="secondary" color="muted">
                {formatAccuracy(position.accuracyM)}
              </Text>
            </Text>
          ) : (
            <Text>
              {isLocating
                ? t('media.location.locating')
                : t('common.noLocation')}
            </Text>
          )}
          {isDeclined && (
            <Text variant="secondary" color="muted">
              {t('media.declined.location')}
            </Text>
          )}
        </View>
        {isLocating && (
          <ActivityIndicator aria-hidden color={palette.primary} />
        )}
        {!isLocating && !isDeclined && !isReadOnly && (
          <RowAction
            icon="refresh"
            label={
              hasCoordinates
                ? t('media.location.update')
                : t('media.location.retry')
            }
            onPress={captureLocation}
          />
        )}
      </MediaRow>
      {status === 'denied' && !isReadOnly && (
        <PermissionBanner permission="location" icon="cog-outline" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  texts: { flex: 1 },
});

export default LocationRow;
