import { randomUUID } from 'node:crypto';

import { countAnswers } from '../../../src/domain/answer-state';
import { getFinding } from '../../../src/domain/audit-data';
import { getAuditDetails } from '../../../src/services/audits/change-audit';
import { saveSeverity } from '../../../src/services/settings/severities';
import { updateSettings } from '../../../src/services/settings/update-settings';
import { severityIds } from '../../support/builders';
import {
  answerFindings,
  importBundleBytes,
  sendRequest,
  startExchange,
} from '../../support/exchange';
import { seedAudit, seedFinding, seedSignature } from '../../support/seed-records';
import { convertToJpeg } from '../../support/test-images';
import {
  createRestorePoint,
  editFinding,
  encodeBundleJson,
  parseBundleJson,
  readDeviceState,
} from './device-state';
import { startWithRequest } from './pending-bundles';

describe('a request', () => {
  it("shows the sender's settings instead of the recipient's", async () => {
    const { auditor, auditee, auditId, firstId } = await startExchange();
    await saveSeverity(auditor.context, { id: severityIds.medium, name: 'S1', defaultDueDays: 7 });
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
