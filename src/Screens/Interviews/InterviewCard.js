import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '../../Controls/Card';
import Fact from '../../Controls/Fact';
import IconBadge from '../../Controls/IconBadge';
import SummaryRow from '../../Controls/SummaryRow';
import Tag from '../../Controls/Tag';
import useFormat from '../../Hooks/useFormat';
import useInterviewTitle from '../../Hooks/useInterviewTitle';
import { selectTrack } from '../../Redux/recordingSlice';
import { SPACING } from '../../Themes/metrics';
import { joinDetails } from '../../Utils/formatters';
import { listFacts, listTags } from './interviewDetails';
import ProgressRing from './ProgressRing';

const STATE_BADGES = {
  complete: { icon: 'check', tone: 'primary' },
  sending: { icon: 'tray-arrow-up', tone: 'info' },
  refused: { icon: 'alert-outline', tone: 'danger' },
};

const InterviewCard = ({ interview, onOpen, onDelete }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const getInterviewTitle = useInterviewTitle();
  const recordingStatus = useSelector(
    state => selectTrack(state, { type: 'interview', id: interview.id }).status,
  );

  const { answeredCount, questionCount } = interview;
  const title = getInterviewTitle(interview);
  const detail = joinDetails(
    interview.projectName,
    formatDateTime(interview.startedAt),
  );
  const facts = listFacts(interview, recordingStatus, t);
  const tags = listTags(interview, recordingStatus, t);
  const description = [
    title,
    detail,
    t('interviews.answered', { answeredCount, questionCount }),
    ...facts.map(fact => fact.accessibilityLabel),
    ...tags.map(tag => tag.label),
  ].join(', ');

  const badge =
    interview.state === 'draft' ? (
      <ProgressRing
        answeredCount={answeredCount}
        questionCount={questionCount}
      />
    ) : (
      <IconBadge {...STATE_BADGES[interview.state]} />
    );

  return (
    <Card
      accessibilityLabel={description}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => onDelete(interview)}
      onPress={() => onOpen(interview)}
      onLongPress={() => onDelete(interview)}
    >
      <SummaryRow left={badge} title={title} detail={detail}>
        {facts.length + tags.length > 0 && (
          <View style={styles.facts}>
            {facts.map(fact => (
              <Fact key={fact.icon} {...fact} />
            ))}
            {tags.map(tag => (
              <Tag key={tag.label} {...tag} />
            ))}
          </View>
        )}
      </SummaryRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});

export default memo(InterviewCard);
