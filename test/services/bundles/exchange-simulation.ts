import fc from 'fast-check';

import { getSendBlocker, type SendPurpose } from '../../../src/domain/exchange/send-availability';
import { isActive, isOpen } from '../../../src/domain/finding-state';
import { closeAudit } from '../../../src/services/audits/close-audit';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { reopenAudit } from '../../../src/services/audits/reopen-audit';
import { deleteFinding } from '../../../src/services/findings/delete-finding';
import { reviewFinding } from '../../../src/services/reviews/review-finding';
import { readAuditDetails } from '../../../src/storage/audit-records';
import {
  answerFinding,
  answerFindings,
  exportBundleBytes,
  exportSignedResponse,
  importBundleBytes,
  startExchange,
} from '../../support/exchange';
import { seedFinding, seedPhoto, seedSignature, startServices } from '../../support/seed-records';
import type { ServiceDevice } from '../../support/seed-records';
import { createRestorePoint, editFinding } from './device-state';

/** Imports `bytes` on `recipient`. A property passes its own, to check each import. */
export type Deliver = (
  recipient: ServiceDevice,
  bytes: Uint8Array,
  auditId: string,
) => Promise<unknown>;

const weightedSteps = [
  { name: 'addFinding', weight: 1 },
  { name: 'editFinding', weight: 2 },
  { name: 'withdrawFinding', weight: 1 },
  { name: 'approve', weight: 1 },
  { name: 'flag', weight: 3 },
  { name: 'closeOrReopen', weight: 1 },
  { name: 'sendRequest', weight: 5 },
  { name: 'deliverRequest', weight: 4 },
  { name: 'answer', weight: 2 },
  { name: 'sendResponse', weight: 5 },
  { name: 'deliverResponse', weight: 4 },
  { name: 'rollBackAuditor', weight: 1 },
  { name: 'rollBackAuditee', weight: 1 },
] as const;

type StepName = (typeof weightedSteps)[number]['name'];

/** `index` selects the finding, the file, the auditee or the restore point. */
export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      ...weightedSteps.map(({ name, weight }) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    index: fc.noBias(fc.nat(59)),
  }),
  { minLength: 18, maxLength: 26 },
);

function selectElement<T>(elements: readonly T[], index: number) {
  return elements[index % elements.length];
}

/** One auditor and two auditees, who all start with the first request. */
class ExchangeSimulation {
  readonly requests: Uint8Array[] = [];
  readonly responses: Uint8Array[] = [];
  private readonly restorePoints = new Map<ServiceDevice, (() => Promise<void>)[]>();

  constructor(
    readonly auditId: string,
    readonly auditor: ServiceDevice,
    readonly auditees: [ServiceDevice, ServiceDevice],
    private readonly deliver: Deliver,
  ) {}

  async runStep(name: StepName, index: number) {
    const { auditor, auditId } = this;
    const auditee = this.auditees[index % 3 === 0 ? 1 : 0];
    for (const phone of [auditor, ...this.auditees]) phone.device.advanceClock(60_000);
    await this.addRestorePoint(auditor);
    await this.addRestorePoint(auditee);

    if (name === 'sendRequest') await this.sendRequest();
    else if (name === 'sendResponse') await this.sendResponse(auditee, index);
    else if (name === 'answer') await this.answer(auditee, index);
    else if (name === 'closeOrReopen') await this.closeOrReopen();
    else if (name === 'deliverRequest' || name === 'deliverResponse') {
      const isRequest = name === 'deliverRequest';
      const files = isRequest ? this.requests : this.responses;
      const bytes = index % 2 === 0 ? files.at(-1) : selectElement(files, index);
      if (bytes) await this.deliver(isRequest ? auditee : auditor, bytes, auditId);
    } else if (name === 'rollBackAuditor' || name === 'rollBackAuditee') {
      const phone = name === 'rollBackAuditor' ? auditor : auditee;
      await selectElement(this.restorePoints.get(phone) ?? [], index)?.();
    } else await this.changeFinding(name, index);
  }

  async sendRequest() {
    await this.signIfDraft();
    const details = await getAuditDetails(this.auditor.context, this.auditId);
    const purposes: SendPurpose[] = ['request', 'closure', 'resend'];
    const purpose = purposes.find((candidate) => !getSendBlocker(details, candidate));
    this.requests.push(await exportBundleBytes(this.auditor, this.auditId, purpose));
  }

  private async addRestorePoint(phone: ServiceDevice) {
    const restore = await createRestorePoint(phone, this.auditId);
    this.restorePoints.set(phone, [...(this.restorePoints.get(phone) ?? []), restore]);
  }

  private async signIfDraft() {
    const { audit } = await getAuditDetails(this.auditor.context, this.auditId);
    if (audit.status === 'draft') await seedSignature(this.auditor, this.auditId);
  }

  private async changeFinding(name: StepName, index: number) {
    const { auditor, auditId } = this;
    await reopenAudit(auditor.context, auditId);
    const { findings } = await getAuditDetails(auditor.context, auditId);
    const findingId = selectElement(findings.filter(isActive), index)?.id;
    if (name === 'addFinding' || !findingId) {
      await seedFinding(auditor, auditId, { photoCount: index % 2 });
    } else if (name === 'editFinding') {
      const photos = index % 2 === 0 ? [await seedPhoto(auditor)] : undefined;
      await editFinding(auditor, auditId, findingId, { description: `Edit ${index}`, photos });
    } else if (name === 'withdrawFinding') {
      await deleteFinding(auditor.context, auditId, findingId);
    } else {
      await this.signIfDraft();
      const decision = name === 'flag' ? 'flagged' : 'approved';
      const photos = index % 4 === 0 ? [await seedPhoto(auditor)] : [];
      await reviewFinding(auditor.context, auditId, {
        findingId,
        decision,
        note: `Note ${index}`,
        photos,
      });
    }
  }

  private async closeOrReopen() {
    const { auditor, auditId } = this;
    const { audit, findings } = await getAuditDetails(auditor.context, auditId);
    if (audit.status === 'closed') return reopenAudit(auditor.context, auditId);
    await this.signIfDraft();
    for (const { id: findingId } of findings.filter(isOpen)) {
      await reviewFinding(auditor.context, auditId, { findingId, decision: 'approved', note: '' });
    }
    await closeAudit(auditor.context, auditId);
  }

  private async answer(auditee: ServiceDevice, index: number) {
    const { audit, findings } = await getAuditDetails(auditee.context, this.auditId);
    const finding = selectElement(findings.filter(isOpen), index);
    if (!finding || audit.status === 'closed') return;
    const answer = { note: `Answer ${index}`, photoCount: index % 2 };
    await answerFinding(auditee, this.auditId, finding.id, answer);
  }

  private async sendResponse(auditee: ServiceDevice, index: number) {
    const { auditId } = this;
    await this.answer(auditee, index);
    const isClosed = (await readAuditDetails(auditee.context.storage, auditId))?.audit.closedAt;
    const purpose = index % 2 === 0 ? 'response' : 'progress';
    if (purpose === 'response' && !isClosed) await answerFindings(auditee, auditId);
    const details = await getAuditDetails(auditee.context, auditId);
    if (getSendBlocker(details, purpose)?.code === 'needsAuditeeSignature') {
      const signerName = `Auditee ${this.auditees.indexOf(auditee)}`;
      this.responses.push(await exportSignedResponse(auditee, auditId, { purpose, signerName }));
    } else if (!getSendBlocker(details, 'resend')) {
      this.responses.push(await exportBundleBytes(auditee, auditId, 'resend'));
    }
  }
}

export async function simulateExchange(
  steps: readonly { name: StepName; index: number }[],
  deliver: Deliver = (recipient, bytes) => importBundleBytes(recipient, bytes),
) {
  const { auditor, auditee, auditId } = await startExchange({ photoCount: 1 });
  const auditees: [ServiceDevice, ServiceDevice] = [auditee, await startServices()];
  const simulation = new ExchangeSimulation(auditId, auditor, auditees, deliver);
  const firstRequest = await exportBundleBytes(auditor, auditId);
  simulation.requests.push(firstRequest);
  for (const phone of auditees) await importBundleBytes(phone, firstRequest);
  for (const { name, index } of steps) await simulation.runStep(name, index);
  return simulation;
}
