// A released migration never changes, so it states its own limits and imports none from the domain.
export const INITIAL_SCHEMA = `
CREATE TABLE yards (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  nameKey TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE hives (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  nameKey TEXT NOT NULL,
  note TEXT CHECK (length(note) <= 200),
  status TEXT NOT NULL CHECK (status IN ('active', 'archived')),
  createdAt TEXT NOT NULL,
  yardId TEXT REFERENCES yards (id),
  queenYear INTEGER CHECK (queenYear BETWEEN 2000 AND 9999),
  nextCheckAt TEXT CHECK (nextCheckAt IS date(nextCheckAt)),
  isNextCheckManual INTEGER NOT NULL CHECK (isNextCheckManual IN (0, 1)),
  archivedOn TEXT CHECK (archivedOn IS date(archivedOn)),
  archiveReason TEXT CHECK (archiveReason IN ('died', 'united', 'sold', 'absconded')),
  CHECK (status = 'archived' OR (archivedOn IS NULL AND archiveReason IS NULL)),
  CHECK (status = 'active' OR (archivedOn IS NOT NULL AND nextCheckAt IS NULL))
) STRICT;
CREATE UNIQUE INDEX activeHivesByName ON hives (nameKey) WHERE status = 'active';
CREATE INDEX hivesByYard ON hives (yardId);

CREATE TABLE inspections (
  id TEXT PRIMARY KEY,
  hiveId TEXT NOT NULL REFERENCES hives (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('full', 'quick')),
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
  inspectedAt TEXT NOT NULL,
  inspectedOn TEXT NOT NULL CHECK (inspectedOn IS date(inspectedOn)),
  queenStatus TEXT
    CHECK (queenStatus IN ('seen', 'eggsSeen', 'notFound', 'queenless', 'cellsPresent')),
  queenCells INTEGER CHECK (queenCells BETWEEN 0 AND 99),
  broodPattern TEXT CHECK (broodPattern IN ('solid', 'spotty', 'patchy', 'none')),
  broodFrames REAL CHECK (broodFrames BETWEEN 0 AND 40),
  honeyFrames REAL CHECK (honeyFrames BETWEEN 0 AND 40),
  pollenLevel TEXT CHECK (pollenLevel IN ('none', 'low', 'adequate', 'plenty')),
  strength INTEGER CHECK (strength BETWEEN 1 AND 10),
  beeFrames REAL CHECK (beeFrames BETWEEN 0 AND 40),
  varroaMethod TEXT CHECK (varroaMethod IN ('alcoholWash', 'sugarRoll', 'stickyBoard', 'none')),
  mitesCounted INTEGER CHECK (mitesCounted BETWEEN 0 AND 9999),
  sampleSize INTEGER CHECK (sampleSize BETWEEN 1 AND 9999),
  temperament TEXT CHECK (temperament IN ('calm', 'nervous', 'defensive', 'aggressive')),
  weatherCondition TEXT
    CHECK (weatherCondition IN ('sunny', 'cloudy', 'overcast', 'lightRain', 'windy')),
  temperatureC REAL CHECK (temperatureC BETWEEN -20 AND 50),
  wind TEXT CHECK (wind IN ('calm', 'light', 'strong')),
  harvestKg REAL CHECK (harvestKg > 0),
  -- A draft keeps an overlong note whole, so that closing the app loses none of it.
  notes TEXT NOT NULL CHECK (status = 'draft' OR length(notes) <= 1000),
  reminderDays INTEGER CHECK (reminderDays IN (3, 7, 14)),
  updatedAt TEXT NOT NULL,
  stepIndex INTEGER NOT NULL CHECK (stepIndex BETWEEN 0 AND 7),
  -- Comma-separated column names.
  prefilledFields TEXT NOT NULL,
  CHECK (kind = 'full' OR status = 'complete'),
  CHECK (status = 'draft' OR kind = 'quick' OR (
    queenStatus IS NOT NULL AND broodPattern IS NOT NULL AND honeyFrames IS NOT NULL
    AND strength IS NOT NULL AND varroaMethod IS NOT NULL AND temperament IS NOT NULL
  )),
  CHECK (status = 'draft' OR (
    (mitesCounted IS NOT NULL) = (ifnull(varroaMethod, 'none') <> 'none')
    AND (sampleSize IS NOT NULL) = (ifnull(varroaMethod, 'none') IN ('alcoholWash', 'sugarRoll'))
  ))
) STRICT;
CREATE UNIQUE INDEX draftsByHive ON inspections (hiveId) WHERE status = 'draft';
CREATE INDEX visitsByHive ON inspections (hiveId, status, inspectedAt);
CREATE INDEX visitsByUpdate ON inspections (updatedAt) WHERE status = 'complete';
CREATE INDEX miteSamplesByHive ON inspections (hiveId, status, inspectedAt)
  WHERE sampleSize IS NOT NULL;
CREATE INDEX harvestsByHive ON inspections (hiveId, inspectedOn, harvestKg)
  WHERE harvestKg IS NOT NULL;

CREATE TABLE feedings (
  id TEXT PRIMARY KEY,
  inspectionId TEXT NOT NULL REFERENCES inspections (id) ON DELETE CASCADE,
  type TEXT NOT NULL
    CHECK (type IN ('lightSyrup', 'heavySyrup', 'fondant', 'pollenPatty', 'other')),
  amount REAL NOT NULL CHECK (amount > 0),
  unit TEXT NOT NULL CHECK (unit IN ('L', 'kg'))
) STRICT;
CREATE INDEX feedingsByInspection ON feedings (inspectionId);

CREATE TABLE treatments (
  id TEXT PRIMARY KEY,
  inspectionId TEXT NOT NULL REFERENCES inspections (id) ON DELETE CASCADE,
  product TEXT NOT NULL CHECK (length(product) BETWEEN 1 AND 80),
  dose TEXT NOT NULL CHECK (length(dose) <= 80),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
  endDate TEXT CHECK (endDate IS date(endDate) AND endDate >= startDate),
  batchNumber TEXT NOT NULL CHECK (length(batchNumber) <= 40),
  supplier TEXT NOT NULL CHECK (length(supplier) <= 120),
  withdrawalDays INTEGER CHECK (withdrawalDays BETWEEN 0 AND 365),
  hasReminder INTEGER NOT NULL CHECK (hasReminder IN (0, 1)),
  CHECK (endDate IS NOT NULL OR (ifnull(withdrawalDays, 0) = 0 AND hasReminder = 0))
) STRICT;
CREATE INDEX treatmentsByInspection ON treatments (inspectionId);
CREATE INDEX treatmentsByStart ON treatments (startDate);
CREATE INDEX treatmentsByEnd ON treatments (endDate);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  tempUnit TEXT NOT NULL DEFAULT 'C' CHECK (tempUnit IN ('C', 'F')),
  reminderHour INTEGER NOT NULL DEFAULT 8 CHECK (reminderHour BETWEEN 0 AND 23),
  reminderMinute INTEGER NOT NULL DEFAULT 0 CHECK (reminderMinute BETWEEN 0 AND 59),
  appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
  miteThreshold INTEGER NOT NULL DEFAULT 3 CHECK (miteThreshold IN (1, 2, 3)),
  isAutoAdvanceEnabled INTEGER NOT NULL DEFAULT 0 CHECK (isAutoAdvanceEnabled IN (0, 1))
) STRICT;
INSERT INTO settings (id) VALUES (1);

-- Device state, excluded from backups. There is no foreign key: a row must outlive a deleted hive
-- or treatment until its notification is cancelled.
CREATE TABLE scheduledReminders (
  reminderId TEXT PRIMARY KEY,
  fireAt TEXT NOT NULL
) STRICT;

-- Device state, excluded from backups.
CREATE TABLE backupStatus (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lastSavedAt TEXT,
  lastSharedAt TEXT,
  promptDismissedAt TEXT,
  backedUpUntil TEXT,
  safetyCopyFileName TEXT,
  safetyCopyBackedUpUntil TEXT
) STRICT;
INSERT INTO backupStatus (id) VALUES (1);
`;
