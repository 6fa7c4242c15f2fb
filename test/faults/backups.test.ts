import { createBackup } from '../../src/services/backups/create-backup';
import { updateSettings } from '../../src/services/settings/update-settings';
import { createBackupBytes, restoreFile, seedAuditWithImages } from '../support/backup-actions';
import { startServices } from '../support/seed-records';
import { createSnapshot } from './device-snapshot';
import { describeFaultSweep } from './fault-sweep';

async function startWithBackups(backupCount: number) {
  const phone = await startServices();
  await seedAuditWithImages(phone);
  for (let index = 0; index < backupCount; index += 1) await createBackup(phone.context);
  return phone;
}

describeFaultSweep('taking a sixth backup', async () => ({
  snapshot: await createSnapshot(await startWithBackups(5)),
  runOperation: ({ context }) => createBackup(context),
}));

describeFaultSweep("restoring another phone's backup", async () => {
  const otherPhone = await startWithBackups(0);
  await updateSettings(otherPhone.context, { autoBackup: 'off' });
  const backupBytes = await createBackupBytes(otherPhone);
  return {
    snapshot: await createSnapshot(await startWithBackups(1)),
    runOperation: (phone) => restoreFile(phone, backupBytes),
  };
});
