import { formatByteSize } from '../../domain/byte-size';
import { createOverLimitError } from '../../domain/exchange/bundle-errors';
import { describeBundle, type BundleDescription } from '../../domain/exchange/bundle-log';
import { assertUnchangedSince, prepareSend } from '../../domain/exchange/prepare-send';
import type { SendPurpose } from '../../domain/exchange/send-availability';
import { createAuditFileName } from '../../domain/export-file-name';
import { joinPath, type FilePath } from '../../domain/file-path';
import { bundleFileExtension, maxBundleByteCount } from '../../formats/bundle/bundle-format';
import { writeBundle } from '../../formats/bundle/write-bundle';
import { changeAudit, getAuditDetails } from '../audits/change-audit';
import { assertFreeSpace } from '../files/free-space';
import { reportProgress, scaleProgress, type JobOptions } from '../files/job-progress';
import { runFileJob } from '../files/run-file-job';
import { createImageReader } from '../photos/photo-reduction';
import { assertAuditUnlocked } from '../pin/pin-guard';
import { createChangeContext, type ServiceContext } from '../service-context';
import { measureBundle, type BundleExportOptions, type MeasuredBundle } from './measure-bundle';

export interface ExportedBundle extends BundleDescription {
  /** In the cache directory. The file stays until the next launch. */
  path: FilePath;
  byteCount: number;
  auditTitle: string;
  /** The findings with a photo that was left out, because its file is missing. */
  missingPhotoFindingNumbers: number[];
}

function getFileNameSuffix({ purpose, roundNumber }: BundleDescription): string {
  if (purpose === 'closure') return 'Close-out notice';
  const label = { request: 'Request', response: 'Response', progress: 'Progress update' }[purpose];
  return roundNumber > 1 ? `${label} round ${roundNumber}` : label;
}

/** Returns the size of the file in bytes. */
async function writeBundleFile(
  context: ServiceContext,
  { bundle, reduction }: MeasuredBundle,
  filePath: FilePath,
  options: JobOptions,
): Promise<number> {
  const { fileSystem } = context.platform;
  const readPhoto = createImageReader(context, reduction);
  let byteCount = 0;
  let photoCount = 0;
  await writeBundle(bundle, {
    async appendBytes(bytes) {
      await fileSystem.appendBytes(filePath, bytes);
      byteCount += bytes.length;
    },
    loadSignature: async ({ path }) => ({ base64: await fileSystem.readBase64(path) }),
    async loadPhoto({ path }) {
      await reportProgress(options, photoCount / bundle.photos.length);
      photoCount += 1;
      const image = await readPhoto(path);
      if (!image) throw new Error(`path ${path} is not in the reduction plan`);
      return image;
    },
  });
  await reportProgress(options, 1);
  return byteCount;
}

/** Writes the file of the send action `purpose`, and only then records it as sent. */
function exportBundle(
  context: ServiceContext,
  auditId: string,
  purpose: SendPurpose,
  options: BundleExportOptions = {},
): Promise<ExportedBundle> {
  return runFileJob(context, async (workDirectoryPath) => {
    const details = await getAuditDetails(context, auditId);
    assertAuditUnlocked(context, details.audit);
    const prepared = prepareSend(details, purpose, createChangeContext(context));
    const measured = await measureBundle(context, prepared, {
      ...options,
      ...scaleProgress(options, 0, 0.1),
    });
    if (measured.estimatedByteCount > maxBundleByteCount) {
      throw createOverLimitError(formatByteSize(maxBundleByteCount));
    }
    await assertFreeSpace(context, measured.estimatedByteCount);

    const description = describeBundle(measured.bundle);
    const fileName = createAuditFileName(
      details,
      bundleFileExtension,
      getFileNameSuffix(description),
    );
    const path = joinPath(workDirectoryPath, fileName);
    const byteCount = await writeBundleFile(
      context,
      measured,
      path,
      scaleProgress(options, 0.1, 1),
    );

    await changeAudit(context, auditId, (current) => {
      assertUnchangedSince(details, current);
      return prepared.sentData;
    });
    const { missingPhotoFindingNumbers } = measured;
    const auditTitle = details.audit.title;
    return { ...description, path, byteCount, auditTitle, missingPhotoFindingNumbers };
  });
}

type BundleExport = (
  context: ServiceContext,
  auditId: string,
  options?: BundleExportOptions,
) => Promise<ExportedBundle>;

/** Starts a round: every open finding after a signing, and otherwise the flagged ones. */
export const exportRequestBundle: BundleExport = (context, auditId, options) =>
  exportBundle(context, auditId, 'request', options);

/** "Send again", for either role. Keeps the round and sends no new answer. */
export const resendBundle: BundleExport = (context, auditId, options) =>
  exportBundle(context, auditId, 'resend', options);

export const exportClosureBundle: BundleExport = (context, auditId, options) =>
  exportBundle(context, auditId, 'closure', options);

/** Needs an answer to every open finding, and a new auditee signature. */
export const exportResponseBundle: BundleExport = (context, auditId, options) =>
  exportBundle(context, auditId, 'response', options);

/** A progress update: the answers so far. Needs a new auditee signature. */
export const exportPartialResponseBundle: BundleExport = (context, auditId, options) =>
  exportBundle(context, auditId, 'progress', options);

export const bundleExportsByPurpose: Record<SendPurpose, BundleExport> = {
  request: exportRequestBundle,
  resend: resendBundle,
  closure: exportClosureBundle,
  response: exportResponseBundle,
  progress: exportPartialResponseBundle,
};
