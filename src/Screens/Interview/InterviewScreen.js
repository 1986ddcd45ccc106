import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Header from '../../Controls/Header';
import QueryState from '../../Controls/QueryState';
import Screen from '../../Controls/Screen';
import useControllers from '../../Hooks/useControllers';
import useInterviewNavigation from '../../Hooks/useInterviewNavigation';
import useOpenItem from '../../Hooks/useOpenItem';
import useToast from '../../Hooks/useToast';
import OpenInterview from './OpenInterview';

const InterviewScreen = ({ route }) => {
  const {
    interviewId,
    questionId,
    recordFirst = false,
    isRelaunched = false,
  } = route.params;
  const { t } = useTranslation();
  const { interviewEditor } = useControllers();
  const { showTabs } = useInterviewNavigation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { status, retryOpen } = useOpenItem(
    interviewId,
    interviewEditor.openInterview,
    interviewEditor.closeInterview,
  );
  const interview = useSelector(state => state.interviewEditor.interview);
  const form = useSelector(state => state.interviewEditor.form);
  const isOpen = status === 'opened' && interview?.id === interviewId;

  useEffect(() => {
    if (status === 'missing') {
      showToast(t('interview.missing'));
      showTabs();
    }
  }, [status, showToast, showTabs, t]);

  // A screen of the same interview that was still sliding out closes the editor as it unmounts.
  useEffect(() => {
    if (status === 'opened' && !isOpen && isFocused) {
      retryOpen();
    }
  }, [status, isOpen, isFocused, retryOpen]);

  if (isOpen) {
    return (
      <OpenInterview
        interview={interview}
        form={form}
        initialQuestionId={questionId ?? interview.lastQuestionId}
        recordFirst={recordFirst}
        isRelaunched={isRelaunched}
      />
    );
  }
  return (
    <Screen>
      <Header title={t('interview.title')} onBack={showTabs} />
      <QueryState error={status === 'failed'} onRetry={retryOpen} />
    </Screen>
  );
};

export default InterviewScreen;
