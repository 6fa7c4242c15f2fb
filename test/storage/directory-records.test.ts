import { approveWithoutResponse } from '../../src/services/reviews/approve-without-response';
import {
  readDirectoryCounts,
  readDirectoryEntries,
  readDirectoryEntry,
  readDirectoryRecords,
} from '../../src/storage/directory-records';
import {
  seedAudit,
  seedContact,
  seedFinding,
  seedLocation,
  seedSignature,
  startServices,
} from '../support/seed-records';

const currentDate = '2027-01-10';
const firstPage = { limit: 30, offset: 0 };

async function searchLocations(names: string[], searchText: string, page = firstPage) {
  const phone = await startServices();
  for (const name of names) await seedLocation(phone, name);
  const records = await readDirectoryRecords(phone.context.storage, 'locations', searchText, page);
  return records.map(({ name }) => name);
}

describe('readDirectoryRecords', () => {
  it('orders by name, ignoring case and accents', async () => {
    expect(await searchLocations(['Zone 1', 'École', 'depot'], '')).toEqual([
      'depot',
      'École',
      'Zone 1',
    ]);
  });

  it('matches every term, ignoring case and accents', async () => {
    expect(await searchLocations(['Dépôt Nord', 'Depot Sud'], 'NORD depot')).toEqual([
      'Dépôt Nord',
    ]);
  });

  it('treats SQL wildcards as text', async () => {
    expect(await searchLocations(['100% yard', 'Depot'], '%')).toEqual(['100% yard']);
  });

  it('returns the requested page', async () => {
    expect(await searchLocations(['A', 'B', 'C'], '', { limit: 1, offset: 1 })).toEqual(['B']);
  });
});

describe('directory usage', () => {
  it("counts only a location's own audits and open findings", async () => {
    const phone = await startServices();
    const locationId = await seedLocation(phone, 'Depot');
    const auditId = await seedAudit(phone, { locationId });
    await seedAudit(phone, { locationId });
    await seedFinding(phone, auditId, { dueDate: '2027-01-09' });
    await seedFinding(phone, auditId, { dueDate: currentDate });
    const findingId = await seedFinding(phone, auditId, { dueDate: '2027-01-01' });
    await seedSignature(phone, auditId);
    await approveWithoutResponse(phone.context, auditId, { findingId, note: 'Fixed', photos: [] });
    await seedFinding(phone, await seedAudit(phone));

    const query = { tableName: 'locations', searchText: 'depot', currentDate } as const;
    expect(await readDirectoryEntries(phone.context.storage, query, firstPage)).toMatchObject([
      { auditCount: 2, openFindingCount: 2, overdueFindingCount: 1 },
    ]);
  });

  it('selects the latest audit by audit date', async () => {
    const phone = await startServices();
    const contactId = await seedContact(phone);
    const latestAuditId = await seedAudit(phone, { contactId, auditDate: '2027-01-08' });
    await seedAudit(phone, { contactId, auditDate: '2026-12-01' });

    const entry = await readDirectoryEntry(
      phone.context.storage,
      'contacts',
      contactId,
      currentDate,
    );

    expect(entry?.latestAuditId).toBe(latestAuditId);
  });

  it('counts locations and contacts separately', async () => {
    const phone = await startServices();
    await seedLocation(phone);

    expect(await readDirectoryCounts(phone.context.storage)).toEqual({ locations: 1, contacts: 0 });
  });
});
