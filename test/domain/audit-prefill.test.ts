import { applyLocationPrefill } from '../../src/domain/audit-prefill';

const previousPrefill = { title: 'Depot 4 safety audit', contactId: 'depot-contact' };
const prefill = { title: 'Old Mill safety audit', contactId: 'mill-contact' };

describe('applyLocationPrefill', () => {
  it("replaces the previous location's suggestions", () => {
    expect(applyLocationPrefill(previousPrefill, previousPrefill, prefill)).toEqual(prefill);
  });

  it('fills empty values', () => {
    const values = { title: ' ', contactId: '' };

    expect(applyLocationPrefill(values, previousPrefill, prefill)).toEqual(prefill);
  });

  it('keeps edited values', () => {
    const values = { title: 'Night shift', contactId: 'chosen-contact' };

    expect(applyLocationPrefill(values, previousPrefill, prefill)).toEqual(values);
  });
});
