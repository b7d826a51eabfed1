// Columns take the field names of the domain types. Arrays and maps are JSON
// text. `sortKey` orders a list and is its page cursor. Repositories derive
// `searchText`, `reratedCount` and `intensityChangeSum` on each write. Short
// columns precede long text, so that reading them touches no overflow page.
const CREATE_TABLES = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  disclaimerAcceptedAt TEXT,
  activePathId TEXT,
  reminderEnabled INTEGER NOT NULL,
  reminderTime TEXT NOT NULL,
  quoteOffset INTEGER NOT NULL,
  appearance TEXT NOT NULL,
  hapticsEnabled INTEGER NOT NULL,
  lockEnabled INTEGER NOT NULL,
  helpRegion TEXT,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE widget_config (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  opacity INTEGER NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE assessment_results (
  id TEXT PRIMARY KEY,
  takenAt TEXT NOT NULL,
  recommendedPathId TEXT NOT NULL,
  facetScores TEXT NOT NULL,
  answers TEXT NOT NULL
) STRICT;
CREATE INDEX assessment_results_by_time ON assessment_results (takenAt);

CREATE TABLE session_completions (
  id TEXT PRIMARY KEY,
  sessionId TEXT NOT NULL,
  completedAt TEXT NOT NULL,
  localDate TEXT NOT NULL,
  answers TEXT NOT NULL
) STRICT;
CREATE INDEX session_completions_by_session
  ON session_completions (sessionId, completedAt, localDate);
CREATE INDEX session_completions_by_date ON session_completions (localDate);

CREATE TABLE session_drafts (
  sessionId TEXT PRIMARY KEY,
  stepIndex INTEGER NOT NULL,
  updatedAt TEXT NOT NULL,
  answers TEXT NOT NULL
) STRICT;

CREATE TABLE thought_records (
  id TEXT PRIMARY KEY,
  status TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  localDate TEXT,
  distortionIds TEXT NOT NULL,
  reratedCount INTEGER NOT NULL,
  intensityChangeSum INTEGER NOT NULL,
  emotions TEXT NOT NULL,
  searchText TEXT NOT NULL,
  situation TEXT NOT NULL,
  automaticThought TEXT NOT NULL,
  balancedThought TEXT,
  evidenceFor TEXT NOT NULL,
  evidenceAgainst TEXT NOT NULL,
  sortKey TEXT AS (coalesce(localDate, substr(createdAt, 1, 10)) || createdAt || id)
) STRICT;
CREATE INDEX thought_records_by_sort_key ON thought_records (sortKey);
CREATE INDEX thought_records_by_date ON thought_records (localDate, status);
CREATE INDEX thought_records_statistics
  ON thought_records (distortionIds, status, reratedCount, intensityChangeSum);

CREATE TABLE mood_entries (
  id TEXT PRIMARY KEY,
  mood INTEGER NOT NULL,
  at TEXT NOT NULL,
  updatedAt TEXT,
  localDate TEXT NOT NULL,
  tags TEXT NOT NULL,
  note TEXT,
  sortKey TEXT AS (localDate || at || id)
) STRICT;
CREATE INDEX mood_entries_by_sort_key ON mood_entries (sortKey);
CREATE INDEX mood_entries_by_date ON mood_entries (localDate);

CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  localDate TEXT NOT NULL,
  title TEXT,
  prompt TEXT,
  searchText TEXT NOT NULL,
  body TEXT NOT NULL,
  sortKey TEXT AS (localDate || createdAt || id)
) STRICT;
CREATE INDEX journal_entries_by_sort_key ON journal_entries (sortKey);
CREATE INDEX journal_entries_by_date ON journal_entries (localDate);

CREATE TABLE favourite_quotes (
  quoteId INTEGER PRIMARY KEY,
  savedAt TEXT NOT NULL
) STRICT;

CREATE TABLE activity_days (
  date TEXT PRIMARY KEY,
  kinds TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE practice_attempts (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL,
  answerId TEXT NOT NULL,
  isCorrect INTEGER NOT NULL,
  answeredAt TEXT NOT NULL
) STRICT;
CREATE INDEX practice_attempts_by_item
  ON practice_attempts (itemId, answeredAt, isCorrect);

CREATE TABLE editor_drafts (
  editorType TEXT NOT NULL,
  recordId TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  form TEXT NOT NULL,
  PRIMARY KEY (editorType, recordId)
) STRICT;
`;

/** The migration at index N produces `user_version` N + 1. Append only. */
export const MIGRATIONS: readonly string[] = [CREATE_TABLES];
