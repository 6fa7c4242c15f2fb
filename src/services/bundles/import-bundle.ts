import type { AuditData } from '../../domain/audit-data';
import type { Timestamp } from '../../domain/calendar-date';
import { CancelledError, UserFacingError } from '../../domain/errors';
import type { Bundle } from '../../domain/exchange/bundle';
import { findImportEntry } from '../../domain/exchange/bundle-log';
import { summarizeImport, type ImportSummary } from '../../domain/exchange/import-summary';
import { mergeBundle } from '../../domain/exchange/merge-bundle';
import { createForeignIdError, listBundleRecordIds } from '../../domain/exchange/record-ownership';
import type { FilePath } from '../../domain/file-path';
import type { ExternalFile } from '../../platform/file-system';
import { readAuditDetails } from '../../storage/audit-records';
import { hasForeignRecordId } from '../../storage/foreign-record-ids';
import { changeAudits, requireAudit } from '../audits/change-audit';
import { scaleProgress, type JobOptions } from '../files/job-progress';
import { readIntactImageSizes } from '../files/intact-image-sizes';
import { runFileJob } from '../files/run-file-job';
import { PinRequiredError } from '../pin/pin-guard';
import { runInBackground } from '../run-in-background';
import { createChangeContext, type ServiceContext } from '../service-context';
import { stageBundle, type StagedImage } from './stage-bundle';
import { storeStagedImages } from './store-staged-images';

export interface EarlierImport {
  auditTitle: string;
  importedAt: Timestamp;
}

/** If a question resolves with false, the import rejects with a CancelledError. */
export interface ImportOptions extends JobOptions {
  /** Asked when the same bundle was imported before. Without it, the import replaces. */
  confirmReplace?: (earlierImport: EarlierImport) => Promise<boolean>;
  /** Asked when the audit is locked. Without it, the import rejects with `error`. */
  requestPin?: (error: PinRequiredError) => Promise<boolean>;
}

function listImagePaths(data: AuditData | null): FilePath[] {
  if (!data) return [];
  return [
    ...data.photos.map(({ filePath }) => filePath),
    ...data.signatures.map(({ imagePath }) => imagePath),
  ];
}

/** Returns the images of `bundle` that the merge has taken into `mergedData`. */
function selectUsedImages(bundle: Bundle<StagedImage>, mergedData: AuditData): StagedImage[] {
  const usedPaths = new Set(listImagePaths(mergedData));
  return [...bundle.signatures, ...bundle.photos]
    .map(({ image }) => image)
    .filter(({ path }) => usedPaths.has(path));
}

async function runWithPin<T>(options: ImportOptions, operation: () => Promise<T>): Promise<T> {
  try {
    return await operation();
  } catch (error) {
    if (!(error instanceof PinRequiredError) || !options.requestPin) throw error;
    if (!(await options.requestPin(error))) throw new CancelledError();
    return runWithPin(options, operation);
  }
}

async function confirmReimport(
  stored: AuditData | null,
  bundleId: string,
  { confirmReplace }: ImportOptions,
): Promise<void> {
  const entry = stored && findImportEntry(stored, bundleId);
  if (!entry || !confirmReplace) return;
  const earlierImport = { auditTitle: stored.audit.title, importedAt: entry.occurredAt };
  if (!(await confirmReplace(earlierImport))) throw new CancelledError();
}

async function importStagedBundle(
  context: ServiceContext,
  bundle: Bundle<StagedImage>,
  options: ImportOptions,
): Promise<ImportSummary> {
  const auditId = bundle.audit.id;
  const snapshot = await readAuditDetails(context.storage, auditId);
  const fileSizes = await readIntactImageSizes(context, listImagePaths(snapshot));

  // A trial merge refuses a bad bundle before any question, and shows which images are needed.
  const trialData = mergeBundle(snapshot, bundle, fileSizes, createChangeContext(context));
  const images = selectUsedImages(bundle, trialData);
  if (await hasForeignRecordId(context.storage, auditId, listBundleRecordIds(bundle))) {
    throw createForeignIdError();
  }
  await confirmReimport(snapshot, bundle.bundleId, options);

  const selectedImages = new Set(images);
  async function commitMerge(): Promise<ImportSummary> {
    let dataBefore: AuditData | null = null;
    const [dataAfter] = await changeAudits(context, [auditId], ([stored = null], change) => {
      dataBefore = stored;
      const mergedData = mergeBundle(stored, bundle, fileSizes, change);
      if (selectUsedImages(bundle, mergedData).some((image) => !selectedImages.has(image))) {
        throw new UserFacingError('This audit has just changed', 'Please import the file again.');
      }
      return [mergedData];
    });
    return summarizeImport(dataBefore, requireAudit(dataAfter), bundle);
  }

  return storeStagedImages(context, images, options, () => runWithPin(options, commitMerge));
}

/** Merges the bundle in `file`. A failure or a cancellation changes nothing and leaves no file. */
export function importBundle(
  context: ServiceContext,
  file: ExternalFile,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  return runFileJob(context, async (workDirectoryPath) => {
    const bundle = await stageBundle(
      context,
      file,
      workDirectoryPath,
      scaleProgress(options, 0, 0.6),
    );
    const summary = await importStagedBundle(context, bundle, {
      ...options,
      ...scaleProgress(options, 0.6, 1),
    });
    await runInBackground('deleteImportDirectory', () =>
      context.platform.fileSystem.deleteEntry(workDirectoryPath),
    );
    return summary;
  });
}
