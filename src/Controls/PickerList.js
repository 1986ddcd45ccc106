import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import useAction from '../Hooks/useAction';
import useControllers from '../Hooks/useControllers';
import useFormat from '../Hooks/useFormat';
import { SPACING } from '../Themes/metrics';
import Banner from './Banner';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import Icon from './Icon';
import IconBadge from './IconBadge';
import QueryState from './QueryState';
import SectionedList from './SectionedList';
import SummaryRow from './SummaryRow';

const PickerCard = ({ icon, title, detail, isSelected, onPress }) => (
  <Card
    accessibilityRole="radio"
    accessibilityLabel={`${title}, ${detail}`}
    aria-checked={isSelected}
    tone={isSelected ? 'primary' : undefined}
    onPress={onPress}
    style={isSelected && styles.selectedCard}
  >
    <SummaryRow
      left={<IconBadge icon={icon} />}
      title={title}
      detail={detail}
      right={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
    />
  </Card>
);

/**
 * A single choice among downloaded projects or forms. `query` is their live
 * query, and `describeItem(item)` returns `{title, detail}`.
 */
const PickerList = ({
  query,
  countLabel,
  icon,
  describeItem,
  selectedId,
  onSelect,
  emptyTitle,
  emptyMessage,
}) => {
  const { t } = useTranslation();
  const { forms } = useControllers();
  const { formatDateTime } = useFormat();
  const { isRefreshing, hasRefreshFailed, refreshedAt } = useSelector(
    state => state.forms,
  );
  const [checkForUpdates] = useAction(() => forms.checkForUpdates());

  useEffect(() => {
    checkForUpdates();
  }, [checkForUpdates]);

  const detail = refreshedAt
    ? t('pickers.updated', {
        time: formatDateTime(refreshedAt, { isInSentence: true }),
      })
    : '';

  const emptyState = (
    <EmptyState title={emptyTitle} message={emptyMessage}>
      {hasRefreshFailed && (
        <Banner icon="cloud-off-outline" message={t('pickers.refreshFailed')} />
      )}
      <Button
        variant="soft"
        icon="refresh"
        title={t('settings.refresh')}
        isLoading={isRefreshing}
        onPress={() => forms.refreshForms()}
      />
    </EmptyState>
  );

  return (
    <SectionedList
      sections={[
        { key: 'options', title: countLabel, detail, items: query.data ?? [] },
      ]}
      renderItem={item => (
        <PickerCard
          icon={icon}
          {...describeItem(item)}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
      empty={
        query.data ? (
          emptyState
        ) : (
          <QueryState error={query.error} onRetry={query.reload} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  selectedCard: { padding: SPACING.card - 1, borderWidth: 2 },
});

export default PickerList;
