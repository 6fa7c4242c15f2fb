import {
  getDueDateForSeverity,
  getDueDateRule,
  getNewFormValues,
  getStoredFormValues,
  mergeSuggestion,
} from '../../src/domain/finding-form';
import { buildAuditDetails, buildFinding, defaultAuditId, severityIds } from '../support/builders';

const details = buildAuditDetails();
const newValues = getNewFormValues(details, defaultAuditId, 0);

describe('the due date after a change of severity to High', () => {
  function getDueDateOfStoredFinding(dueDate: string | null) {
    const createdAt = new Date('2027-01-06T12:00').toISOString();
    const finding = buildFinding({ severityId: severityIds.medium, createdAt, dueDate });
    const rule = getDueDateRule(details.severities, finding, '2027-01-10');
    const values = getStoredFormValues(details, finding, rule);
    return getDueDateForSeverity(values, severityIds.high, rule);
  }

  it('counts from today for a new finding', () => {
    const rule = getDueDateRule(details.severities, undefined, '2027-01-10');

    expect(getDueDateForSeverity(newValues, severityIds.high, rule)).toBe('2027-01-11');
  });

  it('counts from the day of recording for a stored finding with the default date', () => {
    expect(getDueDateOfStoredFinding('2027-01-13')).toBe('2027-01-07');
  });

  it.each(['2027-02-01', null])('stays %s for a stored finding with a manual date', (dueDate) => {
    expect(getDueDateOfStoredFinding(dueDate)).toBe(dueDate);
  });
});

it('carries over the area and assignee of the latest finding, whatever the list order', () => {
  const findings = [
    buildFinding({ createdAt: '2027-01-06T11:00:00.000Z', siteArea: 'Yard', assigneeName: 'Ana' }),
    buildFinding({ createdAt: '2027-01-06T10:00:00.000Z', siteArea: 'Stores' }),
  ];

  const values = getNewFormValues(buildAuditDetails({ findings }), defaultAuditId, 0);

  expect(values).toMatchObject({ siteArea: 'Yard', assigneeName: 'Ana' });
});

describe('mergeSuggestion', () => {
  const suggestion = buildFinding({ hazardCode: '1910.212', requiredAction: 'Fit the guard.' });

  it('keeps a required action that the user typed', () => {
    const values = { ...newValues, requiredAction: 'Call the fitter.' };

    expect(mergeSuggestion(values, suggestion, null).requiredAction).toBe('Call the fitter.');
  });

  it('replaces the hazard code of the previous suggestion', () => {
    const previousSuggestion = buildFinding({ hazardCode: '1910.22' });
    const values = { ...newValues, hazardCode: '1910.22' };

    expect(mergeSuggestion(values, suggestion, previousSuggestion).hazardCode).toBe('1910.212');
  });
});
