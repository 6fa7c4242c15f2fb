import { createAuditData } from '../../src/domain/audit-data';
import { changeAudits, getAuditDetails } from '../../src/services/audits/change-audit';
import { approveWithoutResponse } from '../../src/services/reviews/approve-without-response';
import { buildAuditListQuery, readAuditCounts } from '../../src/storage/audit-list';
import { readAuditListPage, type AuditListFilter } from '../../src/storage/audit-list';
import { buildAudit, buildProfile } from '../support/builders';
import { seedAudit, seedContact, seedFinding, seedLocation } from '../support/seed-records';
import { seedSignature, startServices, type ServiceDevice } from '../support/seed-records';

const firstPage = { limit: 30, offset: 0 };
let phone: ServiceDevice;

beforeEach(async () => {
  phone = await startServices();
});

function readRows(filter: AuditListFilter = {}, page = firstPage) {
  return readAuditListPage(phone.context.storage, filter, page);
}

async function readTitles(filter: AuditListFilter = {}, page = firstPage) {
  return (await readRows(filter, page)).map(({ title }) => title);
}

async function seedReceivedAudit() {
  const audit = buildAudit({
    title: 'Received',
    origin: 'received',
    status: 'sent',
    locationId: null,
    contactId: null,
    senderProfile: buildProfile({ location: { name: 'Old Mill Works', address: '' } }),
  });
  await changeAudits(phone.context, [audit.id], () => [createAuditData(audit)]);
}

describe('readAuditListPage', () => {
  it('pages the audits from the newest audit date', async () => {
    await seedAudit(phone, { title: 'Second', auditDate: '2027-01-05' });
    await seedAudit(phone, { title: 'First', auditDate: '2027-01-06' });
    await seedAudit(phone, { title: 'Third', auditDate: '2027-01-04' });

    expect(await readTitles({}, { limit: 2, offset: 0 })).toEqual(['First', 'Second']);
    expect(await readTitles({}, { limit: 2, offset: 2 })).toEqual(['Third']);
  });

  it('takes the open count and the next due date from open findings only', async () => {
    const auditId = await seedAudit(phone);
    const findingId = await seedFinding(phone, auditId, { dueDate: '2027-01-07' });
    await seedFinding(phone, auditId, { dueDate: '2027-01-20' });
    await seedFinding(phone, auditId, { dueDate: null });
    await seedSignature(phone, auditId);
    await approveWithoutResponse(phone.context, auditId, { findingId, note: '' });

    expect(await readRows()).toMatchObject([
      { openCount: 2, approvedCount: 1, nextDueDate: '2027-01-20' },
    ]);
  });

  it('uses the first photo of the first finding that has one as the cover', async () => {
    const auditId = await seedAudit(phone);
    await seedFinding(phone, auditId);
    const findingId = await seedFinding(phone, auditId, { photoCount: 2 });
    await seedFinding(phone, auditId, { photoCount: 1 });
    const { photos } = await getAuditDetails(phone.context, auditId);
    const cover = photos.find(({ ownerId, sortOrder }) => ownerId === findingId && sortOrder === 0);

    expect(await readRows()).toMatchObject([{ thumbnailPath: cover?.thumbnailPath }]);
  });

  it("shows the sender's location on a received audit", async () => {
    await seedAudit(phone);
    await seedReceivedAudit();

    expect(await readRows({ origin: 'received' })).toMatchObject([
      { locationName: 'Old Mill Works' },
    ]);
  });

  it('filters by status', async () => {
    await seedAudit(phone, { title: 'Draft' });
    await seedSignature(phone, await seedAudit(phone, { title: 'Signed' }));

    expect(await readTitles({ status: 'signed' })).toEqual(['Signed']);
  });

  it.each([
    ['locationId', seedLocation],
    ['contactId', seedContact],
  ])('filters by %s', async (column, seedRecord) => {
    const filter = { [column]: await seedRecord(phone) };
    await seedAudit(phone, { title: 'Expected', ...filter });
    await seedAudit(phone, { title: 'Other' });

    expect(await readTitles(filter)).toEqual(['Expected']);
  });

  it.each<AuditListFilter>([
    { origin: 'owned' },
    { origin: 'owned', status: 'sent' },
    { locationId: 'id' },
    { contactId: 'id' },
    { origin: 'owned', searchText: 'guard' },
  ])('scans no table for the filter %j', async (filter) => {
    const { sql, parameters } = buildAuditListQuery(filter, firstPage);

    const plan = await phone.context.storage.runExclusive((database) =>
      database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    );

    const steps = plan.map(({ detail }) => String(detail));
    expect(steps.filter((step) => /^SCAN (?!page)/.test(step))).toEqual([]);
    expect(steps.filter((step) => step.includes('openFindingsByDueDate'))).toEqual([]);
  });
});

describe('the search of readAuditListPage', () => {
  beforeEach(async () => {
    const auditId = await seedAudit(phone, {
      title: 'Façade inspection',
      locationId: await seedLocation(phone, 'Überseehafen'),
      contactId: await seedContact(phone, 'Zoë Foreman'),
    });
    await seedFinding(phone, auditId, { description: 'Échelle loose', hazardCode: '1926.1053' });
    await seedFinding(phone, await seedAudit(phone, { title: 'Other' }));
  });

  it.each([
    ['the title', 'FACADE'],
    ['the location', 'ubersee'],
    ['the contact', 'zoe'],
    ['a description', 'echelle'],
    ['a hazard code', '1926.10'],
    ['words of different fields', 'loose überseehafen'],
  ])('matches %s, ignoring case and accents', async (_field, searchText) => {
    expect(await readTitles({ searchText })).toEqual(['Façade inspection']);
  });

  it('requires every word', async () => {
    expect(await readTitles({ searchText: 'facade crane' })).toEqual([]);
  });

  it.each(['%', '_', "' OR 1=1 --"])('treats %s as text', async (searchText) => {
    expect(await readTitles({ searchText })).toEqual([]);
  });

  it('accepts a very long search text', async () => {
    expect(await readTitles({ searchText: 'facade '.repeat(2000) })).toEqual(['Façade inspection']);
  });
});

describe('readAuditCounts', () => {
  it('counts owned and received audits separately', async () => {
    await seedAudit(phone);
    await seedAudit(phone);
    await seedReceivedAudit();

    expect(await readAuditCounts(phone.context.storage)).toEqual({ owned: 2, received: 1 });
  });
});
