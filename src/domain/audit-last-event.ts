import { findSignature, type AuditData } from './audit-data';
import type { Timestamp } from './calendar-date';
import { findLastTransfer } from './exchange/bundle-log';

export interface LastEvent {
  label: string;
  occurredAt: Timestamp;
}

/** Returns the event that gave an owned audit its status. */
export function getLastEvent(data: AuditData): LastEvent {
  const { audit, reviews, statusEvents } = data;
  const createEvent = (label: string, occurredAt?: Timestamp | null): LastEvent => ({
    label,
    occurredAt: occurredAt ?? audit.updatedAt,
  });
  switch (audit.status) {
    case 'draft':
      return createEvent(audit.updatedAt === audit.createdAt ? 'Started' : 'Last change');
    case 'signed':
      return createEvent('Signed off', findSignature(data, audit.auditorSignatureId)?.signedAt);
    case 'sent':
      return createEvent('Bundle sent', findLastTransfer(data, 'exported')?.occurredAt);
    case 'responded':
      return createEvent('Response received', findLastTransfer(data, 'imported')?.occurredAt);
    case 'in_review': {
      const reviewedAt = reviews.reduce(
        (latest, review) => (review.reviewedAt > latest ? review.reviewedAt : latest),
        '',
      );
      const reopenedAt = statusEvents.at(-1)?.occurredAt ?? '';
      return reopenedAt >= reviewedAt
        ? createEvent('Reopened', reopenedAt || null)
        : createEvent('Last review', reviewedAt);
    }
    case 'closed':
      return createEvent('Closed out', audit.closedAt);
  }
}
