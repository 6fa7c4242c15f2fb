import { getAnswerState } from '../../src/domain/answer-state';
import type { ResponseEdit } from '../../src/domain/edit-response';
import type { SendPurpose } from '../../src/domain/exchange/send-availability';
import { getFindingHistories } from '../../src/domain/finding-history';
import { getAuditDetails } from '../../src/services/audits/change-audit';
import { bundleExportsByPurpose } from '../../src/services/bundles/export-bundle';
import { importBundle, type ImportOptions } from '../../src/services/bundles/import-bundle';
import type { BundleExportOptions } from '../../src/services/bundles/measure-bundle';
import { saveResponse } from '../../src/services/responses/save-response';
import { seedAudit, seedFinding, seedPhoto, seedSignature, startServices } from './seed-records';
import type { ServiceDevice } from './seed-records';

/** Runs a send action and returns the file's bytes. */
export async function exportBundleBytes(
  { device, context }: ServiceDevice,
  auditId: string,
  purpose: SendPurpose = 'request',
  options?: BundleExportOptions,
) {
  const { path } = await bundleExportsByPurpose[purpose](context, auditId, options);
  return device.fileSystem.readFile(path);
}

export function importBundleBytes(
  { device, context }: ServiceDevice,
  bytes: Uint8Array,
  options?: ImportOptions,
) {
  return importBundle(context, device.createExternalFile(bytes), options);
}

/** Signs as the auditee, then returns the bytes of a response or a progress update. */
export async function exportSignedResponse(
  auditee: ServiceDevice,
  auditId: string,
  { purpose = 'response', signerName = 'Sample Foreman' }: ResponseOptions = {},
) {
  await seedSignature(auditee, auditId, signerName);
  return exportBundleBytes(auditee, auditId, purpose);
}

interface ResponseOptions {
  purpose?: 'response' | 'progress';
  signerName?: string;
}

/** Exports on `auditor`, imports on `auditee`, and returns the import's summary. */
export async function sendRequest(
  auditor: ServiceDevice,
  auditee: ServiceDevice,
  auditId: string,
  purpose: 'request' | 'resend' | 'closure' = 'request',
) {
  return importBundleBytes(auditee, await exportBundleBytes(auditor, auditId, purpose));
}

/** Signs and exports on `auditee`, imports on `auditor`, and returns the import's summary. */
export async function sendResponse(
  auditee: ServiceDevice,
  auditor: ServiceDevice,
  auditId: string,
  options?: ResponseOptions,
) {
  return importBundleBytes(auditor, await exportSignedResponse(auditee, auditId, options));
}

type AnswerOptions = Partial<Pick<ResponseEdit, 'note' | 'outcome'>> & { photoCount?: number };

export async function answerFinding(
  auditee: ServiceDevice,
  auditId: string,
  findingId: string,
  { note = 'Guard fitted', outcome = 'fixed', photoCount = 0 }: AnswerOptions = {},
) {
  const photos = [];
  while (photos.length < photoCount) photos.push(await seedPhoto(auditee));
  await saveResponse(auditee.context, auditId, { findingId, note, outcome, photos });
}

/** Answers every finding that still needs an answer. */
export async function answerFindings(
  auditee: ServiceDevice,
  auditId: string,
  options?: AnswerOptions,
) {
  for (const history of getFindingHistories(await getAuditDetails(auditee.context, auditId))) {
    if (getAnswerState(history) !== 'unanswered') continue;
    await answerFinding(auditee, auditId, history.finding.id, options);
  }
}

/** Starts two devices. The auditor's has a signed audit of two findings that is not sent yet. */
export async function startExchange({ photoCount = 0 } = {}) {
  const auditor = await startServices();
  const auditee = await startServices();
  const auditId = await seedAudit(auditor);
  const firstId = await seedFinding(auditor, auditId, { description: 'Guard missing', photoCount });
  const secondId = await seedFinding(auditor, auditId, { description: 'Exit blocked', photoCount });
  await seedSignature(auditor, auditId);
  return { auditor, auditee, auditId, firstId, secondId };
}

/** Returns the request of a new `startExchange`. */
export async function createRequestBytes() {
  const { auditor, auditId } = await startExchange();
  return exportBundleBytes(auditor, auditId);
}

/** As `startExchange`, after the auditor has imported an answer to both findings. */
export async function startAnsweredExchange({ photoCount = 0 } = {}) {
  const exchange = await startExchange({ photoCount });
  const { auditor, auditee, auditId } = exchange;
  await sendRequest(auditor, auditee, auditId);
  await answerFindings(auditee, auditId, { photoCount });
  await sendResponse(auditee, auditor, auditId);
  return exchange;
}
