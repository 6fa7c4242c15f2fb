import { randomUUID } from 'node:crypto';

import { getAuditDetails } from '../../../src/services/audits/change-audit';
import {
  answerFinding,
  importBundleBytes,
  sendRequest,
  sendResponse,
  startExchange,
} from '../../support/exchange';
import { startServices } from '../../support/seed-records';
import {
  createRestorePoint,
  editFinding,
  encodeBundleJson,
  parseBundleJson,
  readDeviceState,
} from './device-state';
import { startWithResponse } from './pending-bundles';

describe('a response', () => {
  it.each(['a device without the audit', "the auditee's device"])(
    'has no matching audit on %s',
    async (name) => {
      const { auditee, response } = await startWithResponse();
      const recipient = name === "the auditee's device" ? auditee : await startServices();

      await expect(importBundleBytes(recipient, response)).rejects.toMatchObject({
        title: 'No matching audit',
      });
    },
  );

  it("cannot change a finding's text or approve it", async () => {
    const { auditor, auditId, request, response } = await startWithResponse();
    const { findings: expectedFindings } = await getAuditDetails(auditor.context, auditId);
    const findings = parseBundleJson(request).findings.map((finding: { revision: number }) => ({
      ...finding,
      description: 'Nothing wrong',
      reviewState: 'approved',
      revision: finding.revision + 1,
    }));
    const bundle = { ...parseBundleJson(response), findings, findingStates: findings };

    await importBundleBytes(auditor, encodeBundleJson(bundle));

    expect((await getAuditDetails(auditor.context, auditId)).findings).toEqual(expectedFindings);
  });

  it("is refused if it reuses the id of a finding's photo", async () => {
    const { auditor, request, response } = await startWithResponse();
    const bundle = parseBundleJson(response);
    bundle.photos[0].id = parseBundleJson(request).photos[0].id;

    await expect(importBundleBytes(auditor, encodeBundleJson(bundle))).rejects.toThrow(
      'belongs to another record',
    );
  });

  it('cannot change a response that is already stored', async () => {
    const { auditor, auditId, response } = await startWithResponse();
    await importBundleBytes(auditor, response);
    const expected = await readDeviceState(auditor, auditId);
    const bundle = parseBundleJson(response);
    Object.assign(bundle.responses[0], {
      note: 'Rewritten',
      revision: bundle.responses[0].revision + 1,
    });

    await importBundleBytes(auditor, encodeBundleJson(bundle));

    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it('counts the answers to unknown findings and imports the rest', async () => {
    const { auditor, response } = await startWithResponse();
    const bundle = parseBundleJson(response);
    bundle.responses[0].findingId = randomUUID();

    const summary = await importBundleBytes(auditor, encodeBundleJson(bundle));

    expect(summary).toMatchObject({
      newResponseCount: 1,
      unmatchedResponseCount: 1,
      newPhotoCount: 1,
    });
  });

  it('leaves a draft audit a draft', async () => {
    const { auditor, auditId, firstId, response } = await startWithResponse();
    await editFinding(auditor, auditId, firstId, { description: 'Edited' });

    expect(await importBundleBytes(auditor, response)).toMatchObject({
      newResponseCount: 2,
      status: 'draft',
    });
  });

  it('delivers an answer that was rewritten after the auditee was rolled back', async () => {
    const { auditor, auditee, auditId, firstId } = await startExchange();
    await sendRequest(auditor, auditee, auditId);
    await answerFinding(auditee, auditId, firstId, { note: 'First text', photoCount: 1 });
    const restore = await createRestorePoint(auditee, auditId);
    await sendResponse(auditee, auditor, auditId, { purpose: 'progress' });
    await restore();
    await answerFinding(auditee, auditId, firstId, { note: 'Second text' });

    await sendResponse(auditee, auditor, auditId, { purpose: 'progress' });

    const { responses } = await getAuditDetails(auditor.context, auditId);
    expect(responses.map(({ note }) => note)).toEqual(['First text', 'Second text']);
  });
});
