import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import ActionPair from '../../Controls/ActionPair';
import BottomBar from '../../Controls/BottomBar';
import RecordingBar from '../../Controls/Media/RecordingBar';
import Screen from '../../Controls/Screen';
import useControllers from '../../Hooks/useControllers';
import useInterviewNavigation from '../../Hooks/useInterviewNavigation';
import useLabel from '../../Hooks/useLabel';
import useLiveQuery from '../../Hooks/useLiveQuery';
import useOwner from '../../Hooks/useOwner';
import useOwnerMedia from '../../Hooks/useOwnerMedia';
import useRecorder from '../../Hooks/useRecorder';
import AudioFirst from './AudioFirst';
import InterviewBanners from './InterviewBanners';
import QuestionList from './Questions/QuestionList';
import { listQuestionRows } from './Questions/questionRows';
import RecordingsCard from './RecordingsCard';
import RelaunchBanner from './RelaunchBanner';
import BusyRecorderSheet from './Sheets/BusyRecorderSheet';
import InterviewSheet from './Sheets/InterviewSheet';
import TopBar from './TopBar/TopBar';
import useInterviewActions from './useInterviewActions';

const NO_PLANTS = [];

const loadPlantsOldestFirst = async ({ plants }, interviewId) =>
  (await plants.listPlants({ interviewId })).toReversed();

/** The interview that the editor has open. */
const OpenInterview = ({
  interview,
  form,
  initialQuestionId,
  recordFirst,
  isRelaunched,
}) => {
  const { t } = useTranslation();
  const getLabel = useLabel();
  const { location, storage } = useControllers();
  const { showTabs } = useInterviewNavigation();
  const owner = useOwner('interview', interview.id);
  const recorder = useRecorder(owner);
  const media = useOwnerMedia(owner);
  const listRef = useRef(null);
  const [sheet, setSheet] = useState(null);
  const [startQuestionId, setStartQuestionId] = useState(initialQuestionId);
  const [isAudioFirst, setIsAudioFirst] = useState(recordFirst);
  const visibleQuestionIds = useSelector(
    state => state.interviewEditor.visibleQuestionIds,
    shallowEqual,
  );
  const rows = useMemo(
    () => listQuestionRows(form.questions, visibleQuestionIds),
    [form, visibleQuestionIds],
  );
  const { data: plants = NO_PLANTS } = useLiveQuery(
    controllers => loadPlantsOldestFirst(controllers, owner.id),
    [owner],
  );

  const openSheet = name => setSheet({ name });
  const openPlant = plantId => setSheet({ name: 'plant', plantId });

  const goToQuestion = questionId => {
    setIsAudioFirst(false);
    setStartQuestionId(questionId);
    listRef.current?.scrollToQuestion(questionId);
  };
  const { focusQuestion, addPlant, finishInterview } = useInterviewActions({
    interview,
    onOpenPlant: openPlant,
    onGoToQuestion: goToQuestion,
    onFinished: showTabs,
  });

  const openPicker = useCallback(
    question => {
      focusQuestion(question.id);
      setSheet({ name: 'answer', question });
    },
    [focusQuestion],
  );

  const { startRecording } = recorder;
  useEffect(() => {
    // In sequence, since Android shows one permission dialog at a time.
    const startCapture = async () => {
      if (recordFirst) {
        await startRecording();
      }
      location.captureInitialLocation(owner);
    };
    startCapture();
    storage.refreshStorage();
  }, [recordFirst, startRecording, location, storage, owner]);

  const getPrimaryAction = () => {
    if (isAudioFirst) {
      return {
        title: t('interview.audioFirst.showQuestions'),
        onPress: () => setIsAudioFirst(false),
      };
    }
    return {
      title: interview.isAcknowledged
        ? t('common.done')
        : t('interview.finish'),
      onPress: finishInterview,
    };
  };

  return (
    <Screen>
      <TopBar
        owner={owner}
        interview={interview}
        title={getLabel(form.title)}
        recorder={recorder}
        photoCount={media.photos.length}
        onBack={showTabs}
        onOpenSheet={openSheet}
      />
      <InterviewBanners
        owner={owner}
        recorder={recorder}
        isReadOnly={interview.isAcknowledged}
      >
        {isRelaunched && !interview.isAcknowledged && (
          <RelaunchBanner
            owner={owner}
            storedDurationS={media.audioDurationS}
          />
        )}
      </InterviewBanners>
      {isAudioFirst ? (
        <AudioFirst
          owner={owner}
          recorder={recorder}
          plants={plants}
          onOpenPlant={openPlant}
        />
      ) : (
        <QuestionList
          ref={listRef}
          rows={rows}
          plants={plants}
          initialQuestionId={startQuestionId}
          header={
            <RecordingsCard
              fileCount={media.audioFiles.length}
              totalDurationS={media.audioDurationS}
              onPress={() => openSheet('recordings')}
            />
          }
          onOpenPlant={openPlant}
          onFocusQuestion={focusQuestion}
          onOpenPicker={openPicker}
          onOpenSections={() => openSheet('sections')}
        />
      )}
      <RecordingBar exceptInterviewId={interview.id} />
      <BottomBar>
        <ActionPair
          secondary={
            !interview.isAcknowledged && {
              icon: 'leaf',
              title: t('interview.addPlant'),
              onPress: addPlant,
            }
          }
          primary={getPrimaryAction()}
        />
      </BottomBar>
      {sheet && (
        <InterviewSheet
          sheet={sheet}
          owner={owner}
          interview={interview}
          formTitle={getLabel(form.title)}
          rows={rows}
          recorder={recorder}
          media={media}
          onChange={setSheet}
          onGoToQuestion={goToQuestion}
        />
      )}
      {recorder.refusal === 'busy' && <BusyRecorderSheet recorder={recorder} />}
    </Screen>
  );
};

export default OpenInterview;
