import { Mutex } from 'async-mutex';

import {
  findOwner,
  listOpenOwnerIds,
  saveOwnerIsOpen,
} from '../../Core/Database/ownerRepository';
import {
  findPlant,
  savePlantFields,
} from '../../Core/Database/plantRepository';
import { findProject } from '../../Core/Database/projectRepository';
import { findPlantErrors, isPlantValid } from '../../Core/Forms/validation';
import {
  clearPlantEditor,
  updatePlantEditor,
  updatePlantFields,
} from '../../Redux/plantEditorSlice';
import { selectHasOpenTrack } from '../../Redux/recordingSlice';
import { saveClosedPlant } from './saveClosedPlant';

/** Opens, edits, finishes and closes the one plant record that is on screen. */
export const createPlantEditor = ({
  store,
  database,
  autosaver,
  jobQueue,
  media,
}) => {
  const mutex = new Mutex();
  // Records that were closed while their save was failing.
  const unsavedPlantsById = new Map();
  let owner = null;

  const getEditorState = () => store.getState().plantEditor;

  const scheduleClose = (plantId, options) =>
    autosaver.schedule(`isOpen:${plantId}`, executor =>
      saveClosedPlant(executor, { jobQueue, plantId, ...options }),
    );

  const closeOpenPlant = async () => {
    if (owner) {
      const hasUnsavedMedia = !(await media.releaseOwner(owner));
      const isRecording = selectHasOpenTrack(store.getState(), owner);
      const { plant } = getEditorState();
      owner = null;
      scheduleClose(plant.id, { hasUnsavedMedia, isRecording });
      if (!(await autosaver.flush())) {
        unsavedPlantsById.set(plant.id, plant);
      }
    }
    store.dispatch(clearPlantEditor());
  };

  const loadEditorState = async plant => {
    const { consent } = await findOwner(database, owner);
    const { useCategories } = await findProject(database, plant.projectId);
    const { informantCode } = plant;
    const errors = findPlantErrors(plant);
    return { plant, consent, informantCode, useCategories, errors };
  };

  /** Suspends its sending. Resolves to false if it has been sent or deleted. */
  const openPlant = id =>
    mutex.runExclusive(async () => {
      if (owner?.id === id) {
        return true;
      }
      await closeOpenPlant();
      autosaver.schedule(`isOpen:${id}`, executor =>
        saveOwnerIsOpen(executor, { type: 'plant', id }, true),
      );
      if (await autosaver.flush()) {
        unsavedPlantsById.clear();
      }
      const storedPlant = await findPlant(database, id);
      if (storedPlant) {
        owner = { type: 'plant', id };
        const plant = unsavedPlantsById.get(id) ?? storedPlant;
        store.dispatch(updatePlantEditor(await loadEditorState(plant)));
      }
      return storedPlant !== null;
    });

  /** Does nothing if another record than `id` has been opened meanwhile. */
  const closePlant = id =>
    mutex.runExclusive(async () => {
      if (id === undefined || id === getEditorState().plant?.id) {
        await closeOpenPlant();
      }
    });

  const showErrors = () => {
    const errors = findPlantErrors(getEditorState().plant);
    store.dispatch(updatePlantEditor({ errors }));
  };

  const changePlant = patch => {
    if (!owner || getEditorState().plant?.isAcknowledged !== false) {
      return;
    }
    store.dispatch(updatePlantFields(patch));
    const { plant, errors } = getEditorState();
    if (errors.permitNumber) {
      showErrors();
    }
    autosaver.schedule(`plant:${plant.id}`, executor =>
      savePlantFields(executor, plant),
    );
  };

  const finishOpenPlant = async () => {
    if (!(await media.releaseOwner(owner)) || !(await autosaver.flush())) {
      return { status: 'saveFailed' };
    }
    showErrors();
    if (!isPlantValid(getEditorState().plant)) {
      return { status: 'invalid' };
    }
    const plantId = owner.id;
    await database.transaction(executor =>
      saveClosedPlant(executor, { jobQueue, plantId, isFinishing: true }),
    );
    // A change that arrived while finishing is validated by the close.
    if (!autosaver.hasPendingWrites()) {
      owner = null;
    }
    return { status: 'finished' };
  };

  const finishPlant = () =>
    mutex.runExclusive(() =>
      owner
        ? finishOpenPlant().catch(() => ({ status: 'saveFailed' }))
        : { status: 'finished' },
    );

  const closeAbandonedPlants = async () => {
    const hasUnsavedMedia = store.getState().storage.hasPendingPhoto;
    for (const plantId of await listOpenOwnerIds(database, 'plant')) {
      scheduleClose(plantId, { hasUnsavedMedia });
    }
    await autosaver.flush();
  };

  const reloadLocation = async () => {
    const storedOwner = owner && (await findOwner(database, owner));
    if (storedOwner && storedOwner.id === getEditorState().plant?.id) {
      const { lat, lon, accuracyM } = storedOwner;
      store.dispatch(updatePlantFields({ lat, lon, accuracyM }));
    }
  };

  // A failed read leaves the previous location on screen until the next change.
  database.addListener(() => reloadLocation().catch(() => {}));

  return {
    openPlant,
    closePlant,
    closeAbandonedPlants,
    changePlant,
    finishPlant,
    flushChanges: autosaver.flush,
  };
};
