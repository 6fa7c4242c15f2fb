// The persister upserts by id, so a reused id would otherwise take over another audit's row.
const auditIdTriggers = [
  'findings',
  'responses',
  'reviews',
  'photos',
  'signatures',
  'bundleLog',
  'statusEvents',
].map(
  (tableName) => `
CREATE TRIGGER ${tableName}KeepAuditId BEFORE UPDATE OF auditId ON ${tableName}
WHEN new.auditId != old.auditId
BEGIN SELECT RAISE(ABORT, '${tableName}.auditId is immutable'); END;`,
);

// Only owned findings have a severityId. A received finding takes isSuperseded from its sender.
// A repeat that is itself superseded keeps superseding, so that a chain has one open finding.
// A closed audit is read-only, so its findings are updated only when it is reopened.
const updateSuperseded = `
  UPDATE findings SET isSuperseded = EXISTS (
    SELECT 1 FROM findings AS repeats JOIN audits ON audits.id = repeats.auditId
    WHERE repeats.previousFindingId = findings.id AND repeats.withdrawnAt IS NULL
      AND audits.origin = 'owned' AND (audits.status != 'draft' OR repeats.isSuperseded)
  ) WHERE +severityId IS NOT NULL
    AND (SELECT status FROM audits WHERE audits.id = findings.auditId) != 'closed' AND id`;

const supersededTriggers = `
CREATE TRIGGER supersedeOnSignOff AFTER UPDATE OF status ON audits
WHEN (old.status = 'draft') != (new.status = 'draft')
BEGIN ${updateSuperseded} IN (SELECT previousFindingId FROM findings WHERE auditId = new.id); END;

CREATE TRIGGER supersedeOnReopening AFTER UPDATE OF status ON audits
WHEN old.status = 'closed' AND new.status != 'closed'
BEGIN ${updateSuperseded} IN (SELECT id FROM findings WHERE auditId = new.id); END;

CREATE TRIGGER supersedeOnRepeatDeletion AFTER DELETE ON findings
WHEN old.previousFindingId IS NOT NULL
BEGIN
  UPDATE findings SET previousFindingId = old.previousFindingId
  WHERE previousFindingId = old.id AND +severityId IS NOT NULL;
  ${updateSuperseded} = old.previousFindingId;
END;

CREATE TRIGGER supersedeAlongChain AFTER UPDATE OF isSuperseded ON findings
WHEN new.previousFindingId IS NOT NULL AND old.isSuperseded != new.isSuperseded
BEGIN ${updateSuperseded} = new.previousFindingId; END;
`;

// Lists the image files that may have no row, so that cleanup never scans the image directory.
// launchId is set while a launch may still commit a row for the file.
const imageCleanupTables = `
CREATE TABLE imageCleanupQueue (path TEXT PRIMARY KEY NOT NULL, launchId TEXT) WITHOUT ROWID;

CREATE VIEW draftImages AS
  SELECT node.value AS path FROM drafts, json_tree(drafts.photos) AS node
  WHERE node.key IN ('filePath', 'annotatedPath', 'thumbnailPath') AND node.value IS NOT NULL;
`;

const imagePathSources = {
  photos: {
    columns: 'filePath, annotatedPath, thumbnailPath',
    selectPaths: `SELECT value, NULL
      FROM json_each(json_array(old.filePath, old.annotatedPath, old.thumbnailPath))
      WHERE value IS NOT NULL`,
  },
  signatures: { columns: 'imagePath', selectPaths: 'SELECT old.imagePath, NULL WHERE true' },
  settings: {
    columns: 'companyLogoPath',
    selectPaths: 'SELECT old.companyLogoPath, NULL WHERE old.companyLogoPath IS NOT NULL',
  },
  drafts: {
    columns: 'photos',
    selectPaths: `SELECT value, NULL FROM json_tree(old.photos)
      WHERE key IN ('filePath', 'annotatedPath', 'thumbnailPath') AND value IS NOT NULL`,
  },
};

const imageCleanupTriggers = Object.entries(imagePathSources).map(
  ([tableName, { columns, selectPaths }]) => {
    const body = `BEGIN INSERT INTO imageCleanupQueue ${selectPaths}
      ON CONFLICT (path) DO UPDATE SET launchId = NULL; END;`;
    return `
CREATE TRIGGER ${tableName}ReleaseImagesOnUpdate AFTER UPDATE OF ${columns} ON ${tableName} ${body}
CREATE TRIGGER ${tableName}ReleaseImagesOnDelete AFTER DELETE ON ${tableName} ${body}`;
  },
);

// Tells whether anything changed since the last backup. Every change to an audit's records also
// updates its row in audits.
const changeCounterTable = `
CREATE TABLE changeCounter (changeCount INTEGER NOT NULL);
INSERT INTO changeCounter VALUES (0);
`;

const changeCounterTriggers = ['audits', 'locations', 'contacts', 'severities', 'settings'].flatMap(
  (tableName) =>
    ['Insert', 'Update', 'Delete'].map(
      (operation) => `
CREATE TRIGGER ${tableName}Count${operation} AFTER ${operation.toUpperCase()} ON ${tableName}
BEGIN UPDATE changeCounter SET changeCount = changeCount + 1; END;`,
    ),
);

/** The triggers, with the tables that they maintain. */
export const triggersSql = [
  ...auditIdTriggers,
  supersededTriggers,
  imageCleanupTables,
  ...imageCleanupTriggers,
  changeCounterTable,
  ...changeCounterTriggers,
].join('\n');
