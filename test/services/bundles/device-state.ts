import { createHash } from 'node:crypto';

import { findingInputSchema, type FindingInput } from '../../../src/domain/records/finding';
import { getFinding } from '../../../src/domain/audit-data';
import type { FilePath } from '../../../src/domain/file-path';
import { getOwnedPhotos } from '../../../src/domain/owned-photos';
import type { PhotoContent } from '../../../src/domain/records/photo';
import { changeAudits, getAuditDetails } from '../../../src/services/audits/change-audit';
import { saveFinding } from '../../../src/services/findings/save-finding';
import { readAuditDetails } from '../../../src/storage/audit-records';
import type { ServiceDevice } from '../../support/seed-records';

/** Returns a function that restores the audit's present rows, as restoring a backup does. */
export async function createRestorePoint({ context }: ServiceDevice, auditId: string) {
  const details = await readAuditDetails(context.storage, auditId);
  return async () => {
    await changeAudits(context, [auditId], () => (details ? [details] : []));
  };
}

/** Everything that a refused or cancelled operation must leave as it was. */
export async function readDeviceState({ device, context }: ServiceDevice, auditId: string) {
  return {
    details: await readAuditDetails(context.storage, auditId),
    paths: device.fileSystem.listFiles(),
  };
}

function sortById<T extends { id: string }>(records: T[]) {
  return [...records].sort((first, second) => first.id.localeCompare(second.id));
}

/** The audit's exchanged records, with image contents in place of the device's own paths. */
export async function readExchangedRecords({ device, context }: ServiceDevice, auditId: string) {
  const details = await readAuditDetails(context.storage, auditId);
  if (!details) return null;
  const hashFile = (path: FilePath) =>
    createHash('sha1').update(device.fileSystem.readFile(path)).digest('hex');
  return {
    audit: { ...details.audit, updatedAt: '' },
    findings: sortById(details.findings),
    responses: sortById(details.responses),
    reviews: sortById(details.reviews),
    photos: sortById(details.photos).map((photo) => ({
      ...photo,
      filePath: hashFile(photo.filePath),
      thumbnailPath: hashFile(photo.thumbnailPath),
    })),
    signatures: sortById(details.signatures).map((signature) => ({
      ...signature,
      imagePath: hashFile(signature.imagePath),
    })),
  };
}

export async function editFinding(
  { context }: ServiceDevice,
  auditId: string,
  findingId: string,
  { photos, ...changes }: Partial<FindingInput> & { photos?: PhotoContent[] },
) {
  const details = await getAuditDetails(context, auditId);
  await saveFinding(context, auditId, {
    input: { ...findingInputSchema.parse(getFinding(details, findingId)), ...changes },
    photos: photos ?? getOwnedPhotos(details, findingId),
  });
}

export function parseBundleJson(bytes: Uint8Array) {
  return JSON.parse(Buffer.from(bytes).toString());
}

export function encodeBundleJson(bundle: unknown) {
  return Buffer.from(JSON.stringify(bundle));
}
