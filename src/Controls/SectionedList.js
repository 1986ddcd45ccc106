import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../Themes/metrics';
import ScrollContent from './ScrollContent';
import SectionHeader from './SectionHeader';

const getRowKey = row => row.key;
const getRowType = row => row.type;

// FlashList otherwise keeps the old first row in place and hides a new one above it.
const SCROLL_ANCHORING = { disabled: true };

const flattenSections = sections =>
  sections
    .filter(section => section.items.length > 0)
    .flatMap(section => [
      { type: 'header', key: `section:${section.key}`, section },
      ...section.items.map(item => ({
        type: `item:${section.key}`,
        key: item.id,
        item,
      })),
    ]);

/**
 * A virtualised list of `sections`, each `{key, title, detail, items}`; `detail`
 * defaults to the item count. Each item needs an `id`.
 * Rows are recycled, so they must hold no state.
 */
const SectionedList = ({
  sections,
  renderItem,
  header,
  empty,
  hasFloatingButton = false,
  onEndReached,
}) => {
  const rows = useMemo(() => flattenSections(sections), [sections]);
  const clearanceStyle = hasFloatingButton && styles.floatingClearance;

  if (rows.length === 0) {
    return (
      <ScrollContent contentStyle={[styles.content, clearanceStyle]}>
        {header}
        {empty}
      </ScrollContent>
    );
  }

  const renderRow = ({ item: { section, item } }) =>
    section ? (
      <SectionHeader
        title={section.title}
        detail={section.detail ?? section.items.length}
      />
    ) : (
      <View style={styles.item}>{renderItem(item)}</View>
    );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        clearanceStyle,
      ])}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  floatingClearance: { paddingBottom: SIZES.floatingClearance },
  item: { paddingBottom: SPACING.sm + 2 },
});

export default SectionedList;
