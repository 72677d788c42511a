const CREATE_TABLES = `
  CREATE TABLE Challenge (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    buddyId TEXT NOT NULL CHECK (buddyId IN ('beginner', 'standard', 'advanced')),
    heightCm REAL NOT NULL CHECK (heightCm BETWEEN 100 AND 250),
    startWeightKg REAL NOT NULL,
    goalWeightKg REAL NOT NULL CHECK (goalWeightKg < startWeightKg),
    startWaistCm REAL NOT NULL,
    startDate TEXT NOT NULL,
    deadline TEXT NOT NULL CHECK (deadline > startDate),
    endDate TEXT CHECK ((endDate IS NULL) = (status = 'active')),
    status TEXT NOT NULL CHECK (status IN ('active', 'finished', 'abandoned')),
    seed INTEGER NOT NULL
  ) STRICT;

  CREATE UNIQUE INDEX OneActiveChallenge ON Challenge (status)
    WHERE status = 'active';

  CREATE TABLE WeightEntry (
    id INTEGER PRIMARY KEY,
    challengeId TEXT NOT NULL REFERENCES Challenge (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    weightKg REAL NOT NULL CHECK (weightKg BETWEEN 30 AND 300),
    createdAt INTEGER NOT NULL,
    UNIQUE (challengeId, date)
  ) STRICT;

  CREATE TABLE WaistEntry (
    id INTEGER PRIMARY KEY,
    challengeId TEXT NOT NULL REFERENCES Challenge (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    waistCm REAL NOT NULL CHECK (waistCm BETWEEN 40 AND 200),
    UNIQUE (challengeId, date)
  ) STRICT;

  CREATE TABLE ActivityDay (
    challengeId TEXT NOT NULL REFERENCES Challenge (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    steps INTEGER,
    activeKcal REAL,
    distanceKm REAL,
    syncedAt INTEGER NOT NULL,
    stepsReadDate TEXT,
    kcalReadDate TEXT,
    PRIMARY KEY (challengeId, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE BuddyDay (
    challengeId TEXT NOT NULL REFERENCES Challenge (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    weightKg REAL NOT NULL,
    waistCm REAL NOT NULL,
    steps INTEGER NOT NULL,
    activeKcal INTEGER NOT NULL,
    mood TEXT NOT NULL CHECK (mood IN ('steady', 'slacking', 'plateau', 'push')),
    lineKey TEXT,
    PRIMARY KEY (challengeId, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE DailyMatch (
    challengeId TEXT NOT NULL REFERENCES Challenge (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    userSteps INTEGER,
    userKcal INTEGER,
    userPoints INTEGER NOT NULL CHECK (userPoints BETWEEN 0 AND 2),
    buddyPoints INTEGER NOT NULL CHECK (buddyPoints BETWEEN 0 AND 2),
    result TEXT NOT NULL CHECK (result IN ('win', 'lose', 'draw', 'no-data')),
    PRIMARY KEY (challengeId, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Cheer (
    challengeId TEXT NOT NULL REFERENCES Challenge (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    cheerKey TEXT NOT NULL,
    replyKey TEXT NOT NULL,
    PRIMARY KEY (challengeId, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE FinalResult (
    challengeId TEXT PRIMARY KEY REFERENCES Challenge (id) ON DELETE CASCADE,
    weightWinner TEXT NOT NULL CHECK (weightWinner IN ('user', 'buddy', 'tie')),
    waistWinner TEXT NOT NULL CHECK (waistWinner IN ('user', 'buddy', 'tie')),
    overall TEXT NOT NULL CHECK (overall IN ('win', 'lose', 'draw')),
    daysLogged INTEGER NOT NULL,
    longestStreak INTEGER NOT NULL,
    totalDistanceKm REAL,
    daysWon INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plan TEXT CHECK (plan IN ('monthly', 'yearly', 'lifetime')),
    checkedAt INTEGER NOT NULL
  ) STRICT;
`;

/**
 * Append-only: the script at index i upgrades schema version i to i + 1, and a
 * released script is never edited.
 */
export const MIGRATIONS = [CREATE_TABLES];
