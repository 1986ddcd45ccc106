export const MAX_TEXT_LENGTH = 50000;
export const MAX_MEDIA_BYTES = 512 * 1024 * 1024;
export const MAX_JSON_BODY_BYTES = 8 * 1024 * 1024;

/** S3 rejects a multipart upload in which any part but the last is smaller. */
export const PART_BYTES = 5 * 1024 * 1024;
