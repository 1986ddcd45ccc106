import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../Controls/ConfirmSheet';
import useControllers from '../../Hooks/useControllers';

const DeletePlantSheet = ({ plant, onClose, onDeleted }) => {
  const { t } = useTranslation();
  const { plants } = useControllers();
  const name = plant.localName.trim() || t('common.unnamedPlant');

  const deletePlant = async () => {
    await plants.deletePlant(plant.id);
    onDeleted?.();
  };

  return (
    <ConfirmSheet
      icon="trash-can-outline"
      title={t('plant.delete.title')}
      message={
        plant.isAcknowledged
          ? t('plant.delete.partlySent', { name })
          : t('plant.delete.notSent', { name })
      }
      cancelLabel={t('plant.delete.cancel')}
      actions={[
        {
          label: t('common.delete'),
          onPress: deletePlant,
        },
      ]}
      onClose={onClose}
    />
  );
};

export default DeletePlantSheet;
