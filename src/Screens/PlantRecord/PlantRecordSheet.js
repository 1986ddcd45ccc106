import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionPair from '../../Controls/ActionPair';
import QueryState from '../../Controls/QueryState';
import Sheet from '../../Controls/Sheet';
import useAction from '../../Hooks/useAction';
import useControllers from '../../Hooks/useControllers';
import useOpenItem from '../../Hooks/useOpenItem';
import useToast from '../../Hooks/useToast';
import { joinDetails } from '../../Utils/formatters';
import DeletePlantSheet from './DeletePlantSheet';
import PlantForm from './PlantForm';
import RecordingTag from './RecordingTag';

/** Edits the plant record `plantId`, then each one that "Add another" creates. */
const PlantRecordSheet = ({ plantId: firstPlantId, onClose }) => {
  const { t } = useTranslation();
  const { location, plantEditor, plants } = useControllers();
  const showToast = useToast();
  const sheetRef = useRef(null);
  const formRef = useRef(null);
  const [plantId, setPlantId] = useState(firstPlantId);
  const [plantToDelete, setPlantToDelete] = useState(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const { status, retryOpen } = useOpenItem(
    plantId,
    plantEditor.openPlant,
    plantEditor.closePlant,
  );
  const editor = useSelector(state => state.plantEditor);
  const plant = editor.plant?.id === plantId ? editor.plant : null;
  const isGone = status === 'missing' || isDeleted;

  useEffect(() => {
    if (status === 'opened') {
      location.captureInitialLocation({ type: 'plant', id: plantId });
    }
  }, [status, location, plantId]);

  // iOS cannot dismiss this sheet while the confirmation is presented over it.
  useEffect(() => {
    if (isGone && !plantToDelete) {
      sheetRef.current.hide();
    }
  }, [isGone, plantToDelete]);

  const [finishPlant] = useAction(async onFinished => {
    const result = await plantEditor.finishPlant();
    if (result.status === 'finished') {
      await onFinished();
    } else if (result.status === 'invalid') {
      formRef.current.revealPermitNumber();
    } else {
      showToast(t('media.storage.saveFailed'), 'danger');
    }
  });

  const openNextPlant = async () => {
    const { projectId, interviewId, questionId } = plant;
    setPlantId(
      await plants.createPlant({ projectId, interviewId, questionId }),
    );
  };

  const getLinkText = () =>
    editor.informantCode
      ? t('plant.linkedTo', { code: editor.informantCode })
      : t('plant.linkedToInterview');

  return (
    <Sheet
      ref={sheetRef}
      isScrollable={false}
      title={t('plant.title')}
      subtitle={joinDetails(
        plant?.interviewId && getLinkText(),
        t(`interview.saveStatus.${editor.saveStatus}`),
      )}
      headerRight={<RecordingTag />}
      footer={
        <ActionPair
          secondary={
            !plant?.isAcknowledged && {
              icon: 'plus',
              title: t('plant.addAnother'),
              onPress: () => plant && finishPlant(openNextPlant),
            }
          }
          primary={{
            title: t('common.done'),
            onPress: () => plant && finishPlant(sheetRef.current.hide),
          }}
        />
      }
      onClose={onClose}
    >
      {plant && (
        <PlantForm
          key={plant.id}
          ref={formRef}
          plant={plant}
          shouldFocusName={plant.id !== firstPlantId}
          onDelete={() => setPlantToDelete(plant)}
        />
      )}
      {!plant && !isGone && (
        <QueryState error={status === 'failed'} onRetry={retryOpen} />
      )}
      {plantToDelete && (
        <DeletePlantSheet
          plant={plantToDelete}
          onDeleted={() => setIsDeleted(true)}
          onClose={() => setPlantToDelete(null)}
        />
      )}
    </Sheet>
  );
};

export default PlantRecordSheet;
