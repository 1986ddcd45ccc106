import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import DeleteInterviewSheet from '../../Controls/DeleteInterviewSheet';
import EmptyState from '../../Controls/EmptyState';
import QueryState from '../../Controls/QueryState';
import Screen from '../../Controls/Screen';
import SectionedList from '../../Controls/SectionedList';
import TabHeader from '../../Controls/TabHeader';
import useControllers from '../../Hooks/useControllers';
import usePagedQuery from '../../Hooks/usePagedQuery';
import PlantRecordSheet from '../PlantRecord/PlantRecordSheet';
import DiscardSheet from './DiscardSheet';
import OutboxItemCard from './OutboxItemCard';
import { groupOutbox } from './outboxGroups';
import RefusedAnswerCard from './RefusedAnswerCard';
import SendAllBar from './SendAllBar';
import SendingStatus from './SendingStatus';

const ToSendScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { interviews } = useControllers();
  const { data, error, reload, loadMore } = usePagedQuery(({ outbox }, limit) =>
    outbox.listOutbox({ limit }),
  );
  const isSending = useSelector(state => state.sync.isSending);
  const [openPlantId, setOpenPlantId] = useState(null);
  const [discardTarget, setDiscardTarget] = useState(null);
  const [interviewToDelete, setInterviewToDelete] = useState(null);

  const openItem = ({ type, id }) =>
    type === 'plant'
      ? setOpenPlantId(id)
      : navigation.navigate('Interview', { interviewId: id });

  const correctAnswer = ({ interviewId, questionId }) =>
    navigation.navigate('Interview', { interviewId, questionId });

  const confirmDiscard = async target => {
    if (target.type === 'interview') {
      setInterviewToDelete(await interviews.getInterviewSummary(target.id));
    } else {
      setDiscardTarget(target);
    }
  };

  const renderItem = item =>
    item.type === 'answer' ? (
      <RefusedAnswerCard
        answer={item}
        onCorrect={correctAnswer}
        onDiscard={confirmDiscard}
      />
    ) : (
      <OutboxItemCard
        item={item}
        onOpen={openItem}
        onDiscard={confirmDiscard}
      />
    );

  const sections = (data ? groupOutbox(data, isSending) : []).map(
    ({ name, ...section }) => ({
      ...section,
      title: t(`toSend.groups.${name}`),
    }),
  );

  return (
    <Screen>
      <TabHeader title={t('tabs.ToSend')} />
      <SectionedList
        sections={sections}
        renderItem={renderItem}
        header={<SendingStatus />}
        empty={
          data ? (
            <EmptyState
              title={t('toSend.emptyTitle')}
              message={t('toSend.emptyMessage')}
            />
          ) : (
            <QueryState error={error} onRetry={reload} />
          )
        }
        onEndReached={loadMore}
      />
      {data?.items.length > 0 && <SendAllBar outbox={data} />}
      {openPlantId && (
        <PlantRecordSheet
          plantId={openPlantId}
          onClose={() => setOpenPlantId(null)}
        />
      )}
      {discardTarget && (
        <DiscardSheet
          target={discardTarget}
          onClose={() => setDiscardTarget(null)}
        />
      )}
      {interviewToDelete && (
        <DeleteInterviewSheet
          interview={interviewToDelete}
          onClose={() => setInterviewToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default ToSendScreen;
