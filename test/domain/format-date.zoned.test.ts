import {
  formatDate,
  formatDateTime,
  formatDueDate,
  formatRelativeDate,
  formatRelativeDateTime,
  formatShortDate,
} from '../../src/domain/format-date';

const { DateTimeFormat } = Intl;

// The app formats in the device's locale. A fixed one makes the expected texts literal.
beforeAll(() =>
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((_locale, options) => new DateTimeFormat('en-GB', options)),
);

function toLocalTimestamp(localDateTime: string) {
  return new Date(localDateTime).toISOString();
}

it.each([
  ['2027-01-01', '1 Jan 2027'],
  ['2027-03-14', '14 Mar 2027'],
  ['2027-12-31', '31 Dec 2027'],
])('formats %s as the same day in every time zone', (date, expectedText) => {
  expect(formatDate(date)).toBe(expectedText);
});

it.each([
  ['2027-12-31', '31 Dec'],
  ['2028-01-01', '1 Jan 2028'],
])('shows the year of %s only outside the current year', (date, expectedText) => {
  expect(formatShortDate(date, '2027-03-14')).toBe(expectedText);
});

// Daylight saving starts on 2027-03-14 in the United States.
it.each([
  ['2027-03-13', 'Yesterday'],
  ['2027-03-14', 'Today'],
  ['2027-03-15', 'Tomorrow'],
  ['2027-03-16', '16 Mar'],
])('formats %s relative to a day of 23 hours', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-03-14')).toBe(expectedText);
});

it.each([
  ['2027-03-11', '3 days overdue'],
  ['2027-03-13', '1 day overdue'],
  ['2027-03-14', 'Due today'],
  ['2027-03-15', 'Due tomorrow'],
  ['2027-03-20', 'Due Saturday'],
  ['2027-03-21', 'Due 21 Mar'],
])('formats the due date %s as "%s"', (dueDate, expectedText) => {
  expect(formatDueDate(dueDate, '2027-03-14')).toBe(expectedText);
});

it.each([
  ['2027-03-15T00:30', /^15 Mar 2027, 0?0:30$/],
  ['2027-03-15T23:30', /^15 Mar 2027, 23:30$/],
])('formats the instant of local %s on its local date', (localDateTime, expectedPattern) => {
  expect(formatDateTime(toLocalTimestamp(localDateTime))).toMatch(expectedPattern);
});

it('formats an instant before local midnight as yesterday', () => {
  const timestamp = toLocalTimestamp('2027-03-14T23:59');

  expect(formatRelativeDateTime(timestamp, '2027-03-15')).toBe('Yesterday, 23:59');
});
