/** Migration N is at index N − 1, and `PRAGMA user_version` counts those applied. Never edit a released entry. */
export const MIGRATIONS: readonly string[] = [
  // 1: the journal.
  `CREATE TABLE spots (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    timeZone TEXT NOT NULL,
    note TEXT,
    source TEXT NOT NULL CHECK (source IN ('user', 'famous')),
    famousId TEXT,
    createdAtMs INTEGER NOT NULL,
    updatedAtMs INTEGER NOT NULL
  );
  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    filePath TEXT NOT NULL,
    thumbnailPath TEXT NOT NULL,
    title TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('sunrise', 'sunset', 'other')),
    takenAtMs INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    latitude REAL,
    longitude REAL,
    spotId TEXT REFERENCES spots (id) ON DELETE SET NULL,
    camera TEXT,
    lens TEXT,
    focalMm INTEGER,
    aperture REAL,
    shutter TEXT,
    iso INTEGER,
    note TEXT,
    createdAtMs INTEGER NOT NULL
  );
  CREATE INDEX photosByTakenAt ON photos (takenAtMs DESC);
  CREATE INDEX photosBySpot ON photos (spotId);
  CREATE TABLE sunsetScores (
    isoDate TEXT NOT NULL,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    score INTEGER NOT NULL,
    PRIMARY KEY (isoDate, latitude, longitude)
  );
  CREATE TABLE achievementUnlocks (id TEXT PRIMARY KEY NOT NULL, unlockedAtMs INTEGER NOT NULL);
  CREATE TABLE articleReads (id TEXT PRIMARY KEY NOT NULL, readAtMs INTEGER NOT NULL);`,

  // 2: ridge angles.
  `ALTER TABLE spots ADD COLUMN eastRidgeDeg REAL;
  ALTER TABLE spots ADD COLUMN westRidgeDeg REAL;`,
];
