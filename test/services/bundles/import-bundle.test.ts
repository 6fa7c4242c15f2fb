import { randomUUID } from 'node:crypto';

import { countAnswers } from '../../../src/domain/answer-state';
import { getFinding, updateAudit } from '../../../src/domain/audit-data';
import { CancelledError, LowStorageError } from '../../../src/domain/errors';
import { changeAudit, getAuditDetails } from '../../../src/services/audits/change-audit';
import { importBundle } from '../../../src/services/bundles/import-bundle';
import { PinRequiredError } from '../../../src/services/pin/pin-guard';
import { updateSettings } from '../../../src/services/settings/update-settings';
import { readSeverities, writeSeverities } from '../../../src/storage/settings-records';
import {
  answerFinding,
  answerFindings,
  exportBundleBytes,
  exportSignedResponse,
  importBundleBytes,
  sendRequest,
  sendResponse,
  startAnsweredExchange,
  startExchange,
} from '../../support/exchange';
import { seedAudit, seedFinding, seedSignature, startServices } from '../../support/seed-records';
import { convertToJpeg } from '../../support/test-images';
import {
  createRestorePoint,
  editFinding,
  encodeBundleJson,
  parseBundleJson,
  readDeviceState,
} from './device-state';

/** The request has been written, and not imported yet. */
async function startWithRequest() {
  const exchange = await startExchange({ photoCount: 1 });
  return { ...exchange, request: await exportBundleBytes(exchange.auditor, exchange.auditId) };
}

/** The response has been written, and not imported yet. */
async function startWithResponse() {
  const exchange = await startWithRequest();
  const { auditee, auditId, request } = exchange;
  await importBundleBytes(auditee, request);
  await answerFindings(auditee, auditId, { photoCount: 1 });
  return { ...exchange, response: await exportSignedResponse(auditee, auditId) };
}

describe('a request', () => {
  it("shows the sender's settings instead of the recipient's", async () => {
    const { auditor, auditee, auditId, firstId } = await startExchange();
    const severities = await readSeverities(auditor.context.storage);
    await writeSeverities(
      auditor.context.storage,
      severities.map((one) => ({ ...one, name: `S${one.rank}` })),
    );
    await updateSettings(auditor.context, { findingLabel: 'Hazard' });

    await sendRequest(auditor, auditee, auditId);

    const received = await getAuditDetails(auditee.context, auditId);
    expect(received.profile).toMatchObject({
      findingLabel: 'Hazard',
      location: { name: 'North Quay Yard' },
    });
    expect(getFinding(received, firstId).senderSeverity).toEqual({
      name: 'S1',
      index: 1,
      count: 3,
    });
  });

  it('preserves 30 unsent answers when it corrects a finding', async () => {
    const { auditor, auditee, auditId, firstId } = await startExchange();
    for (let count = 2; count < 30; count += 1) await seedFinding(auditor, auditId);
    await seedSignature(auditor, auditId);
    await sendRequest(auditor, auditee, auditId);
    await answerFindings(auditee, auditId);
    const { responses: expectedResponses } = await getAuditDetails(auditee.context, auditId);
    await editFinding(auditor, auditId, firstId, { description: 'Both guards missing' });
    await seedSignature(auditor, auditId);

    await sendRequest(auditor, auditee, auditId);

    const received = await getAuditDetails(auditee.context, auditId);
    expect(received.responses).toEqual(expectedResponses);
    expect(countAnswers(received)).toMatchObject({ unsentCount: 29, unansweredCount: 1 });
  });

  it('removes a photo that the corrected finding no longer names', async () => {
    const { auditor, auditee, auditId, firstId, secondId, request } = await startWithRequest();
    await importBundleBytes(auditee, request);
    await editFinding(auditor, auditId, firstId, { photos: [] });
    await seedSignature(auditor, auditId);

    await sendRequest(auditor, auditee, auditId);

    const { photos } = await getAuditDetails(auditee.context, auditId);
    expect(photos.map(({ ownerId }) => ownerId)).toEqual([secondId]);
  });

  it("reaches the auditee after the auditor's data was rolled back", async () => {
    const { auditor, auditee, auditId, firstId } = await startExchange();
    const restore = await createRestorePoint(auditor, auditId);
    for (const description of ['First edit', 'Second edit']) {
      await editFinding(auditor, auditId, firstId, { description });
      await seedSignature(auditor, auditId);
      await sendRequest(auditor, auditee, auditId);
    }
    await restore();
    auditor.device.advanceClock(60_000);
    await editFinding(auditor, auditId, firstId, { description: 'After the restore' });
    await seedSignature(auditor, auditId);

    await sendRequest(auditor, auditee, auditId);

    const received = await getAuditDetails(auditee.context, auditId);
    expect(getFinding(received, firstId).description).toBe('After the restore');
  });

  it.each([
    ['first', [0, 1]],
    ['last', [1, 0]],
  ])('keeps the larger copy of a photo that arrives %s', async (_position, indexes) => {
    const { auditee, auditId, request } = await startWithRequest();
    const reduced = parseBundleJson(request);
    for (const photo of reduced.photos) {
      const { bytes } = await convertToJpeg(Buffer.from(photo.data, 'base64'), 32, 0.6);
      photo.data = bytes.toString('base64');
    }

    for (const index of indexes) {
      await importBundleBytes(auditee, index === 0 ? request : encodeBundleJson(reduced));
    }

    const { photos } = await getAuditDetails(auditee.context, auditId);
    expect(photos.map(({ width }) => width)).toEqual([64, 64]);
  });

  it("leaves the owned audit unchanged if it is one's own", async () => {
    const { auditor, auditId, request } = await startWithRequest();
    const expected = await readDeviceState(auditor, auditId);

    await expect(importBundleBytes(auditor, request)).rejects.toMatchObject({
      title: 'You created this audit',
    });

    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it("is refused if it uses the id of another audit's finding", async () => {
    const { auditee, firstId, request } = await startWithRequest();
    await seedFinding(auditee, await seedAudit(auditee), { id: firstId });

    await expect(importBundleBytes(auditee, request)).rejects.toThrow('belongs to another record');
  });

  it('imports after it was saved again with indentation, CRLF and a byte order mark', async () => {
    const { auditee, request } = await startWithRequest();
    const text = `\uFEFF${JSON.stringify(parseBundleJson(request), null, 2).replaceAll('\n', '\r\n')}`;

    expect(await importBundleBytes(auditee, Buffer.from(text))).toMatchObject({ newPhotoCount: 2 });
  });

  it('never uses a path from the file', async () => {
    const { auditee, auditId, request } = await startWithRequest();
    const bundle = parseBundleJson(request);
    const path = `documents/images/${randomUUID()}.jpg`;
    Object.assign(bundle.photos[0], { filePath: path, thumbnailPath: path, image: { path } });

    await importBundleBytes(auditee, encodeBundleJson(bundle));

    expect(JSON.stringify(await readDeviceState(auditee, auditId))).not.toContain(path);
  });
});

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

describe('importing the same bundle again', () => {
  it('asks only the second time', async () => {
    const { auditee, request } = await startWithRequest();
    const confirmReplace = jest.fn(async () => true);

    await importBundleBytes(auditee, request, { confirmReplace });
    await importBundleBytes(auditee, request, { confirmReplace });

    expect(confirmReplace).toHaveBeenCalledTimes(1);
  });

  it('leaves nothing behind if the user declines', async () => {
    const { auditee, auditId, request } = await startWithRequest();
    await importBundleBytes(auditee, request);
    const expected = await readDeviceState(auditee, auditId);

    const result = importBundleBytes(auditee, request, { confirmReplace: async () => false });

    await expect(result).rejects.toBeInstanceOf(CancelledError);
    expect(await readDeviceState(auditee, auditId)).toEqual(expected);
  });

  it('restores image files that have gone missing', async () => {
    const { auditee, auditId, request } = await startWithRequest();
    await importBundleBytes(auditee, request);
    await auditee.device.fileSystem.deleteEntry('documents/images');

    await importBundleBytes(auditee, request);

    const { photos, signatures } = await getAuditDetails(auditee.context, auditId);
    const paths = [...photos.map((one) => one.filePath), ...signatures.map((one) => one.imagePath)];
    expect(paths.map((path) => auditee.device.fileSystem.hasFile(path))).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('does not move a reviewed audit back to responded', async () => {
    const { auditor, auditee, auditId } = await startAnsweredExchange();
    await changeAudit(auditor.context, auditId, (data) =>
      updateAudit(data, { status: 'in_review' }),
    );

    const summary = await importBundleBytes(
      auditor,
      await exportBundleBytes(auditee, auditId, 'resend'),
    );

    expect(summary.status).toBe('in_review');
  });
});

describe('a locked audit', () => {
  async function startLocked() {
    const exchange = await startWithResponse();
    await changeAudit(exchange.auditor.context, exchange.auditId, (data) =>
      updateAudit(data, { lockedByPin: true }),
    );
    return exchange;
  }

  it('refuses the import without the PIN', async () => {
    const { auditor, auditId, response } = await startLocked();
    const expected = await readDeviceState(auditor, auditId);

    await expect(importBundleBytes(auditor, response)).rejects.toBeInstanceOf(PinRequiredError);

    expect(await readDeviceState(auditor, auditId)).toEqual(expected);
  });

  it('continues after the PIN without reading the file again', async () => {
    const { auditor, response } = await startLocked();
    const copyFile = jest.spyOn(auditor.context.platform.fileSystem, 'copyFile');

    const summary = await importBundleBytes(auditor, response, {
      requestPin: async ({ scope }) => auditor.context.authorizedPinScopes.add(scope).has(scope),
    });

    expect(summary.status).toBe('responded');
    expect(copyFile).toHaveBeenCalledTimes(1);
  });
});

describe('an import that does not finish', () => {
  it.each([0, 0.6, 0.8, 1])(
    'leaves nothing behind when cancelled at progress %d',
    async (threshold) => {
      const { auditee, auditId, request } = await startWithRequest();
      const expected = await readDeviceState(auditee, auditId);
      const controller = new AbortController();

      const result = importBundleBytes(auditee, request, {
        signal: controller.signal,
        onProgress: (fraction) => fraction >= threshold && controller.abort(),
      });

      await expect(result).rejects.toBeInstanceOf(CancelledError);
      expect(await readDeviceState(auditee, auditId)).toEqual(expected);
    },
  );

  it.each([0.5, 1.1])(
    'leaves nothing behind when the free space is %d times the file',
    async (factor) => {
      const { auditee, auditId, request } = await startWithRequest();
      const expected = await readDeviceState(auditee, auditId);
      auditee.device.fileSystem.setFreeBytes(Math.round(request.length * factor));

      await expect(importBundleBytes(auditee, request)).rejects.toBeInstanceOf(LowStorageError);

      expect(await readDeviceState(auditee, auditId)).toEqual(expected);
    },
  );

  it('says what to do when the file cannot be opened', async () => {
    const { context } = await startServices();

    const result = importBundle(context, { uri: 'content://external/revoked' });

    await expect(result).rejects.toMatchObject({ title: 'Could not open the file' });
  });
});
