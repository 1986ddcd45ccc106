import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../Controls/Card';
import Thumbnail from '../../Controls/Media/Thumbnail';
import SectionHeader from '../../Controls/SectionHeader';
import Text from '../../Controls/Text';
import { SPACING } from '../../Themes/metrics';
import PlantTag from '../PlantRecord/PlantTag';

/** Cards for `plants`, under an optional `title`. */
const LinkedPlants = ({ plants, title, onOpen }) => {
  const { t } = useTranslation();

  if (plants.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {title && <SectionHeader title={title} detail={plants.length} />}
      {plants.map(plant => (
        <Card
          key={plant.id}
          onPress={() => onOpen(plant.id)}
          style={styles.card}
        >
          <Thumbnail mediaId={plant.firstPhotoId} size={40} />
          <View style={styles.texts}>
            <Text
              variant="plantName"
              color={plant.localName.trim() ? 'text' : 'muted'}
              numberOfLines={2}
              style={styles.name}
            >
              {plant.localName.trim() || t('common.unnamedPlant')}
            </Text>
            <PlantTag plant={plant} fallbackLabel={t('plant.title')} />
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});

export default LinkedPlants;
