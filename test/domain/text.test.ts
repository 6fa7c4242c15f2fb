import { createExportFileName } from '../../src/domain/export-file-name';
import { formatDueDate } from '../../src/domain/format-date';
import { normalizeSearchText } from '../../src/domain/search-terms';
import { formatFindingCount } from '../../src/domain/text';

it('normalizes case and accents for search', () => {
  expect(normalizeSearchText('Écluse Großmühle Łódź')).toBe('ecluse grossmuhle lodz');
});

it.each([
  [1, 'Finding', 'Findings', '1 finding'],
  [2, 'Finding', 'Findings', '2 findings'],
  [2, 'NCR', 'NCRs', '2 NCRs'],
])(
  'formats %i with the labels %s and %s as "%s"',
  (count, findingLabel, findingLabelPlural, expectedText) => {
    expect(formatFindingCount(count, { findingLabel, findingLabelPlural })).toBe(expectedText);
  },
);

it.each([
  ['2027-01-07', '3 days overdue'],
  ['2027-01-09', '1 day overdue'],
  ['2027-01-10', 'Due today'],
  ['2027-01-11', 'Due tomorrow'],
])('formats the due date %s as "%s"', (dueDate, expectedText) => {
  expect(formatDueDate(dueDate, '2027-01-10')).toBe(expectedText);
});

it('keeps a file name of multi-byte text within 255 bytes', () => {
  const fileName = createExportFileName(
    ['🦺'.repeat(60), '現'.repeat(80), '2027-01-06'],
    'auditbundle',
  );

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
