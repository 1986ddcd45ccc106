import { useTranslation } from 'react-i18next';

import useControllers from '../../Hooks/useControllers';
import useMediaFailureToast from '../../Hooks/useMediaFailureToast';
import ConfirmSheet from '../ConfirmSheet';

/** Asks before deleting a photo, a recording or a voice note. */
const DeleteMediaSheet = ({ file, onClose }) => {
  const { t } = useTranslation();
  const { media } = useControllers();
  const showMediaFailure = useMediaFailureToast();

  const deleteFile = async () => {
    showMediaFailure('deleting', await media.deleteMedia(file.id));
  };

  return (
    <ConfirmSheet
      icon="trash-can-outline"
      title={t(`media.deleteTitle.${file.kind}`)}
      message={t('media.deleteMessage')}
      actions={[{ label: t('common.delete'), onPress: deleteFile }]}
      onClose={onClose}
    />
  );
};

export default DeleteMediaSheet;
