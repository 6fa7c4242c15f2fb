import type { AuditDetails } from './audit-data';
import { getUtf8ByteCount } from './byte-size';

// File systems allow 255 bytes, and one code point takes up to 4.
const maxPartByteCount = 80;

function toFileNamePart(text: string): string {
  const characters = [
    ...text
      .replace(/[\p{Cc}\p{Cf}/\\:*?"<>|#%[\]\s]+/gu, ' ')
      .replace(/^[\s.]+/, '')
      .trim(),
  ];
  while (getUtf8ByteCount(characters.join('')) > maxPartByteCount) characters.pop();
  return characters.join('').replace(/[\s.]+$/, '');
}

/** Returns a readable name that is valid on phones and on Windows. */
export function createExportFileName(parts: readonly string[], extension: string): string {
  return `${parts.map(toFileNamePart).filter(Boolean).join(' - ')}.${extension}`;
}

/**
 * Returns "title - location - date - suffix.extension", without a location that the title already
 * names. `suffix` is at most 40 bytes.
 */
export function createAuditFileName(details: AuditDetails, extension: string, suffix = ''): string {
  const { audit, profile } = details;
  const locationName = audit.title.includes(profile.location.name) ? '' : profile.location.name;
  return createExportFileName([audit.title, locationName, audit.auditDate, suffix], extension);
}
