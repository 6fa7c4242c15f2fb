import { waitFor } from '@testing-library/react-native';

import { getAuditDetails } from '../../src/services/audits/change-audit';
import { saveFinding } from '../../src/services/findings/save-finding';
import { annotatePhoto } from '../../src/services/photos/annotate-photo';
import { updateSettings } from '../../src/services/settings/update-settings';
import { buildFindingInput } from '../support/builders';
import { openExportSheet } from '../support/export-sheet';
import {
  createSeededDevice,
  seedAudit,
  seedFinding,
  seedPhoto,
  seedSignature,
  type ServiceDevice,
} from '../support/seed-records';
import { createTestImage } from '../support/test-images';

const reportHeadings = {
  title: 'Quarry Inspection',
  summary: 'At a glance',
  findings: 'Observations',
  signOff: 'Approval',
};

/** Returns the base64 of the annotated photo and of the signature. */
async function seedSignedAudit(phone: ServiceDevice) {
  const { context, device } = phone;
  await updateSettings(context, { reportHeadings });
  const auditId = await seedAudit(phone);
  const annotatedBytes = await createTestImage();
  const photo = await annotatePhoto(context, {
    photo: await seedPhoto(phone),
    markup: [{ tool: 'arrow', color: 'red', start: { x: 5, y: 5 }, end: { x: 40, y: 30 } }],
    writeImage: (path) => context.platform.fileSystem.appendBytes(path, annotatedBytes),
  });
  const input = buildFindingInput({ description: 'Guard missing' });
  await saveFinding(context, auditId, { input, photos: [photo] });
  await seedFinding(phone, auditId, { description: 'Ladder not secured' });
  await seedSignature(phone, auditId);
  const { signatures } = await getAuditDetails(context, auditId);
  const signatureImages = signatures.map(({ imagePath }) => device.fileSystem.readFile(imagePath));
  return [annotatedBytes, ...signatureImages].map((bytes) => Buffer.from(bytes).toString('base64'));
}

it('shares a PDF with the custom headings, all findings, the annotated photo and the signature', async () => {
  const { device, seeded: expectedImages } = await createSeededDevice(seedSignedAudit);
  const app = await openExportSheet(device);

  await app.press('Share PDF');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0]).toMatchObject({
    mimeType: 'application/pdf',
    files: [{ name: 'Crushing plant walkdown - North Quay Yard - 2027-01-06.pdf' }],
  });
  const expectedTexts = [
    ...Object.values(reportHeadings),
    '1. Guard missing',
    '2. Ladder not secured',
  ];
  expect(expectedImages).toHaveLength(2);
  for (const expectedContent of [...expectedTexts, ...expectedImages]) {
    expect(device.printJobs[0]?.html).toContain(expectedContent);
  }
});
