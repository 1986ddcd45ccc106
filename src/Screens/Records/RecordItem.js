import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../Controls/Card';
import Fact from '../../Controls/Fact';
import Thumbnail from '../../Controls/Media/Thumbnail';
import Text from '../../Controls/Text';
import useFormat from '../../Hooks/useFormat';
import useIsCompact from '../../Hooks/useIsCompact';
import { SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';
import PlantTag from '../PlantRecord/PlantTag';

const RecordItem = ({ plant, onOpen, onDelete }) => {
  const { t } = useTranslation();
  const { isToday, formatTime, formatDateTime } = useFormat();
  const isCompact = useIsCompact();
  const name = plant.localName.trim();
  const createdText = isToday(plant.createdAt)
    ? formatTime(plant.createdAt)
    : formatDateTime(plant.createdAt);

  return (
    <Card
      onPress={() => onOpen(plant.id)}
      onLongPress={() => onDelete(plant)}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => onDelete(plant)}
      style={styles.card}
    >
      <Thumbnail mediaId={plant.firstPhotoId} size={isCompact ? 48 : 72} />
      <View style={styles.texts}>
        <Text
          variant="plantName"
          color={name ? 'text' : 'muted'}
          numberOfLines={2}
        >
          {name || t('common.unnamedPlant')}
        </Text>
        <Text variant="secondary" color="muted">
          {joinDetails(createdText, plant.informantCode)}
        </Text>
        <View style={styles.facts}>
          {plant.photoCount > 0 && (
            <Fact
              icon="camera-outline"
              label={plant.photoCount}
              accessibilityLabel={t('counts.photos', {
                count: plant.photoCount,
              })}
            />
          )}
          {plant.voiceNoteCount > 0 && (
            <Fact
              icon="microphone-outline"
              accessibilityLabel={t('records.hasVoiceNote')}
            />
          )}
          {plant.hasLocation ? (
            <Fact
              icon="map-marker-outline"
              accessibilityLabel={t('records.hasLocation')}
            />
          ) : (
            <Fact
              icon="map-marker-off-outline"
              label={t('common.noLocation')}
            />
          )}
          <PlantTag plant={plant} />
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm + 2 },
  texts: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    minHeight: 24,
    marginTop: SPACING.xs,
  },
});

export default RecordItem;
