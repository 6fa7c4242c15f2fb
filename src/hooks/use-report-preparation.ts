import { useEffect } from 'react';

import type { AuditDetails } from '../domain/audit-data';
import {
  needsReportPreparation,
  prepareReportPhotos,
} from '../services/exports/prepare-report-photos';
import { runInBackground } from '../services/run-in-background';
import { useServiceContext } from './use-service-context';

/** Lets the screen's transition and its thumbnails finish first. */
const startDelayMs = 1500;

/** Reduces the audit's photos for its report while the caller is mounted, and after each change. */
export function useReportPreparation(details: AuditDetails): void {
  const context = useServiceContext();
  useEffect(() => {
    if (!needsReportPreparation(details)) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      void runInBackground('prepareReportPhotos', () =>
        prepareReportPhotos(context, details, { signal: controller.signal }),
      );
    }, startDelayMs);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [context, details]);
}
