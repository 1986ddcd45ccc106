import { clearRecordingPositions } from '../../Core/Database/answerRepository';
import {
  findInterview,
  saveConsent,
} from '../../Core/Database/interviewRepository';
import {
  deleteMediaFile,
  listMediaFiles,
} from '../../Core/Database/mediaRepository';
import {
  markOwnerChanged,
  saveOwnerLocation,
} from '../../Core/Database/ownerRepository';
import { listLinkedPlants } from '../../Core/Database/plantRepository';

const MEDIA_KINDS = {
  audio: ['audio', 'voiceNote'],
  photos: ['photo'],
  location: [],
};

const NO_POSITION = { lat: null, lon: null, accuracyM: null };

export const listInterviewOwners = async (executor, interviewId) => {
  const plants = await listLinkedPlants(executor, interviewId);
  return [
    ...plants.map(({ id }) => ({ type: 'plant', id })),
    { type: 'interview', id: interviewId },
  ];
};

const eraseOwnerMaterial = async (executor, owner, material) => {
  const mediaIds = (await listMediaFiles(executor, owner.id))
    .filter(mediaFile => MEDIA_KINDS[material].includes(mediaFile.kind))
    .map(mediaFile => mediaFile.id);
  for (const mediaId of mediaIds) {
    await deleteMediaFile(executor, mediaId);
  }
  if (material === 'location') {
    await saveOwnerLocation(executor, owner, NO_POSITION);
  }
  await markOwnerChanged(executor, owner);
  return mediaIds;
};

/**
 * Records the withdrawal and erases `material` (audio, photos or location) from
 * the interview and its plant records. Returns the ids of the erased media.
 */
export const withdrawConsent = async (
  executor,
  { interviewId, material, recordedAt },
) => {
  const { consent, isAcknowledged } = await findInterview(
    executor,
    interviewId,
  );
  if (!consent || isAcknowledged) {
    throw new Error(
      `Interview ${interviewId} has no consent that can be withdrawn on the phone`,
    );
  }
  await saveConsent(executor, interviewId, {
    ...consent,
    [material]: false,
    recordedAt,
  });
  if (material === 'audio') {
    await clearRecordingPositions(executor, interviewId);
  }
  const mediaIds = [];
  for (const owner of await listInterviewOwners(executor, interviewId)) {
    mediaIds.push(...(await eraseOwnerMaterial(executor, owner, material)));
  }
  return mediaIds;
};
