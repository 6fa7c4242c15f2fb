import { changeAudit } from '../../src/services/audits/change-audit';
import {
  readEarlierFindings,
  readRecentHazardCodes,
  readRecentLocationValues,
} from '../../src/storage/suggestion-queries';
import { buildFinding } from '../support/builders';
import { seedAudit, seedFinding, seedLocation, startServices } from '../support/seed-records';

async function startWithAudit() {
  const phone = await startServices();
  return { phone, storage: phone.context.storage, auditId: await seedAudit(phone) };
}

it('returns the findings that contain every term, newest first', async () => {
  const { phone, storage, auditId } = await startWithAudit();
  for (const description of ['Échelle cassée', 'Échelle sale', 'Cassee: echelle']) {
    await seedFinding(phone, auditId, { description });
  }

  expect(await readEarlierFindings(storage, 'CASS échelle', '')).toMatchObject([
    { description: 'Cassee: echelle' },
    { description: 'Échelle cassée' },
  ]);
});

it('omits the finding that is being edited', async () => {
  const { phone, storage, auditId } = await startWithAudit();
  const findingId = await seedFinding(phone, auditId);

  expect(await readEarlierFindings(storage, '', findingId)).toEqual([]);
});

it('omits received findings', async () => {
  const { phone, storage, auditId } = await startWithAudit();
  const senderSeverity = { name: 'High', index: 2, count: 3 };
  const findings = [buildFinding({ auditId, severityId: null, senderSeverity })];
  await changeAudit(phone.context, auditId, (data) => ({ ...data, findings }));

  expect(await readEarlierFindings(storage, '', '')).toEqual([]);
});

it('returns each recent hazard code once, newest first', async () => {
  const { phone, storage, auditId } = await startWithAudit();
  for (const hazardCode of ['A', 'B', '', 'A']) await seedFinding(phone, auditId, { hazardCode });

  expect(await readRecentHazardCodes(storage)).toEqual(['A', 'B']);
});

it('returns the areas of one location only', async () => {
  const { phone, storage, auditId } = await startWithAudit();
  const locationId = await seedLocation(phone, 'Depot 4');
  await seedFinding(phone, auditId, { siteArea: 'Crusher' });
  await seedFinding(phone, await seedAudit(phone, { locationId }), { siteArea: 'Dock' });

  expect(await readRecentLocationValues(storage, 'siteArea', locationId)).toEqual(['Dock']);
});
