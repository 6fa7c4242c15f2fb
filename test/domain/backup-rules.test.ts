import { isAutomaticBackupDue, type BackupSchedule } from '../../src/domain/backup-rules';

const currentDate = '2027-01-10';

function buildSchedule(overrides: Partial<BackupSchedule>): BackupSchedule {
  return { autoBackup: 'weekly', lastBackupAt: null, hasChanges: true, ...overrides };
}

it.each([
  ['daily', '2027-01-10T00:05', false],
  ['daily', '2027-01-09T23:55', true],
  ['weekly', '2027-01-04T10:00', false],
  ['weekly', '2027-01-03T23:55', true],
  ['off', '2026-01-01T10:00', false],
] as const)('with %s backups and the last at %s, due is %s', (autoBackup, localTime, expected) => {
  const schedule = buildSchedule({ autoBackup, lastBackupAt: new Date(localTime).toISOString() });

  expect(isAutomaticBackupDue(schedule, currentDate)).toBe(expected);
});

it('is due after the first change if there is no backup', () => {
  expect(isAutomaticBackupDue(buildSchedule({}), currentDate)).toBe(true);
});

it('is not due while nothing has changed', () => {
  expect(isAutomaticBackupDue(buildSchedule({ hasChanges: false }), currentDate)).toBe(false);
});

it('is due if the last backup is dated in the future', () => {
  const schedule = buildSchedule({ lastBackupAt: '2030-01-01T10:00:00.000Z' });

  expect(isAutomaticBackupDue(schedule, currentDate)).toBe(true);
});
