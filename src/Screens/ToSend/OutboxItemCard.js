import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../Controls/Card';
import IconBadge from '../../Controls/IconBadge';
import SummaryRow from '../../Controls/SummaryRow';
import Touchable from '../../Controls/Touchable';
import useFormat from '../../Hooks/useFormat';
import useInterviewTitle from '../../Hooks/useInterviewTitle';
import useTheme from '../../Hooks/useTheme';
import { SIZES, SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';
import ItemActions from './ItemActions';
import MediaFileRow from './MediaFileRow';
import { hasOwnRefusal } from './outboxGroups';
import WaitingReason from './WaitingReason';

const ICONS = { interview: 'forum-outline', plant: 'leaf' };
const TONES_BY_STATE = {
  draft: 'warning',
  complete: 'info',
  sending: 'info',
  refused: 'danger',
};

const describeItem = (item, size, t) => {
  if (item.type === 'plant') {
    return item.isAcknowledged
      ? t('toSend.status.recordReceived')
      : joinDetails(t('toSend.plantRecord'), item.informantCode, size);
  }
  if (item.isAcknowledged) {
    return item.job || item.state === 'refused'
      ? t('toSend.status.interviewReceived')
      : t('toSend.status.answersReceived');
  }
  return joinDetails(t('counts.answers', { count: item.answerCount }), size);
};

const OutboxItemCard = ({ item, onOpen, onDiscard }) => {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatBytes } = useFormat();
  const getInterviewTitle = useInterviewTitle();
  const isActive = useSelector(({ sync }) =>
    [item, ...item.media].some(({ id }) => id === sync.activeItem?.id),
  );

  const title =
    item.type === 'plant'
      ? item.localName.trim() || t('common.unnamedPlant')
      : getInterviewTitle(item);
  const photos = item.media.filter(mediaFile => mediaFile.kind === 'photo');

  const badge = (
    <IconBadge icon={ICONS[item.type]} tone={TONES_BY_STATE[item.state]}>
      {isActive ? (
        <ActivityIndicator
          color={palette.info}
          accessibilityLabel={t('toSend.sendingItem', { title })}
        />
      ) : undefined}
    </IconBadge>
  );

  return (
    <Card tone={hasOwnRefusal(item) ? 'danger' : undefined} style={styles.card}>
      <Touchable onPress={() => onOpen(item)} style={styles.summary}>
        <SummaryRow
          left={badge}
          title={title}
          detail={describeItem(item, formatBytes(item.bytes), t)}
        />
      </Touchable>
      {item.media.map(mediaFile => (
        <MediaFileRow
          key={mediaFile.id}
          mediaFile={mediaFile}
          photoNumber={photos.indexOf(mediaFile) + 1}
          onDiscard={onDiscard}
        />
      ))}
      {!isActive && <WaitingReason item={item} />}
      <ItemActions
        item={item}
        onOpen={() => onOpen(item)}
        onDiscard={() =>
          onDiscard({ type: item.type, id: item.id, name: title })
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2, paddingVertical: SPACING.md },
  summary: { minHeight: SIZES.target, justifyContent: 'center' },
});

export default OutboxItemCard;
