// Foreign keys are deferred because the persister writes tables in no particular order.
const deferred = 'DEFERRABLE INITIALLY DEFERRED';

const directoryTables = `
CREATE TABLE locations (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  address TEXT NOT NULL,
  notes TEXT NOT NULL,
  searchText TEXT NOT NULL
);
CREATE INDEX locationsBySearchText ON locations (searchText);

CREATE TABLE contacts (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  role TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  searchText TEXT NOT NULL
);
CREATE INDEX contactsBySearchText ON contacts (searchText);
`;

const settingsTables = `
CREATE TABLE severities (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  rank INTEGER NOT NULL,
  defaultDueDays INTEGER NOT NULL
);
INSERT INTO severities VALUES
  ('00000000-0000-4000-8000-000000000001', 'Low', 0, 30),
  ('00000000-0000-4000-8000-000000000002', 'Medium', 1, 7),
  ('00000000-0000-4000-8000-000000000003', 'High', 2, 1);

CREATE TABLE settings (
  id TEXT PRIMARY KEY NOT NULL,
  findingLabel TEXT NOT NULL,
  findingLabelPlural TEXT NOT NULL,
  reportHeadings TEXT NOT NULL,
  theme TEXT NOT NULL,
  defaultReminderDays INTEGER,
  defaultAuditorName TEXT NOT NULL,
  companyName TEXT NOT NULL,
  companyLogoPath TEXT,
  paperSize TEXT NOT NULL,
  autoBackup TEXT NOT NULL,
  suggestsOshaCodes INTEGER NOT NULL
);
INSERT INTO settings VALUES (
  'settings', 'Finding', 'Findings',
  '{"title":"Safety Audit Report","summary":"Summary","findings":"Findings","signOff":"Sign-off"}',
  'system', 0, '', '', NULL, 'a4', 'weekly', 1
);

CREATE TABLE deviceState (
  id TEXT PRIMARY KEY NOT NULL,
  pinHash TEXT,
  pinSalt TEXT,
  pinFailureCount INTEGER NOT NULL,
  pinLockoutEndsAt TEXT,
  lastBackupAt TEXT,
  lastBackupChangeCount INTEGER NOT NULL,
  lastBackupSharedAt TEXT
);
INSERT INTO deviceState VALUES ('device', NULL, NULL, 0, NULL, NULL, 0, NULL);
`;

const auditTables = `
CREATE TABLE audits (
  id TEXT PRIMARY KEY NOT NULL,
  origin TEXT NOT NULL,
  status TEXT NOT NULL,
  title TEXT NOT NULL,
  locationId TEXT REFERENCES locations ${deferred},
  contactId TEXT REFERENCES contacts ${deferred},
  auditDate TEXT NOT NULL,
  auditorName TEXT NOT NULL,
  auditorSignatureId TEXT REFERENCES signatures ${deferred},
  auditeeSignatureId TEXT REFERENCES signatures ${deferred},
  sourceBundleId TEXT,
  lockedByPin INTEGER NOT NULL,
  roundNumber INTEGER NOT NULL,
  closedAt TEXT,
  revision INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL,
  summaryText TEXT NOT NULL,
  senderProfile TEXT
);
CREATE INDEX auditsByOrigin ON audits (origin, auditDate, createdAt);
CREATE INDEX auditsByStatus ON audits (origin, status, auditDate, createdAt);
CREATE INDEX auditsByLocation ON audits (locationId, auditDate, createdAt);
CREATE INDEX auditsByContact ON audits (contactId, auditDate, createdAt);
CREATE INDEX auditsByAuditorSignature ON audits (auditorSignatureId);
CREATE INDEX auditsByAuditeeSignature ON audits (auditeeSignatureId);

CREATE TABLE findings (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ${deferred},
  sortOrder INTEGER NOT NULL,
  findingNumber INTEGER NOT NULL,
  severityId TEXT REFERENCES severities ${deferred},
  senderSeverity TEXT,
  hazardCode TEXT NOT NULL,
  dueDate TEXT,
  reminderDaysBefore INTEGER,
  reviewState TEXT NOT NULL,
  reviewedAt TEXT,
  withdrawnAt TEXT,
  previousFindingId TEXT,
  isSuperseded INTEGER NOT NULL,
  sentAt TEXT,
  revision INTEGER NOT NULL,
  listedRevision INTEGER,
  stateRevision INTEGER,
  createdAt TEXT NOT NULL,
  siteArea TEXT NOT NULL,
  assigneeName TEXT NOT NULL,
  searchText TEXT NOT NULL,
  description TEXT NOT NULL,
  requiredAction TEXT NOT NULL,
  reviewNote TEXT NOT NULL
);
CREATE INDEX findingsByAudit ON findings (auditId, sortOrder);
CREATE INDEX findingsBySeverity ON findings (severityId);
CREATE INDEX findingsByPreviousFinding ON findings (previousFindingId)
  WHERE previousFindingId IS NOT NULL;
CREATE INDEX openFindingsByDueDate ON findings (dueDate)
  WHERE reviewState != 'approved' AND withdrawnAt IS NULL AND isSuperseded = 0;

CREATE VIEW openFindings AS
  SELECT findings.* FROM findings JOIN audits ON audits.id = findings.auditId
  WHERE reviewState != 'approved' AND withdrawnAt IS NULL AND isSuperseded = 0
    AND audits.status != 'closed';

CREATE TABLE responses (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ${deferred},
  findingId TEXT NOT NULL REFERENCES findings ${deferred},
  outcome TEXT NOT NULL,
  roundNumber INTEGER NOT NULL,
  findingRevision INTEGER NOT NULL,
  answeredReviewId TEXT,
  authorName TEXT NOT NULL,
  signatureId TEXT REFERENCES signatures ${deferred},
  sentAt TEXT,
  respondedAt TEXT NOT NULL,
  revision INTEGER NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX responsesByAudit ON responses (auditId);
CREATE INDEX responsesByFinding ON responses (findingId);
CREATE INDEX responsesBySignature ON responses (signatureId);

CREATE TABLE reviews (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ${deferred},
  findingId TEXT NOT NULL REFERENCES findings ${deferred},
  decision TEXT NOT NULL,
  isVerifiedOnSite INTEGER NOT NULL,
  responseIds TEXT NOT NULL,
  roundNumber INTEGER NOT NULL,
  reviewedAt TEXT NOT NULL,
  revision INTEGER NOT NULL,
  note TEXT NOT NULL
);
CREATE INDEX reviewsByAudit ON reviews (auditId);
CREATE INDEX reviewsByFinding ON reviews (findingId);

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ${deferred},
  ownerType TEXT NOT NULL,
  ownerId TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  filePath TEXT NOT NULL,
  annotatedPath TEXT,
  thumbnailPath TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  takenAt TEXT NOT NULL,
  revision INTEGER NOT NULL,
  markup TEXT NOT NULL
);
CREATE INDEX photosByAudit ON photos (auditId);
CREATE INDEX photosByOwner ON photos (ownerId, sortOrder);
CREATE INDEX photosByFilePath ON photos (filePath);
CREATE INDEX photosByAnnotatedPath ON photos (annotatedPath) WHERE annotatedPath IS NOT NULL;
CREATE INDEX photosByThumbnailPath ON photos (thumbnailPath);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ${deferred},
  signerName TEXT NOT NULL,
  role TEXT NOT NULL,
  imagePath TEXT NOT NULL,
  roundNumber INTEGER NOT NULL,
  signedAt TEXT NOT NULL,
  revision INTEGER NOT NULL
);
CREATE INDEX signaturesByAudit ON signatures (auditId);
CREATE INDEX signaturesByImagePath ON signatures (imagePath);

CREATE TABLE bundleLog (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ${deferred},
  bundleId TEXT NOT NULL,
  direction TEXT NOT NULL,
  purpose TEXT NOT NULL,
  roundNumber INTEGER NOT NULL,
  findingCount INTEGER NOT NULL,
  senderName TEXT NOT NULL,
  occurredAt TEXT NOT NULL
);
CREATE INDEX bundleLogByAudit ON bundleLog (auditId);

CREATE TABLE statusEvents (
  id TEXT PRIMARY KEY NOT NULL,
  auditId TEXT NOT NULL REFERENCES audits ${deferred},
  kind TEXT NOT NULL,
  occurredAt TEXT NOT NULL
);
CREATE INDEX statusEventsByAudit ON statusEvents (auditId);

CREATE TABLE drafts (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  recordId TEXT NOT NULL,
  auditId TEXT REFERENCES audits ON DELETE CASCADE ${deferred},
  formValues TEXT NOT NULL,
  photos TEXT NOT NULL,
  isAwaitingPhoto INTEGER NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE INDEX draftsByAudit ON drafts (auditId);
`;

export const tablesSql = directoryTables + settingsTables + auditTables;
