import { randomUUID } from 'node:crypto';

import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { closeAudit } from '../../../src/services/audits/close-audit';
import { createFollowUp } from '../../../src/services/audits/create-follow-up';
import { deleteAudit } from '../../../src/services/audits/delete-audit';
import { reopenAudit } from '../../../src/services/audits/reopen-audit';
import {
  exportClosureBundle,
  exportPartialResponseBundle,
  exportRequestBundle,
  exportResponseBundle,
  resendBundle,
} from '../../../src/services/bundles/export-bundle';
import { saveLocation } from '../../../src/services/directory/save-location';
import { shareAuditWorkbook } from '../../../src/services/exports/export-audit-workbook';
import { changeDueDates } from '../../../src/services/findings/change-due-dates';
import { deleteFinding } from '../../../src/services/findings/delete-finding';
import { reorderFindings } from '../../../src/services/findings/reorder-findings';
import { lockAudit } from '../../../src/services/pin/lock-audit';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { removeAuditLock } from '../../../src/services/pin/remove-audit-lock';
import { setPin } from '../../../src/services/pin/set-pin';
import { verifyPin } from '../../../src/services/pin/verify-pin';
import { approveWithoutResponse } from '../../../src/services/reviews/approve-without-response';
import { reviewFinding } from '../../../src/services/reviews/review-finding';
import {
  deleteSeverity,
  moveSeverity,
  saveSeverity,
} from '../../../src/services/settings/severities';
import { readAllData } from '../../support/backup-actions';
import { severityIds } from '../../support/builders';
import {
  answerFinding,
  exportBundleBytes,
  importBundleBytes,
  startAnsweredExchange,
} from '../../support/exchange';
import { correctPin, seedLockedAudit } from '../../support/pin-actions';
import {
  seedAudit,
  seedFinding,
  seedSignature,
  startServices,
  type ServiceDevice,
} from '../../support/seed-records';

type Change = (phone: ServiceDevice) => Promise<unknown>;

describe('a locked audit', () => {
  let exchange: Awaited<ReturnType<typeof startAnsweredExchange>>;
  let auditId: string;
  let findingId: string;
  let requestBytes: Uint8Array;
  let responseBytes: Uint8Array;

  // The tests share this state, because each one checks that it changes nothing.
  beforeAll(async () => {
    exchange = await startAnsweredExchange();
    ({ auditId, firstId: findingId } = exchange);
    requestBytes = await exportBundleBytes(exchange.auditor, auditId, 'resend');
    responseBytes = await exportBundleBytes(exchange.auditee, auditId, 'resend');
    for (const { context } of [exchange.auditor, exchange.auditee]) {
      await setPin(context, correctPin);
      await lockAudit(context, auditId);
    }
  });

  async function expectRejection(phone: ServiceDevice, change: Change) {
    const expectedData = await readAllData(phone);
    await expect(change(phone)).rejects.toThrow(PinRequiredError);
    expect(await readAllData(phone)).toEqual(expectedData);
  }

  const auditorChanges: Record<string, Change> = {
    saveAudit: (phone) =>
      seedAudit(phone, { id: auditId, locationId: randomUUID(), contactId: randomUUID() }),
    signAudit: (phone) => seedSignature(phone, auditId),
    closeAudit: ({ context }) => closeAudit(context, auditId),
    reopenAudit: ({ context }) => reopenAudit(context, auditId),
    deleteAudit: ({ context }) => deleteAudit(context, auditId),
    removeAuditLock: ({ context }) => removeAuditLock(context, auditId),
    saveFinding: (phone) => seedFinding(phone, auditId),
    deleteFinding: ({ context }) => deleteFinding(context, auditId, findingId),
    reorderFindings: ({ context }) =>
      reorderFindings(context, auditId, [exchange.secondId, findingId]),
    changeDueDates: ({ context }) =>
      changeDueDates(context, auditId, { findingIds: new Set([findingId]), dueDate: '2027-03-01' }),
    reviewFinding: ({ context }) =>
      reviewFinding(context, auditId, { findingId, decision: 'approved', note: '', photos: [] }),
    approveWithoutResponse: ({ context }) =>
      approveWithoutResponse(context, auditId, { findingId, note: 'Checked', photos: [] }),
    async createFollowUp({ context }) {
      const { audit } = await getAuditDetails(context, auditId);
      return createFollowUp(context, {
        previousAuditId: auditId,
        input: { ...audit, id: randomUUID(), locationId: randomUUID(), contactId: randomUUID() },
        decisions: new Map([[findingId, { kind: 'fixed' }]]),
      });
    },
    exportRequestBundle: ({ context }) => exportRequestBundle(context, auditId),
    resendBundle: ({ context }) => resendBundle(context, auditId),
    exportClosureBundle: ({ context }) => exportClosureBundle(context, auditId),
    importBundle: (phone) => importBundleBytes(phone, responseBytes),
  };

  const auditeeChanges: Record<string, Change> = {
    saveResponse: (phone) => answerFinding(phone, auditId, findingId),
    signAudit: (phone) => seedSignature(phone, auditId),
    exportResponseBundle: ({ context }) => exportResponseBundle(context, auditId),
    exportPartialResponseBundle: ({ context }) => exportPartialResponseBundle(context, auditId),
    importBundle: (phone) => importBundleBytes(phone, requestBytes),
  };

  it.each(Object.entries(auditorChanges))('rejects %s from the auditor', (_name, change) =>
    expectRejection(exchange.auditor, change),
  );

  it.each(Object.entries(auditeeChanges))('rejects %s from the auditee', (_name, change) =>
    expectRejection(exchange.auditee, change),
  );

  it('can be exported without the PIN', async () => {
    await shareAuditWorkbook(exchange.auditor.context, auditId);

    expect(exchange.auditor.device.sharedFiles).toHaveLength(1);
  });
});

it("does not accept one audit's authorization for another", async () => {
  const phone = await startServices();
  const authorizedAuditId = await seedLockedAudit(phone);
  const otherAuditId = await seedAudit(phone);
  await lockAudit(phone.context, otherAuditId);
  await verifyPin(phone.context, correctPin, authorizedAuditId);

  await expect(deleteAudit(phone.context, otherAuditId)).rejects.toThrow(PinRequiredError);
});

describe('severities', () => {
  const severityChanges: Record<string, Change> = {
    saveSeverity: ({ context }) =>
      saveSeverity(context, { id: severityIds.high, name: 'Critical', defaultDueDays: 1 }),
    moveSeverity: ({ context }) => moveSeverity(context, severityIds.high, 0),
    deleteSeverity: ({ context }) => deleteSeverity(context, severityIds.high),
  };

  it.each(Object.entries(severityChanges))(
    'rejects %s while an audit is locked',
    async (_name, change) => {
      const phone = await startServices();
      await seedLockedAudit(phone);

      await expect(change(phone)).rejects.toThrow(PinRequiredError);
    },
  );

  it('needs no PIN while no audit is locked', async () => {
    const { context } = await startServices();
    await setPin(context, correctPin);

    await expect(moveSeverity(context, severityIds.high, 0)).resolves.toBeUndefined();
  });
});

it("requires the PIN to rename a locked audit's location", async () => {
  const phone = await startServices();
  const auditId = await seedAudit(phone);
  await setPin(phone.context, correctPin);
  await lockAudit(phone.context, auditId);
  const { audit } = await getAuditDetails(phone.context, auditId);
  const location = { id: audit.locationId, name: 'Another site', address: '', notes: '' };

  await expect(saveLocation(phone.context, location)).rejects.toThrow(PinRequiredError);
});
