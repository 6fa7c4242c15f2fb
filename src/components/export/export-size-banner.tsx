import type { ReactElement } from 'react';

import { formatByteSize } from '../../domain/byte-size';
import { LowStorageError } from '../../domain/errors';
import { maxEmailBytes } from '../../services/photos/photo-reduction';
import { Banner } from '../../ui/banner';

interface ExportSizeBannerProps {
  /** Undefined while the size is being estimated. */
  sizeBytes: number | undefined;
  /** Known once the report is written. */
  fileCount: number | undefined;
  error: Error | null;
  onRetry: () => void;
}

export function ExportSizeBanner({
  sizeBytes,
  fileCount = 1,
  error,
  onRetry,
}: ExportSizeBannerProps): ReactElement {
  const action = { label: 'Check again', onPress: onRetry };
  if (error instanceof LowStorageError) {
    const text = 'There is no room for the file on this phone. Free up some space first.';
    return <Banner tone="danger" title={error.title} text={text} action={action} />;
  }
  if (sizeBytes === undefined) {
    return error ? (
      <Banner tone="neutral" text="The size could not be worked out." action={action} />
    ) : (
      <Banner tone="neutral" icon="hourglass" text="Working out the size…" />
    );
  }
  const size = `About ${formatByteSize(sizeBytes)}${fileCount > 1 ? ` in ${fileCount} files` : ''}`;
  if (sizeBytes <= maxEmailBytes) {
    return <Banner tone="success" text={`${size}. Small enough to email.`} />;
  }
  return (
    <Banner
      tone="warning"
      title={`${size}. Too large for most email.`}
      text="Send it by chat or a shared drive."
    />
  );
}
