import { getAuditDetails } from '../../src/services/audits/change-audit';
import { verifyPin } from '../../src/services/pin/verify-pin';
import { readDrafts } from '../../src/storage/draft-records';
import { readSettings } from '../../src/storage/settings-records';
import { readRecord } from '../../src/storage/single-records';
import { describeSchema } from '../../src/storage/validate-snapshot';
import { restoreFile } from '../support/backup-actions';
import { importBundleBytes } from '../support/exchange';
import { startServices, type ServiceDevice } from '../support/seed-records';
import { readImageSize } from '../support/test-images';
import { fixtureIds } from './fixture-ids';
import { readFixture, readImageSizes, startFixtureServices } from './format-1-device';
import {
  expectedAuditFields,
  expectedAuditorSignature,
  expectedFlaggedFinding,
  expectedOwnedAudit,
  expectedProfile,
  expectedReceivedAudit,
  expectedResponses,
  expectedSettings,
} from './format-1-expected';

const { ownedAudit: auditId } = fixtureIds;

async function restoreFixtureBackup() {
  const phone = await startServices();
  await restoreFile(phone, readFixture('backup.zip'));
  return phone;
}

describe.each([
  ['the database of version 1', startFixtureServices],
  ['the backup of version 1', restoreFixtureBackup],
])('%s', (_name, openFixture) => {
  let phone: ServiceDevice;

  beforeAll(async () => {
    phone = await openFixture();
  });

  it('has the owned audit with both rounds', async () => {
    expect(await getAuditDetails(phone.context, auditId)).toMatchObject(expectedOwnedAudit);
  });

  it('has the received audit with its unsent answer', async () => {
    const details = await getAuditDetails(phone.context, fixtureIds.receivedAudit);

    expect(details).toMatchObject(expectedReceivedAudit);
  });

  it("has the owned audit's images", async () => {
    expect(await readImageSizes(phone, auditId)).toEqual({
      photos: Array(7).fill('64x48'),
      signatures: Array(3).fill('90x40'),
    });
  });

  it("has the received audit's images", async () => {
    expect(await readImageSizes(phone, fixtureIds.receivedAudit)).toEqual({
      photos: ['64x48', '64x48'],
      signatures: ['90x40'],
    });
  });

  it('has the settings', async () => {
    expect(await readSettings(phone.context.storage)).toMatchObject(expectedSettings);
  });

  it('has the logo', async () => {
    const { companyLogoPath } = await readSettings(phone.context.storage);

    const size = await readImageSize(phone.device.fileSystem.readFile(companyLogoPath));

    expect(size).toEqual({ width: 32, height: 32 });
  });

  it("has the location's notes", async () => {
    const location = await readRecord(phone.context.storage, 'locations', fixtureIds.location);

    expect(location?.notes).toBe('Gate code 42');
  });
});

describe('the database of version 1', () => {
  it('has the draft and its photo', async () => {
    const { device, context } = await startFixtureServices();

    const drafts = await readDrafts(context.storage);

    expect(drafts).toMatchObject([
      { kind: 'finding', auditId, formValues: { description: 'Oil on the st' } },
    ]);
    expect(device.fileSystem.hasFile(drafts[0].photos[0].filePath)).toBe(true);
  });

  it('keeps the received audit locked', async () => {
    const { context } = await startFixtureServices();

    const { audit } = await getAuditDetails(context, fixtureIds.receivedAudit);

    expect(audit.lockedByPin).toBe(true);
  });

  it('accepts its PIN', async () => {
    const { context } = await startFixtureServices();

    expect(await verifyPin(context, '2468', auditId)).toEqual({ status: 'correct' });
  });

  it('is migrated to the tables of a new database', async () => {
    const { context } = await startFixtureServices();
    const { context: newContext } = await startServices();

    expect(await context.storage.runExclusive(describeSchema)).toBe(
      await newContext.storage.runExclusive(describeSchema),
    );
  });
});

describe('the request of version 1', () => {
  let phone: ServiceDevice;

  beforeAll(async () => {
    phone = await startServices();
    await importBundleBytes(phone, readFixture('request.auditbundle'));
  });

  it('gives a received audit with the flagged finding and the reviews', async () => {
    expect(await getAuditDetails(phone.context, auditId)).toMatchObject({
      audit: { ...expectedAuditFields, origin: 'received', status: 'in_review' },
      profile: expectedProfile,
      findings: [
        { ...expectedFlaggedFinding, senderSeverity: { name: 'Stop', index: 3, count: 4 } },
        { id: fixtureIds.approvedFinding, findingNumber: 2, reviewState: 'approved' },
      ],
      responses: [],
      reviews: expectedOwnedAudit.reviews,
      photos: [{ ownerType: 'finding' }, { ownerType: 'review' }],
      signatures: [expectedAuditorSignature],
    });
  });

  it('has its images', async () => {
    expect(await readImageSizes(phone, auditId)).toEqual({
      photos: Array(4).fill('64x48'),
      signatures: ['90x40'],
    });
  });
});

describe('the response of version 1', () => {
  let phone: ServiceDevice;

  beforeAll(async () => {
    phone = await startFixtureServices();
    await importBundleBytes(phone, readFixture('response.auditbundle'));
  });

  it('adds the final answer to the earlier ones', async () => {
    const { responses } = await getAuditDetails(phone.context, auditId);

    expect(responses).toMatchObject([
      ...expectedResponses,
      {
        findingId: fixtureIds.flaggedFinding,
        note: 'Guard bolted',
        outcome: 'fixed',
        roundNumber: 2,
        authorName: 'Sample Foreman',
        sentAt: '2027-01-10T10:00:00.000Z',
      },
    ]);
  });

  it('adds a photo and a signature', async () => {
    expect(await readImageSizes(phone, auditId)).toEqual({
      photos: Array(9).fill('64x48'),
      signatures: Array(4).fill('90x40'),
    });
  });
});
