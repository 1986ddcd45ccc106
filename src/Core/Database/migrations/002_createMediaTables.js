export default [
  `CREATE TABLE media_files (
    id TEXT PRIMARY KEY,
    ownerType TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL,
    mime TEXT NOT NULL,
    state TEXT NOT NULL,
    encryptedPath TEXT NOT NULL,
    bytes INTEGER NOT NULL DEFAULT 0,
    durationS INTEGER,
    createdAt TEXT NOT NULL,
    uploadId TEXT,
    uploadedBytes INTEGER NOT NULL DEFAULT 0,
    partsDone TEXT NOT NULL DEFAULT '[]',
    refusalCode TEXT,
    refusalReason TEXT
  )`,
  'CREATE INDEX media_files_by_owner ON media_files (ownerId, kind)',
  "CREATE INDEX media_files_recording ON media_files (id) WHERE state = 'recording'",
  'CREATE INDEX media_files_unsent_bytes ON media_files (bytes, uploadedBytes) WHERE refusalCode IS NULL',

  // frameCount and amplitudes are set for audio only.
  `CREATE TABLE media_chunks (
    mediaId TEXT NOT NULL REFERENCES media_files (id) ON DELETE CASCADE,
    chunkIndex INTEGER NOT NULL,
    validBytes INTEGER NOT NULL,
    frameCount INTEGER NOT NULL DEFAULT 0,
    amplitudes TEXT NOT NULL DEFAULT '[]',
    PRIMARY KEY (mediaId, chunkIndex)
  )`,
];
