import { Mutex } from 'async-mutex';

import type { ChangeContext } from '../domain/audit-data';
import { toLocalDate, type CalendarDate } from '../domain/calendar-date';
import type { Platform } from '../platform/platform';
import { openStorage, type Storage } from '../storage/storage';
import { trackSystemUi, type SystemUiState } from './pin/track-system-ui';

/** The dependencies and the in-memory state of one launch. Every service takes it first. */
export interface ServiceContext {
  platform: Platform;
  storage: Storage;
  /** Distinguishes this launch's temporary files from those that earlier launches left. */
  launchId: string;
  /** The scopes for which the PIN has been entered. See `pin/pin-guard.ts`. */
  authorizedPinScopes: Set<string>;
  systemUi: SystemUiState;
  /** `mutex` serializes archive jobs. `automaticFailure` is null unless the last attempt failed. */
  backups: { mutex: Mutex; automaticFailure: 'lowStorage' | 'unexpected' | null };
  /** Image cleanup and file jobs exclude each other. See `files/run-file-job.ts`. */
  fileJobs: { activeCount: number; cleanupMutex: Mutex };
}

/** The context of a service that uses no database. */
export type PlatformContext = Pick<ServiceContext, 'platform'>;

export async function createServiceContext(platform: Platform): Promise<ServiceContext> {
  const systemUi = { openCount: 0 };
  return {
    platform: trackSystemUi(platform, systemUi),
    storage: await openStorage(platform),
    launchId: platform.crypto.createUuid(),
    authorizedPinScopes: new Set(),
    systemUi,
    backups: { mutex: new Mutex(), automaticFailure: null },
    fileJobs: { activeCount: 0, cleanupMutex: new Mutex() },
  };
}

export function createChangeContext({ platform }: ServiceContext): ChangeContext {
  return { epochMs: platform.clock.getEpochMs(), createId: () => platform.crypto.createUuid() };
}

export function getCurrentDate({ platform }: ServiceContext): CalendarDate {
  return toLocalDate(platform.clock.getEpochMs());
}
