import { listMediaFiles } from '../../Core/Database/mediaRepository';
import { saveOwnerIsOpen } from '../../Core/Database/ownerRepository';
import { findPlant } from '../../Core/Database/plantRepository';
import { isAnswered } from '../../Core/Forms/answerValues';
import { isPlantValid } from '../../Core/Forms/validation';
import { saveLastNumbers } from './plantSuggestions';

// The location does not count, because it is captured without the user.
const isUntouched = async (executor, plant) =>
  plant.state === 'draft' &&
  !plant.collected &&
  ![
    plant.localName,
    plant.notes,
    plant.useCategoryIds,
    plant.permitNumber,
    plant.collectionNumber,
    await listMediaFiles(executor, plant.id),
  ].some(isAnswered);

/**
 * Closes a record. An untouched one is removed, unless `hasUnsavedMedia`. A
 * finished one is queued again, or becomes a draft if it is invalid or its voice
 * note is still open (`isRecording`).
 */
export const saveClosedPlant = async (
  executor,
  { jobQueue, plantId, isFinishing, hasUnsavedMedia, isRecording },
) => {
  const owner = { type: 'plant', id: plantId };
  const plant = await findPlant(executor, plantId);
  if (!plant) {
    return;
  }
  if (!hasUnsavedMedia && (await isUntouched(executor, plant))) {
    await jobQueue.deleteOwner(executor, owner);
    return;
  }
  await saveOwnerIsOpen(executor, owner, false);
  await saveLastNumbers(executor, plant);
  const isFinished = isFinishing || plant.state !== 'draft';
  const isReadyToSend = isFinished && isPlantValid(plant) && !isRecording;
  if (plant.isAcknowledged || isReadyToSend) {
    await jobQueue.completeOwner(executor, owner);
  } else {
    await jobQueue.revertOwnerToDraft(executor, owner);
  }
};
