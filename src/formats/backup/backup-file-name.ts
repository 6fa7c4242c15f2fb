import type { Backup } from '../../domain/backup-rules';
import { toTimestamp } from '../../domain/calendar-date';

const fileNamePattern = /^backup-(\d+)-(\d+)\.zip$/;

export function createBackupFileName(sequenceNumber: number, epochMs: number): string {
  return `backup-${sequenceNumber}-${epochMs}.zip`;
}

/** Returns null if `createBackupFileName` did not create `fileName`. */
export function parseBackupFileName(fileName: string): Omit<Backup, 'sizeBytes'> | null {
  const match = fileNamePattern.exec(fileName);
  if (!match) return null;
  return { fileName, sequenceNumber: Number(match[1]), createdAt: toTimestamp(Number(match[2])) };
}
