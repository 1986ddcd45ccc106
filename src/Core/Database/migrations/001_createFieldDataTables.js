export default [
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  )`,

  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    role TEXT NOT NULL,
    formsVersion INTEGER NOT NULL,
    useCategories TEXT NOT NULL,
    isAvailable INTEGER NOT NULL
  )`,

  `CREATE TABLE forms (
    id TEXT NOT NULL,
    version INTEGER NOT NULL,
    projectId TEXT NOT NULL REFERENCES projects (id),
    position INTEGER NOT NULL,
    isCurrent INTEGER NOT NULL,
    title TEXT NOT NULL,
    consentText TEXT NOT NULL,
    informantQuestionId TEXT,
    questionCount INTEGER NOT NULL,
    questions TEXT NOT NULL,
    PRIMARY KEY (id, version)
  )`,

  `CREATE TABLE interviews (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id),
    formId TEXT NOT NULL,
    formVersion INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'draft',
    revision INTEGER NOT NULL DEFAULT 1,
    isOpen INTEGER NOT NULL DEFAULT 0,
    startedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    lat REAL,
    lon REAL,
    accuracyM REAL,
    consent TEXT NOT NULL,
    lastQuestionId TEXT,
    informantCode TEXT,
    answeredCount INTEGER NOT NULL DEFAULT 0,
    questionCount INTEGER NOT NULL,
    serverId TEXT,
    refusalCode TEXT,
    refusalReason TEXT,
    FOREIGN KEY (formId, formVersion) REFERENCES forms (id, version)
  )`,
  'CREATE INDEX interviews_by_state ON interviews (state)',
  'CREATE INDEX interviews_by_form ON interviews (formId, formVersion)',
  'CREATE INDEX interviews_open ON interviews (id) WHERE isOpen',
  'CREATE INDEX interviews_acknowledged ON interviews (serverId) WHERE serverId IS NOT NULL',

  `CREATE TABLE answers (
    id TEXT PRIMARY KEY,
    interviewId TEXT NOT NULL REFERENCES interviews (id) ON DELETE CASCADE,
    questionId TEXT NOT NULL,
    value TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    updatedAt TEXT NOT NULL,
    recordingId TEXT,
    recordingOffsetS REAL,
    syncState TEXT NOT NULL DEFAULT 'pending',
    refusalCode TEXT,
    refusalReason TEXT,
    UNIQUE (interviewId, questionId)
  )`,
  "CREATE INDEX answers_refused ON answers (interviewId) WHERE syncState = 'refused'",

  `CREATE TABLE plants (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects (id),
    interviewId TEXT REFERENCES interviews (id),
    questionId TEXT,
    state TEXT NOT NULL DEFAULT 'draft',
    revision INTEGER NOT NULL DEFAULT 1,
    isOpen INTEGER NOT NULL DEFAULT 0,
    createdAt TEXT NOT NULL,
    localName TEXT NOT NULL DEFAULT '',
    notes TEXT NOT NULL DEFAULT '',
    searchName TEXT NOT NULL DEFAULT '',
    searchNotes TEXT NOT NULL DEFAULT '',
    useCategoryIds TEXT NOT NULL DEFAULT '[]',
    collected INTEGER NOT NULL DEFAULT 0,
    permitNumber TEXT NOT NULL DEFAULT '',
    collectionNumber TEXT NOT NULL DEFAULT '',
    lat REAL,
    lon REAL,
    accuracyM REAL,
    recordingId TEXT,
    recordingOffsetS REAL,
    serverId TEXT,
    refusalCode TEXT,
    refusalReason TEXT
  )`,
  'CREATE INDEX plants_by_interview ON plants (interviewId)',
  'CREATE INDEX plants_by_state ON plants (state)',
  'CREATE INDEX plants_by_date ON plants (substr(createdAt, 1, 10))',
  'CREATE INDEX plants_open ON plants (id) WHERE isOpen',
  'CREATE INDEX plants_acknowledged ON plants (serverId) WHERE serverId IS NOT NULL',

  // mediaBytes orders the media jobs, and is 0 for the others.
  `CREATE TABLE sync_jobs (
    id TEXT PRIMARY KEY,
    targetType TEXT NOT NULL,
    targetId TEXT NOT NULL,
    mediaBytes INTEGER NOT NULL DEFAULT 0,
    attempts INTEGER NOT NULL DEFAULT 0,
    nextAttemptAt INTEGER NOT NULL,
    lastError TEXT,
    UNIQUE (targetId, targetType)
  )`,
  'CREATE INDEX sync_jobs_by_type ON sync_jobs (targetType, mediaBytes)',
];
