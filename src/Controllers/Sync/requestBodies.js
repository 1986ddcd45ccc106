import { toApiValue } from '../../Core/Forms/answerValues';
import { MAX_JSON_BODY_BYTES } from '../../Core/limits';

// A UTF-16 code unit takes at most 3 bytes in UTF-8; the rest is margin.
const MAX_BATCH_LENGTH = MAX_JSON_BODY_BYTES / 4;

const buildSharedFields = (item, mediaFiles) => ({
  id: item.id,
  projectId: item.projectId,
  revision: item.revision,
  lat: item.lat,
  lon: item.lon,
  accuracyM: item.accuracyM,
  expectedMedia: mediaFiles.map(({ id, kind, bytes }) => ({ id, kind, bytes })),
});

export const buildInterviewBody = (interview, mediaFiles) => ({
  ...buildSharedFields(interview, mediaFiles),
  formId: interview.formId,
  formVersion: interview.formVersion,
  startedAt: interview.startedAt,
  updatedAt: interview.updatedAt,
  consent: interview.consent,
});

export const buildPlantBody = (plant, mediaFiles) => ({
  ...buildSharedFields(plant, mediaFiles),
  interviewId: plant.interviewId,
  questionId: plant.questionId,
  localName: plant.localName,
  notes: plant.notes,
  useCategoryIds: plant.useCategoryIds,
  collected: plant.collected,
  permitNumber: plant.permitNumber,
  collectionNumber: plant.collected ? plant.collectionNumber : '',
  createdAt: plant.createdAt,
  recordingId: plant.recordingId,
  recordingOffsetS: plant.recordingOffsetS,
});

export const buildUploadBody = (mediaFile, fileKeyBase64) => ({
  id: mediaFile.id,
  ownerType: mediaFile.ownerType,
  ownerId: mediaFile.ownerId,
  kind: mediaFile.kind,
  mime: mediaFile.mime,
  bytes: mediaFile.bytes,
  durationS: mediaFile.durationS,
  createdAt: mediaFile.createdAt,
  fileKey: fileKeyBase64,
});

/** Converts answers for the API, in batches that fit its body limit. */
export const buildAnswerBatches = (answers, questions) => {
  const questionsById = new Map(
    questions.map(question => [question.id, question]),
  );
  const batches = [];
  let batchLength = Infinity;
  for (const answer of answers) {
    const body = {
      id: answer.id,
      questionId: answer.questionId,
      value: toApiValue(questionsById.get(answer.questionId), answer.value),
      updatedAt: answer.updatedAt,
      revision: answer.revision,
      recordingId: answer.recordingId,
      recordingOffsetS: answer.recordingOffsetS,
    };
    const bodyLength = JSON.stringify(body).length;
    if (batchLength + bodyLength > MAX_BATCH_LENGTH) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(body);
    batchLength += bodyLength;
  }
  return batches;
};
