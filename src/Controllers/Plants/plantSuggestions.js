import { incrementCollectionNumber } from '../../Core/collectionNumbers';
import {
  findSetting,
  saveSetting,
} from '../../Core/Database/settingRepository';

// Stored as settings, because the records themselves leave the phone.
const buildSettingName = (field, projectId) => `last:${field}:${projectId}`;

/** Correcting an older record does not move the project's last values back. */
export const saveLastNumbers = async (executor, plant) => {
  for (const field of ['permitNumber', 'collectionNumber']) {
    const name = buildSettingName(field, plant.projectId);
    const last = await findSetting(executor, name);
    const value = plant[field].trim();
    const createdAt = Date.parse(plant.createdAt);
    if (value && createdAt >= (last?.createdAt ?? -Infinity)) {
      await saveSetting(executor, name, { value, createdAt });
    }
  }
};

/** Returns the last permit number and the next collection number, or ''. */
export const loadSuggestions = async (executor, projectId) => {
  const findLastValue = async field => {
    const name = buildSettingName(field, projectId);
    return (await findSetting(executor, name))?.value ?? '';
  };
  return {
    permitNumber: await findLastValue('permitNumber'),
    collectionNumber: incrementCollectionNumber(
      await findLastValue('collectionNumber'),
    ),
  };
};
