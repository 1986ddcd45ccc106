import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../Controls/Button';
import ChoiceRow from '../../../Controls/ChoiceRow';
import SearchField from '../../../Controls/SearchField';
import Sheet from '../../../Controls/Sheet';
import SheetScrollView from '../../../Controls/SheetScrollView';
import Text from '../../../Controls/Text';
import { normalizeForSearch } from '../../../Core/text';
import useLabel from '../../../Hooks/useLabel';
import { SPACING } from '../../../Themes/metrics';
import { listSelectedIds, selectOption } from '../Questions/selection';

const SCROLL_ANCHORING = { disabled: true };

const getOptionId = option => option.id;

/** The searchable options of `question`. A single choice closes the sheet. */
const OptionSheet = ({ question, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const getLabel = useLabel();
  const sheetRef = useRef(null);
  const listRef = useRef(null);
  const [search, setSearch] = useState('');
  const isMultiple = question.type === 'multi';
  const selectedIds = listSelectedIds(value);

  const options = useMemo(
    () =>
      question.options.map(option => {
        const label = getLabel(option.label);
        return { id: option.id, label, searchText: normalizeForSearch(label) };
      }),
    [question, getLabel],
  );
  const matchingOptions = useMemo(() => {
    const searchText = normalizeForSearch(search);
    return options.filter(option => option.searchText.includes(searchText));
  }, [options, search]);

  const changeSearch = text => {
    setSearch(text);
    listRef.current.scrollToTop();
  };
  const chooseOption = optionId => {
    onChange(selectOption(question, value, optionId));
    if (!isMultiple) {
      sheetRef.current.hide();
    }
  };

  return (
    <Sheet
      ref={sheetRef}
      isScrollable={false}
      title={getLabel(question.label)}
      subtitle={
        isMultiple
          ? t('interview.options.selected', { count: selectedIds.length })
          : undefined
      }
      footer={
        isMultiple && (
          <Button
            title={t('common.done')}
            onPress={() => sheetRef.current.hide()}
          />
        )
      }
      onClose={onClose}
    >
      <SearchField
        value={search}
        onChangeText={changeSearch}
        placeholder={t('interview.options.search')}
        style={styles.search}
      />
      <FlashList
        ref={listRef}
        data={matchingOptions}
        keyExtractor={getOptionId}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.list}
        renderItem={({ item: option }) => (
          <ChoiceRow
            label={option.label}
            isMultiple={isMultiple}
            isSelected={selectedIds.includes(option.id)}
            onPress={() => chooseOption(option.id)}
            style={styles.option}
          />
        )}
        ListEmptyComponent={
          <Text color="muted" isCentered style={styles.empty}>
            {t('interview.options.noMatch', { search: search.trim() })}
          </Text>
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: {
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.md,
  },
  list: { paddingHorizontal: SPACING.lg },
  option: { marginBottom: SPACING.sm },
  empty: { paddingVertical: SPACING.xl },
});

export default OptionSheet;
