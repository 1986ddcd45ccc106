import { insertMediaFile } from '../../Core/Database/mediaRepository';
import {
  findOwner,
  markOwnerChanged,
} from '../../Core/Database/ownerRepository';
import { getMediaPath } from '../../Core/Media/chunks';
import { formatInstant } from '../../Core/time';

/**
 * Returns why `owner` cannot take new content of `consentName` ('audio',
 * 'photos' or 'location'), or null if it can.
 */
export const findRefusal = async (executor, owner, consentName) => {
  const row = await findOwner(executor, owner);
  if (!row || row.isAcknowledged) {
    return 'readOnly';
  }
  return row.consent && !row.consent[consentName] ? 'noConsent' : null;
};

export const attachMediaFile = async (executor, clock, file) => {
  await insertMediaFile(executor, {
    ...file,
    encryptedPath: getMediaPath(file.id),
    createdAt: formatInstant(clock.getNow()),
  });
  await markOwnerChanged(executor, file.owner);
};
