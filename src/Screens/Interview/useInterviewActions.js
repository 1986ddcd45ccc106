import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import useControllers from '../../Hooks/useControllers';
import useToast from '../../Hooks/useToast';

/** Returns the actions of the bottom bar. `addPlant` links to the question last passed to `focusQuestion`. */
const useInterviewActions = ({
  interview,
  onOpenPlant,
  onGoToQuestion,
  onFinished,
}) => {
  const { t } = useTranslation();

  const showToast = useToast();
  const { interviewEditor, plants } = useControllers();

  const lastQuestionIdRef = useRef(interview.lastQuestionId);

  const focusQuestion = useCallback(
    questionId => {
      lastQuestionIdRef.current = questionId;
      interviewEditor.focusQuestion(questionId);
    },
    [interviewEditor],
  );

  const addPlant = async () => {
    onOpenPlant(
      await plants.createPlant({
        projectId: interview.projectId,
        interviewId: interview.id,
        questionId: lastQuestionIdRef.current,
      }),
    );
  };

  const finishInterview = async () => {
    Keyboard.dismiss();
    const { status, questionId, plantId } =
      await interviewEditor.finishInterview();
    if (status === 'finished') {
      showToast(t('interview.finished'));
      onFinished();
    } else if (status === 'invalidAnswer') {
      AccessibilityInfo.announceForAccessibility(t('interview.invalidAnswers'));
      onGoToQuestion(questionId);
    } else if (status === 'invalidPlant') {
      onOpenPlant(plantId);
    } else {
      showToast(t('media.storage.saveFailed'), 'danger');
    }
  };

  return { focusQuestion, addPlant, finishInterview };
};

export default useInterviewActions;
