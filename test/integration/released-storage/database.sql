PRAGMA user_version = 5;

CREATE TABLE objects (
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
  , syncStatus TEXT NOT NULL DEFAULT 'current', updatedBy TEXT);
INSERT INTO objects VALUES ('0c9d7a52-6f1e-4b3a-8d2c-5e4f3a2b1c0d', 'point', 'Base camp', 'tent', '#0E5A47', '', '[{"lat":59.92,"lon":10.75}]', 'server', '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', '2027-01-01T10:00:00.000Z', '2027-01-01T10:00:00.000Z', 0, 'current', 'Alex');
INSERT INTO objects VALUES ('1c9d7a52-6f1e-4b3a-8d2c-5e4f3a2b1c0d', 'point', 'Old camp', 'tent', '#0E5A47', '', '[{"lat":59.92,"lon":10.75}]', 'server', '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', '2027-01-01T10:00:00.000Z', '2027-01-01T10:12:44.000Z', 1, 'pending', NULL);
INSERT INTO objects VALUES ('7089a9a5-494c-43bf-8f1e-cddbc806a707', 'point', 'Spring', 'pin', '#0E5A47', 'Drinkable', '[{"lat":59.93,"lon":10.76}]', 'local', NULL, '2027-01-01T10:12:40.000Z', '2027-01-01T10:12:40.000Z', 0, 'current', NULL);
INSERT INTO objects VALUES ('c35c653f-d6e3-45d6-8ece-8a6e7f8ad8d1', 'area', 'Sector 1', 'pin', '#0E5A47', '', '[{"lat":59.9,"lon":10.7},{"lat":59.91,"lon":10.7},{"lat":59.91,"lon":10.72}]', 'local', '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', '2027-01-01T10:12:44.000Z', '2027-01-01T10:12:44.000Z', 0, 'pending', NULL);
INSERT INTO objects VALUES ('48b0c855-181b-440b-af8e-191b30f91781', 'point', 'Robin', 'emergency', '#C62828', 'Last known position, 2 min before the alert', '[{"lat":59.901,"lon":10.7}]', 'local', '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', '2027-01-01T10:14:14.000Z', '2027-01-01T10:14:14.000Z', 0, 'pending', NULL);

CREATE TABLE offlineMaps (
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
  );
INSERT INTO offlineMaps VALUES ('8c3a796f-2ab4-45cd-b8d9-7ca71262c2a4', 'Nordmarka', 'maps/8c3a796f-2ab4-45cd-b8d9-7ca71262c2a4', 10, 10, '{"n":60.064840460104506,"s":59.888936896765834,"e":10.8984375,"w":10.546875}', 29, 1, NULL, '.png', 256, 'xyz', 0);

CREATE TABLE routes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    waypoints TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
INSERT INTO routes VALUES ('0a310b1c-a8f2-4c06-b27f-6206cfc34a5a', 'Ridge', '[{"lat":59.901,"lon":10.7,"name":""},{"lat":59.91,"lon":10.7,"name":""},{"lat":59.91,"lon":10.72,"name":""}]', '2027-01-01T10:11:40.000Z');

CREATE TABLE tracks (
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
INSERT INTO tracks VALUES ('78ec1844-8ce7-4714-aa4c-3d93db176bb2', 'Track 1 Jan 10:01', 'finished', '2027-01-01T10:01:00.000Z', 40, 22.23898532885992, 2, NULL, 0);
INSERT INTO tracks VALUES ('c76b541e-2371-4b14-a75f-23398b7cfaf0', 'Track 1 Jan 10:11', 'recording', '2027-01-01T10:11:40.000Z', 60, 44.47797065850992, 3, 1798798300000, 0);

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
  ) WITHOUT ROWID;
INSERT INTO trackPoints VALUES ('78ec1844-8ce7-4714-aa4c-3d93db176bb2', 0, 59.9001, 10.7, 120, '2027-01-01T10:01:20.000Z', 5, 0);
INSERT INTO trackPoints VALUES ('78ec1844-8ce7-4714-aa4c-3d93db176bb2', 1, 59.9003, 10.7, 120, '2027-01-01T10:01:40.000Z', 5, 0);
INSERT INTO trackPoints VALUES ('c76b541e-2371-4b14-a75f-23398b7cfaf0', 0, 59.9006, 10.7, 120, '2027-01-01T10:12:00.000Z', 5, 0);
INSERT INTO trackPoints VALUES ('c76b541e-2371-4b14-a75f-23398b7cfaf0', 1, 59.9008, 10.7, 120, '2027-01-01T10:12:20.000Z', 5, 0);
INSERT INTO trackPoints VALUES ('c76b541e-2371-4b14-a75f-23398b7cfaf0', 2, 59.901, 10.7, 120, '2027-01-01T10:12:40.000Z', 5, 0);

CREATE TABLE groupScopes (
    groupId TEXT PRIMARY KEY NOT NULL,
    baseUrl TEXT NOT NULL,
    userId TEXT NOT NULL,
    cursor TEXT,
    roster TEXT
  );
INSERT INTO groupScopes VALUES ('7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', 'https://team.example.org', 'robin-id', 'cursor-2', '{"id":"7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f","name":"Ridge Search","members":[{"userId":"robin-id","name":"Robin","role":"leader","lastSeenAt":null},{"userId":"alex-id","name":"Alex","role":"member","lastSeenAt":null}],"trackers":[{"id":"3f2a7a52-6f1e-4b3a-8d2c-5e4f3a2b1c0d","imei":"356938035643809","name":"Truck","icon":"truck","groupId":"7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f","lastSeenAt":null,"lastContactAt":null}]}');

CREATE TABLE latestReports (
    id TEXT PRIMARY KEY NOT NULL,
    groupId TEXT NOT NULL REFERENCES groupScopes ON DELETE CASCADE,
    report TEXT NOT NULL
  );
INSERT INTO latestReports VALUES ('alex-id', '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', '{"lat":59.92,"lon":10.75,"speed":1.2,"heading":90,"at":"2027-01-01T10:00:00.000Z","entityId":"alex-id","entityType":"member","name":"Alex","type":"position"}');

CREATE TABLE positionLog (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    groupId TEXT NOT NULL REFERENCES groupScopes ON DELETE CASCADE,
    userId TEXT NOT NULL,
    timeMs INTEGER NOT NULL,
    position TEXT NOT NULL
  );
INSERT INTO positionLog VALUES (1, '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', 'robin-id', 1798798324000, '{"lat":59.9006,"lon":10.7,"speed":null,"heading":null,"accuracyM":5,"at":"2027-01-01T10:12:04.000Z","batteryPercent":76}');
INSERT INTO positionLog VALUES (2, '7b0c2f4e-1d3a-4c5b-9e6f-0a1b2c3d4e5f', 'robin-id', 1798798364000, '{"lat":59.901,"lon":10.7,"speed":null,"heading":null,"accuracyM":5,"at":"2027-01-01T10:12:44.000Z","batteryPercent":76}');
