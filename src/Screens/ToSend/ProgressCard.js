import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../Controls/Card';
import ProgressBar from '../../Controls/ProgressBar';
import Text from '../../Controls/Text';
import useFormat from '../../Hooks/useFormat';
import { SPACING } from '../../Themes/metrics';
import SizeLine from './SizeLine';

const ProgressCard = ({ style }) => {
  const { t } = useTranslation();
  const { formatByteProgress } = useFormat();
  const { itemCount, sentItemCount, totalBytes, sentBytes } = useSelector(
    state => state.sync.progress,
  );
  const hasMedia = totalBytes > 0;
  const title = t('toSend.progress', {
    position: Math.min(sentItemCount + 1, itemCount),
    total: itemCount,
  });

  return (
    <Card style={[styles.card, style]}>
      <SizeLine size={hasMedia && formatByteProgress(sentBytes, totalBytes)}>
        <Text variant="title">{title}</Text>
      </SizeLine>
      <ProgressBar
        label={title}
        progress={
          hasMedia
            ? sentBytes / totalBytes
            : sentItemCount / Math.max(itemCount, 1)
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm + 2 },
});

export default ProgressCard;
