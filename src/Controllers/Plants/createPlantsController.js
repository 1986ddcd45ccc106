import { NO_LIMIT } from '../../Core/Database/paging';
import {
  countPlants,
  insertPlant,
  listLinkedPlantSummaries,
  listLocalNames,
  searchPlantSummaries,
} from '../../Core/Database/plantRepository';
import { formatInstant } from '../../Core/time';
import { loadSuggestions } from './plantSuggestions';

const MAX_NAME_SUGGESTION_COUNT = 8;

export const createPlantsController = ({
  services: { clock, crypto },
  database,
  jobQueue,
  media,
  recording,
}) => {
  /** The record starts open, so that it is removed if it is never touched. */
  const createPlant = async ({
    projectId,
    interviewId = null,
    questionId = null,
  }) => {
    const plant = {
      id: crypto.createUuid(),
      projectId,
      interviewId,
      questionId,
      createdAt: formatInstant(clock.getNow()),
      recordingPosition: interviewId && recording.getPosition(interviewId),
    };
    await database.transaction(executor => insertPlant(executor, plant));
    return plant.id;
  };

  const listPlants = ({ search = '', interviewId, limit = NO_LIMIT } = {}) =>
    interviewId
      ? listLinkedPlantSummaries(database, interviewId)
      : searchPlantSummaries(database, search, limit);

  const deletePlant = async plantId => {
    const owner = { type: 'plant', id: plantId };
    await media.releaseOwner(owner);
    const mediaIds = await database.transaction(executor =>
      jobQueue.deleteOwner(executor, owner),
    );
    await media.removeFiles(mediaIds);
  };

  return {
    createPlant,
    listPlants,
    deletePlant,
    countPlants: ({ search = '' } = {}) =>
      countPlants(database, search, formatInstant(clock.getNow()).slice(0, 10)),
    suggestNames: text =>
      listLocalNames(database, text, MAX_NAME_SUGGESTION_COUNT),
    getSuggestions: projectId => loadSuggestions(database, projectId),
  };
};
