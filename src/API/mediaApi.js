import * as yup from 'yup';

import { createConfirmationSchema } from './responses';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Progress counts bytes handed to the socket, whose buffer drains unobserved.
const PART_STALL_TIMEOUT_MS = 3 * 60 * 1000;

// The server decrypts and stores the whole file before it answers.
const COMPLETION_STALL_TIMEOUT_MS = 15 * 60 * 1000;

const uploadSchema = yup
  .object({ uploadId: yup.string().required() })
  .required();

const uploadStatusSchema = yup
  .object({ partsDone: yup.array(yup.number().required()).required() })
  .required();

const createPartSchema = partNumber =>
  yup
    .object({ partNumber: yup.number().required().oneOf([partNumber]) })
    .required();

const buildUploadPath = uploadId =>
  `/media/uploads/${encodeURIComponent(uploadId)}`;

/**
 * @param {Schemas['UploadRequest']} upload
 * @returns {Promise<Schemas['Upload']>}
 */
export const createUpload = (client, upload) =>
  client.request({
    method: 'POST',
    url: '/media/uploads',
    data: upload,
    schema: uploadSchema,
  });

/** @returns {Promise<Schemas['UploadStatus']>} */
export const fetchUploadStatus = (client, uploadId) =>
  client.request({
    url: buildUploadPath(uploadId),
    schema: uploadStatusSchema,
  });

/** `body` comes from the files service, in the form that the platform can send. */
export const putPart = (client, { uploadId, partNumber, body, onProgress }) =>
  client.request({
    method: 'PUT',
    url: `${buildUploadPath(uploadId)}/parts/${partNumber}`,
    data: body,
    headers: { 'Content-Type': 'application/octet-stream' },
    transformRequest: data => data,
    stallTimeoutMs: PART_STALL_TIMEOUT_MS,
    onUploadProgress: event => onProgress(event.loaded),
    schema: createPartSchema(partNumber),
  });

/** @returns {Promise<Schemas['Confirmation']>} */
export const completeUpload = (client, uploadId, mediaId) =>
  client.request({
    method: 'POST',
    url: `${buildUploadPath(uploadId)}/complete`,
    stallTimeoutMs: COMPLETION_STALL_TIMEOUT_MS,
    schema: createConfirmationSchema(mediaId),
  });
