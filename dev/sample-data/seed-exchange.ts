import { getAnswerState } from '../../src/domain/answer-state';
import type { ResponseEdit } from '../../src/domain/edit-response';
import type { ImportSummary } from '../../src/domain/exchange/import-summary';
import type { SendPurpose } from '../../src/domain/exchange/send-availability';
import { getFindingHistories } from '../../src/domain/finding-history';
import type { ExternalFile } from '../../src/platform/file-system';
import { getAuditDetails } from '../../src/services/audits/change-audit';
import { bundleExportsByPurpose } from '../../src/services/bundles/export-bundle';
import { importBundle } from '../../src/services/bundles/import-bundle';
import { createPhoto } from '../../src/services/photos/create-photo';
import { saveResponse } from '../../src/services/responses/save-response';
import { getSampleImage } from '../sample-images/sample-images';
import type { ScenarioDevice } from '../scenario-runner/environment';
import { sampleFindings } from './sample-findings';
import { seedSignature } from './seed-audit';

export interface SeedAnswersOptions extends Partial<Pick<ResponseEdit, 'note' | 'outcome'>> {
  /** By default, every finding that still needs an answer. */
  findingIds?: readonly string[];
}

/** Runs a send action and returns the file as a picker on another device would provide it. */
export async function exportBundleFile(
  device: ScenarioDevice,
  auditId: string,
  purpose: SendPurpose = 'request',
): Promise<ExternalFile> {
  if (purpose === 'response' || purpose === 'progress') {
    await seedSignature(device.context, auditId, 'auditee');
  }
  const { path } = await bundleExportsByPurpose[purpose](device.context, auditId);
  return device.exportFile(path);
}

export async function sendRequest(
  auditor: ScenarioDevice,
  auditee: ScenarioDevice,
  auditId: string,
  purpose: 'request' | 'resend' | 'closure' = 'request',
): Promise<ImportSummary> {
  return importBundle(auditee.context, await exportBundleFile(auditor, auditId, purpose));
}

/** A sample finding is answered with its own note and its "after" image. */
export async function seedAnswers(
  { context }: ScenarioDevice,
  auditId: string,
  options: SeedAnswersOptions = {},
): Promise<void> {
  for (const history of getFindingHistories(await getAuditDetails(context, auditId))) {
    const { id: findingId, description } = history.finding;
    const isSelected =
      options.findingIds?.includes(findingId) ?? getAnswerState(history) === 'unanswered';
    if (!isSelected) continue;
    const sample = sampleFindings.find((candidate) => candidate.description === description);
    const image = sample && (await getSampleImage(`${sample.hazardId}-after`));
    await saveResponse(context, auditId, {
      findingId,
      note: options.note ?? sample?.responseNote ?? 'Corrected and checked.',
      outcome: options.outcome ?? 'fixed',
      photos: image ? [await createPhoto(context, image)] : [],
    });
  }
}

/** Signs the saved answers on `auditee`, and imports them on `auditor`. */
export async function sendResponse(
  auditee: ScenarioDevice,
  auditor: ScenarioDevice,
  auditId: string,
  purpose: 'response' | 'progress' = 'response',
): Promise<ImportSummary> {
  return importBundle(auditor.context, await exportBundleFile(auditee, auditId, purpose));
}

/** Sends a request, answers all of it, and returns the signed response. */
export async function seedRound(
  auditor: ScenarioDevice,
  auditee: ScenarioDevice,
  auditId: string,
  options?: SeedAnswersOptions,
): Promise<void> {
  await sendRequest(auditor, auditee, auditId);
  await seedAnswers(auditee, auditId, options);
  await sendResponse(auditee, auditor, auditId);
}
