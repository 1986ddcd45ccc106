import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionRow from '../../Controls/ActionRow';
import Card from '../../Controls/Card';
import Icon from '../../Controls/Icon';
import useFormat from '../../Hooks/useFormat';
import { SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';

/** Leads to the stored recordings, if there are any. */
const RecordingsCard = ({ files, onPress }) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();

  if (files.length === 0) {
    return null;
  }
  const totalDurationS = files.reduce(
    (total, file) => total + file.durationS,
    0,
  );

  return (
    <Card style={styles.card}>
      <ActionRow
        icon="play-circle-outline"
        color="primary"
        title={joinDetails(
          t('interview.recordings.count', { count: files.length }),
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
