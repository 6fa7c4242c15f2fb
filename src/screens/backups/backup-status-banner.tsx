import type { ReactElement } from 'react';

import { backupReserveBytes, type Backup } from '../../domain/backup-rules';
import { formatByteSize } from '../../domain/byte-size';
import type { BackupOverview } from '../../services/backups/read-backup-overview';
import { Banner } from '../../ui/banner';

const failureTexts = {
  lowStorage: `A backup must leave ${formatByteSize(backupReserveBytes)} free for new photos. Free up some space, then back up now.`,
  unexpected: 'Your audits and earlier backups are unchanged. Try backing up now.',
};

interface BackupStatusBannerProps {
  overview: BackupOverview;
  onSaveCopy: (backup: Backup) => void;
}

/** Shows the most urgent gap in the protection of the data, if there is one. */
export function BackupStatusBanner({
  overview: { automaticFailure, backups, lastSharedAt },
  onSaveCopy,
}: BackupStatusBannerProps): ReactElement | null {
  if (automaticFailure) {
    return (
      <Banner
        tone="danger"
        title="The automatic backup failed"
        text={failureTexts[automaticFailure]}
      />
    );
  }
  const [newestBackup] = backups;
  if (!newestBackup || lastSharedAt !== null) return null;
  return (
    <Banner
      tone="warning"
      icon="smartphone"
      title="No copy has left this phone"
      text="If the phone is lost, so are its backups."
      action={{ label: 'Save the newest elsewhere', onPress: () => onSaveCopy(newestBackup) }}
    />
  );
}
