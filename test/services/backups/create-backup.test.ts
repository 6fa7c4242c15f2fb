import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CancelledError, LowStorageError } from '../../../src/domain/errors';
import { getFileName } from '../../../src/domain/file-path';
import { createBackup } from '../../../src/services/backups/create-backup';
import { deleteBackup } from '../../../src/services/backups/delete-backup';
import { readBackupOverview } from '../../../src/services/backups/read-backup-overview';
import { runAutomaticBackup } from '../../../src/services/backups/run-automatic-backup';
import { copyBackupToCache, shareBackupCopy } from '../../../src/services/backups/share-backup';
import { getBackupPath, listBackups } from '../../../src/services/backups/stored-backups';
import { saveDraft } from '../../../src/services/drafts/save-draft';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { setPin } from '../../../src/services/pin/set-pin';
import { readDeviceState } from '../../../src/storage/settings-records';
import {
  createBackupBytes,
  getNewestBackup,
  readFiles,
  seedAuditWithImages,
} from '../../support/backup-actions';
import { correctPin } from '../../support/pin-actions';
import { seedLocation, startServices, type ServiceDevice } from '../../support/seed-records';

const dayMs = 86_400_000;
let phone: ServiceDevice;
let auditId: string;

beforeEach(async () => {
  phone = await startServices();
  auditId = await seedAuditWithImages(phone);
});

async function createBackups(count: number) {
  for (let index = 0; index < count; index += 1) await createBackup(phone.context);
}

async function listSequenceNumbers() {
  return (await listBackups(phone.context)).map(({ sequenceNumber }) => sequenceNumber);
}

describe('the archive', () => {
  it('opens with unzip, and holds the manifest, the database and every image', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'backup-'));
    writeFileSync(join(directory, 'backup.zip'), await createBackupBytes(phone));

    execFileSync('unzip', ['-q', 'backup.zip', '-d', 'contents'], { cwd: directory });

    const names = readdirSync(join(directory, 'contents'));
    rmSync(directory, { recursive: true });
    const imageNames = phone.device.fileSystem.listFiles('documents/images').map(getFileName);
    expect(names.sort()).toEqual([...imageNames, 'database.sqlite', 'manifest.json'].sort());
  });

  it('contains neither the PIN hash nor the salt in any byte', async () => {
    await setPin(phone.context, correctPin);
    const { pinHash, pinSalt } = await readDeviceState(phone.context.storage);

    const text = Buffer.from(await createBackupBytes(phone)).toString('latin1');

    expect(text).toContain('Crushing plant walkdown');
    expect(text).not.toContain(pinHash);
    expect(text).not.toContain(pinSalt);
  });

  it('contains no draft', async () => {
    await saveDraft(phone.context, {
      kind: 'audit',
      recordId: auditId,
      auditId,
      formValues: { title: 'Unsaved title' },
      photos: [],
      isAwaitingPhoto: false,
    });

    expect(Buffer.from(await createBackupBytes(phone)).includes('Unsaved title')).toBe(false);
  });

  it('is written although the stored images are missing', async () => {
    await phone.device.fileSystem.deleteEntry('documents/images');

    expect(await createBackup(phone.context)).toEqual({ missingImageCount: 3 });
  });
});

describe('a manual backup', () => {
  it('keeps the last five', async () => {
    await createBackups(7);

    expect(await listSequenceNumbers()).toEqual([7, 6, 5, 4, 3]);
  });

  it('is the newest even if the clock was set back', async () => {
    await createBackups(5);
    phone.device.setClock('2020-01-01T10:00');

    await createBackup(phone.context);

    expect((await getNewestBackup(phone)).createdAt).toMatch(/^20(19|20)-/);
  });

  it('needs no PIN while it replaces no backup', async () => {
    await setPin(phone.context, correctPin);

    await createBackups(5);

    expect(await listBackups(phone.context)).toHaveLength(5);
  });

  it('needs the PIN to replace the oldest backup', async () => {
    await createBackups(5);
    await setPin(phone.context, correctPin);

    await expect(createBackup(phone.context)).rejects.toThrow(PinRequiredError);
  });

  it('is refused if it would leave less than 500 MB', async () => {
    phone.device.fileSystem.setFreeBytes(500_000_001);

    await expect(createBackup(phone.context)).rejects.toThrow(LowStorageError);
  });

  it('keeps the oldest backup if the new archive fails verification', async () => {
    await createBackups(5);
    jest.spyOn(phone.device.platform.archiver, 'listEntries').mockResolvedValue([]);

    await expect(createBackup(phone.context)).rejects.toThrow('lacks');
    expect(await listSequenceNumbers()).toEqual([5, 4, 3, 2, 1]);
  });

  it('leaves no file when it is cancelled during archiving', async () => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > 0.3 && controller.abort();

    await expect(
      createBackup(phone.context, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(CancelledError);
    expect(readFiles(phone.device, 'cache')).toEqual({});
    expect(await listBackups(phone.context)).toEqual([]);
  });
});

describe('an automatic backup', () => {
  it('is taken once for two simultaneous requests', async () => {
    await Promise.all([runAutomaticBackup(phone.context), runAutomaticBackup(phone.context)]);

    expect(await listBackups(phone.context)).toHaveLength(1);
  });

  it('is not taken while nothing has changed', async () => {
    await createBackups(1);
    phone.device.advanceClock(30 * dayMs);

    await runAutomaticBackup(phone.context);

    expect(await listBackups(phone.context)).toHaveLength(1);
  });

  it('replaces the oldest backup without the PIN', async () => {
    await createBackups(5);
    await setPin(phone.context, correctPin);
    await seedLocation(phone);
    phone.device.advanceClock(7 * dayMs);

    await runAutomaticBackup(phone.context);

    expect(await listSequenceNumbers()).toEqual([6, 5, 4, 3, 2]);
  });

  it('reports its failure until a backup succeeds', async () => {
    phone.device.fileSystem.setFreeBytes(100_000_000);
    await runAutomaticBackup(phone.context);
    expect((await readBackupOverview(phone.context)).automaticFailure).toBe('lowStorage');

    phone.device.fileSystem.setFreeBytes(1_000_000_000);
    await createBackup(phone.context);

    expect((await readBackupOverview(phone.context)).automaticFailure).toBeNull();
  });
});

describe('a stored backup', () => {
  it('is shared from the cache, and remains stored', async () => {
    await createBackups(1);
    const backup = await getNewestBackup(phone);

    await shareBackupCopy(phone.context, await copyBackupToCache(phone.context, backup));

    const { name, bytes } = phone.device.getLastSharedFile();
    expect(name).toBe('Safety audit backup - 2027-01-10.zip');
    expect(Buffer.compare(bytes, phone.device.fileSystem.readFile(getBackupPath(backup)))).toBe(0);
  });

  it('needs the PIN to be deleted', async () => {
    await createBackups(1);
    await setPin(phone.context, correctPin);

    await expect(deleteBackup(phone.context, await getNewestBackup(phone))).rejects.toThrow(
      PinRequiredError,
    );
  });
});
