import { useTranslation } from 'react-i18next';

import useControllers from '../Hooks/useControllers';
import useInterviewTitle from '../Hooks/useInterviewTitle';
import ConfirmSheet from './ConfirmSheet';

/** `interview` is a summary from the interviews controller. */
const DeleteInterviewSheet = ({ interview, onClose, onDeleted }) => {
  const { t } = useTranslation();
  const { interviews } = useControllers();
  const getInterviewTitle = useInterviewTitle();
  const title = getInterviewTitle(interview);
  const count = interview.plantCount;

  const createAction = (label, keepPlants) => ({
    label,
    onPress: async () => {
      await interviews.deleteInterview(interview.id, { keepPlants });
      onDeleted?.();
    },
  });

  const consequence = interview.isAcknowledged
    ? t('interviews.delete.partlySent', { title })
    : t('interviews.delete.notSent', { title });
  const hasPlants = count > 0;

  return (
    <ConfirmSheet
      icon="trash-can-outline"
      title={t('interviews.delete.title')}
      message={
        hasPlants
          ? `${consequence} ${t('interviews.delete.linkedPlants', { count })}`
          : consequence
      }
      cancelLabel={t('interviews.delete.cancel')}
      actions={
        hasPlants
          ? [
              createAction(t('interviews.delete.keepPlants', { count }), true),
              createAction(t('interviews.delete.withPlants', { count }), false),
            ]
          : [createAction(t('interviews.delete.confirm'), false)]
      }
      onClose={onClose}
    />
  );
};

export default DeleteInterviewSheet;
