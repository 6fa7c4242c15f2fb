import { createSeverityFormSchema } from '../../src/domain/edit-severities';
import { buildAuditDetails, severityIds } from '../support/builders';

const schema = createSeverityFormSchema(buildAuditDetails().severities, severityIds.high);

function getMessages(values: { name?: string; dueDaysText?: string }) {
  const result = schema.safeParse({ name: 'Critical', dueDaysText: '1', ...values });
  return result.error?.issues.map(({ message }) => message) ?? [];
}

describe('createSeverityFormSchema', () => {
  it("accepts a severity's own name", () => {
    expect(getMessages({ name: 'High' })).toEqual([]);
  });

  it("rejects another severity's name, whatever its case and padding", () => {
    expect(getMessages({ name: ' LOW ' })).toEqual(['Another severity has this name.']);
  });

  it.each(['0', '365'])('accepts %s due days', (dueDaysText) => {
    expect(getMessages({ dueDaysText })).toEqual([]);
  });

  it.each(['', '-1', '1.5', '1e2', '366'])('rejects "%s" due days', (dueDaysText) => {
    expect(getMessages({ dueDaysText })).toEqual(['Enter a number from 0 to 365.']);
  });
});
