import DeleteInterviewSheet from '../../../Controls/DeleteInterviewSheet';
import useAsyncValue from '../../../Hooks/useAsyncValue';
import useInterviewNavigation from '../../../Hooks/useInterviewNavigation';

const loadSummary = ({ interviews }, interviewId) =>
  interviews.getInterviewSummary(interviewId);

/** Loads the summary that the delete confirmation describes. */
const DeleteSheet = ({ interviewId, onClose }) => {
  const { showTabs } = useInterviewNavigation();
  const summary = useAsyncValue(loadSummary, interviewId);

  return summary ? (
    <DeleteInterviewSheet
      interview={summary}
      onClose={onClose}
      onDeleted={showTabs}
    />
  ) : null;
};

export default DeleteSheet;
