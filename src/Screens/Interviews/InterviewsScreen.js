import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import DeleteInterviewSheet from '../../Controls/DeleteInterviewSheet';
import EmptyState from '../../Controls/EmptyState';
import FloatingButton from '../../Controls/FloatingButton';
import QueryState from '../../Controls/QueryState';
import Screen from '../../Controls/Screen';
import SectionedList from '../../Controls/SectionedList';
import TabHeader from '../../Controls/TabHeader';
import usePagedQuery from '../../Hooks/usePagedQuery';
import InterviewCard from './InterviewCard';

const STATES = ['draft', 'complete', 'sending', 'refused'];

const loadInterviews = async ({ interviews }, limit) => ({
  items: await interviews.listInterviews({ limit }),
  countByState: await interviews.countInterviewsByState(),
});

const InterviewsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data, error, reload, loadMore } = usePagedQuery(loadInterviews);
  const [interviewToDelete, setInterviewToDelete] = useState(null);

  const openInterview = useCallback(
    ({ id }) => navigation.navigate('Interview', { interviewId: id }),
    [navigation],
  );

  const sections = STATES.map(state => ({
    key: state,
    title: t(`interviews.groups.${state}`),
    detail: data?.countByState[state],
    items: data?.items.filter(interview => interview.state === state) ?? [],
  }));

  return (
    <Screen>
      <TabHeader title={t('tabs.Interviews')} />
      <SectionedList
        hasFloatingButton
        sections={sections}
        renderItem={interview => (
          <InterviewCard
            interview={interview}
            onOpen={openInterview}
            onDelete={setInterviewToDelete}
          />
        )}
        empty={
          data ? (
            <EmptyState
              title={t('interviews.emptyTitle')}
              message={t('interviews.emptyMessage')}
            />
          ) : (
            <QueryState error={error} onRetry={reload} />
          )
        }
        onEndReached={loadMore}
      />
      <FloatingButton
        title={t('interviews.new')}
        onPress={() => navigation.navigate('ProjectPicker')}
      />
      {interviewToDelete && (
        <DeleteInterviewSheet
          interview={interviewToDelete}
          onClose={() => setInterviewToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default InterviewsScreen;
