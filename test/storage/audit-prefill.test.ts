import { updateSettings } from '../../src/services/settings/update-settings';
import { readNewAuditInput } from '../../src/storage/audit-prefill';
import { defaultAuditId } from '../support/builders';
import { seedAudit, seedContact, seedLocation } from '../support/seed-records';
import { startServices, type ServiceDevice } from '../support/seed-records';

function readInput({ context }: ServiceDevice, locationId = '') {
  return readNewAuditInput(context.storage, { id: defaultAuditId, locationId }, '2027-01-10');
}

describe('readNewAuditInput', () => {
  it('fills only the date on a fresh install', async () => {
    expect(await readInput(await startServices())).toMatchObject({
      auditDate: '2027-01-10',
      title: '',
      contactId: '',
      auditorName: '',
    });
  });

  it('uses the auditor name of the audit that was created last', async () => {
    const phone = await startServices();
    await seedAudit(phone, { auditorName: 'First', auditDate: '2027-01-09' });
    phone.device.advanceClock(1000);
    await seedAudit(phone, { auditorName: 'Second', auditDate: '2027-01-01' });

    expect((await readInput(phone)).auditorName).toBe('Second');
  });

  it('prefers the auditor name in the settings', async () => {
    const phone = await startServices();
    await seedAudit(phone, { auditorName: 'Last used' });
    await updateSettings(phone.context, { defaultAuditorName: 'Default' });

    expect((await readInput(phone)).auditorName).toBe('Default');
  });

  it("uses the contact of the location's latest audit", async () => {
    const phone = await startServices();
    const locationId = await seedLocation(phone);
    const contactId = await seedContact(phone);
    await seedAudit(phone, { locationId, contactId, auditDate: '2027-01-06' });
    await seedAudit(phone, { locationId, auditDate: '2026-12-06' });
    await seedAudit(phone, { auditDate: '2027-01-09' });

    expect((await readInput(phone, locationId)).contactId).toBe(contactId);
  });

  it("suggests a title from the location's name", async () => {
    const phone = await startServices();
    const locationId = await seedLocation(phone, 'Depot 4');

    expect((await readInput(phone, locationId)).title).toBe('Depot 4 safety audit');
  });
});
