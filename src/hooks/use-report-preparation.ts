import { useEffect } from 'react';

import type { AuditDetails } from '../domain/audit-data';
import { getDisplayPath } from '../domain/owned-photos';
import {
  needsReportPreparation,
  prepareReportPhotos,
} from '../services/exports/prepare-report-photos';
import { runInBackground } from '../services/run-in-background';
import { useServiceContext } from './use-service-context';

/** Lets the screen's transition and its thumbnails finish first. */
const startDelayMs = 1500;

/** Reduces the audit's photos for its report while the caller is mounted, and when its images change. */
export function useReportPreparation(details: AuditDetails): void {
  const context = useServiceContext();
  const auditId = details.audit.id;
  const isNeeded = needsReportPreparation(details);
  // Signatures count too, because they take part of the report's size budget.
  const imageKey = [...details.photos.map(getDisplayPath), details.signatures.length].join();
  useEffect(() => {
    if (!isNeeded) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      void runInBackground('prepareReportPhotos', () =>
        prepareReportPhotos(context, auditId, { signal: controller.signal }),
      );
    }, startDelayMs);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [context, auditId, isNeeded, imageKey]);
}
