import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '../hooks/use-service-context';
import type { ExternalFile } from '../platform/file-system';
import { useImportBundle } from './bundles/use-import-bundle';

/** Imports the files that other apps open with this one, one after another. */
export function IncomingFileHandler(): null {
  const { incomingFiles } = usePlatform();
  const importBundle = useImportBundle();
  const importFile = useEffectEvent((file: ExternalFile) => importBundle(file));
  useEffect(() => {
    const queue = new Mutex();
    return incomingFiles.subscribe((file) => void queue.runExclusive(() => importFile(file)));
  }, [incomingFiles]);
  return null;
}
