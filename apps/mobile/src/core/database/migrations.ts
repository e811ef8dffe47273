/** Entry N upgrades `user_version` N to N + 1. Never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE objects (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    symbol TEXT NOT NULL,
    colour TEXT NOT NULL,
    note TEXT NOT NULL,
    coords TEXT NOT NULL,
    source TEXT NOT NULL,
    groupId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL
  )`,

  `CREATE TABLE offlineMaps (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    path TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    bounds TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    active INTEGER NOT NULL,
    attribution TEXT,
    tileExtension TEXT NOT NULL,
    tileSize INTEGER NOT NULL,
    rowOrder TEXT NOT NULL,
    isRowOrderStated INTEGER NOT NULL
  )`,

  `CREATE TABLE routes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    waypoints TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,

  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    state TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    durationSec REAL NOT NULL,
    distanceM REAL NOT NULL,
    pointCount INTEGER NOT NULL,
    resumedAtMs INTEGER,
    deleted INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE trackPoints (
    trackId TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    pointIndex INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt REAL,
    t TEXT,
    acc REAL,
    segmentIndex INTEGER NOT NULL,
    PRIMARY KEY (trackId, pointIndex)
  ) WITHOUT ROWID`,

  `ALTER TABLE objects ADD COLUMN syncStatus TEXT NOT NULL DEFAULT 'current';
  ALTER TABLE objects ADD COLUMN updatedBy TEXT;
  CREATE TABLE groupScopes (
    groupId TEXT PRIMARY KEY NOT NULL,
    baseUrl TEXT NOT NULL,
    userId TEXT NOT NULL,
    cursor TEXT,
    roster TEXT
  );
  CREATE TABLE latestReports (
    id TEXT PRIMARY KEY NOT NULL,
    groupId TEXT NOT NULL REFERENCES groupScopes ON DELETE CASCADE,
    report TEXT NOT NULL
  );
  CREATE TABLE positionLog (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    groupId TEXT NOT NULL REFERENCES groupScopes ON DELETE CASCADE,
    userId TEXT NOT NULL,
    timeMs INTEGER NOT NULL,
    position TEXT NOT NULL
  )`,
];
