import { PART_BYTES } from '../../Core/limits';

/** Slices a file of `fileBytes` into upload parts, numbered from 1. */
export const listParts = fileBytes =>
  Array.from({ length: Math.ceil(fileBytes / PART_BYTES) }, (_, index) => ({
    partNumber: index + 1,
    position: index * PART_BYTES,
    length: Math.min(PART_BYTES, fileBytes - index * PART_BYTES),
  }));

export const countUploadedBytes = (fileBytes, partsDone) =>
  listParts(fileBytes)
    .filter(part => partsDone.includes(part.partNumber))
    .reduce((total, part) => total + part.length, 0);
