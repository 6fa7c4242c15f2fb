import { waitFor } from '@testing-library/react-native';

import { changeAudit } from '../../src/services/audits/change-audit';
import { reviewFinding } from '../../src/services/reviews/review-finding';
import { buildResponse, severityIds } from '../support/builders';
import { openExportSheet } from '../support/export-sheet';
import { readWorkbook } from '../support/read-workbook';
import {
  createSeededDevice,
  seedAudit,
  seedFinding,
  seedSignature,
  type ServiceDevice,
} from '../support/seed-records';

async function seedReviewedAudit(phone: ServiceDevice) {
  const auditId = await seedAudit(phone);
  const findingId = await seedFinding(phone, auditId, {
    description: 'Guard missing',
    severityId: severityIds.high,
    hazardCode: '1910.212',
    dueDate: '2027-03-15',
  });
  await seedFinding(phone, auditId, { description: 'Loose rail', severityId: severityIds.low });
  await seedSignature(phone, auditId);
  const responses = [buildResponse({ auditId, findingId, note: 'Taped off' })];
  await changeAudit(phone.context, auditId, (data) => ({ ...data, responses }));
  const review = { findingId, note: 'Fit a guard', photos: [] };
  await reviewFinding(phone.context, auditId, { ...review, decision: 'flagged' });
}

it('shares a workbook with one row per finding and the eight columns', async () => {
  const { device } = await createSeededDevice(seedReviewedAudit);
  const app = await openExportSheet(device);

  await app.press('Excel');
  await app.press('Share Excel');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const [firstSheet] = await readWorkbook(device.getLastSharedFile().bytes);
  const dueDate = new Date('2027-03-15T00:00:00Z');
  expect(firstSheet?.rows).toEqual([
    [
      'ID',
      'Description',
      'Severity',
      'Hazard code',
      'Due date',
      'Status',
      'Response',
      'Review note',
    ],
    [1, 'Guard missing', 'High', '1910.212', dueDate, 'Flagged', 'Taped off', 'Fit a guard'],
    [2, 'Loose rail', 'Low', null, null, 'Open', null, null],
  ]);
});
