import { shallowEqual, useSelector } from 'react-redux';

const useAnswerProgress = () =>
  useSelector(
    ({ interviewEditor: editor }) => ({
      answered: editor.answeredCount,
      total: editor.visibleQuestionIds.length,
    }),
    shallowEqual,
  );

export default useAnswerProgress;
