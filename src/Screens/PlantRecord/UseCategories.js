import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Text from '../../Controls/Text';
import useControllers from '../../Hooks/useControllers';
import useLabel from '../../Hooks/useLabel';
import { SPACING } from '../../Themes/metrics';
import { toggleItem } from '../../Utils/arrays';
import Chip from './Chip';
import ChipGroup from './ChipGroup';

const MAXIMUM_UNCOLLAPSED_COUNT = 8;
const COLLAPSED_COUNT = 5;

/** The project's use categories. A long list shows the first few and the selected ones until expanded. */
const UseCategories = ({ selectedIds, isReadOnly }) => {
  const { t } = useTranslation();
  const getLabel = useLabel();
  const { plantEditor } = useControllers();
  const categories = useSelector(state => state.plantEditor.useCategories);
  const [isExpanded, setIsExpanded] = useState(
    categories.length <= MAXIMUM_UNCOLLAPSED_COUNT,
  );

  const isOffered = index =>
    !isReadOnly && (isExpanded || index < COLLAPSED_COUNT);
  const shownCategories = categories.filter(
    ({ id }, index) => isOffered(index) || selectedIds.includes(id),
  );
  const hiddenCount = categories.length - shownCategories.length;

  if (shownCategories.length === 0) {
    return null;
  }
  return (
    <View role="group" accessibilityLabel={t('plant.useCategories')}>
      <Text variant="secondaryStrong" style={styles.label}>
        {t('plant.useCategories')}
      </Text>
      <ChipGroup>
        {shownCategories.map(({ id, label }) => (
          <Chip
            key={id}
            label={getLabel(label)}
            isSelected={selectedIds.includes(id)}
            disabled={isReadOnly}
            onPress={() =>
              plantEditor.changePlant({
                useCategoryIds: toggleItem(selectedIds, id),
              })
            }
          />
        ))}
        {hiddenCount > 0 && !isReadOnly && (
          <Chip
            icon="chevron-down"
            label={t('plant.moreCategories', { total: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
};

const styles = StyleSheet.create({ label: { marginTop: SPACING.sm } });

export default UseCategories;
