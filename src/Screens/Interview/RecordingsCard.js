import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionRow from '../../Controls/ActionRow';
import Card from '../../Controls/Card';
import Icon from '../../Controls/Icon';
import useFormat from '../../Hooks/useFormat';
import { SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';

/** Leads to the stored recordings, if there are any. */
const RecordingsCard = ({ fileCount, totalDurationS, onPress }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();

  if (fileCount === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <ActionRow
        icon="play-circle-outline"
        color="primary"
        title={joinDetails(
          t('interview.recordings.count', { count: fileCount }),
          formatDuration(totalDurationS),
        )}
        right={<Icon name="chevron-right" color="muted" />}
        onPress={onPress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, paddingVertical: 0 },
});

export default RecordingsCard;
