import {
  addDays,
  countDaysBetween,
  toLocalDate,
  toLocalEpochMs,
} from '../../src/domain/calendar-date';

// 2027 includes both daylight saving changes of every zone in scripts/test-time-zones.mts.
const datesOfYear = Array.from({ length: 365 }, (_, dayIndex) =>
  new Date(Date.UTC(2027, 0, 1 + dayIndex)).toISOString().slice(0, 10),
);

/** A date and time without an offset is parsed as local time. */
function parseLocalTime(date: string, time: string) {
  return new Date(`${date}T${time}`).getTime();
}

it.each(['00:00:00.000', '23:59:59.999'])('gives the local date at %s on every day', (time) => {
  expect(datesOfYear.map((date) => toLocalDate(parseLocalTime(date, time)))).toEqual(datesOfYear);
});

it('gives the local date of a timestamp', () => {
  const timestamp = new Date(parseLocalTime('2027-03-15', '00:30')).toISOString();

  expect(toLocalDate(timestamp)).toBe('2027-03-15');
});

it.each([
  [0, '00:00'],
  [9, '09:00'],
])('gives the instant of local hour %d on every day', (hour, time) => {
  expect(datesOfYear.map((date) => toLocalEpochMs(date, hour))).toEqual(
    datesOfYear.map((date) => parseLocalTime(date, time)),
  );
});

it('adds whole days across daylight saving changes', () => {
  expect(datesOfYear.map((_, dayIndex) => addDays('2027-01-01', dayIndex))).toEqual(datesOfYear);
});

it('subtracts days across a leap day', () => {
  expect(addDays('2028-03-01', -2)).toBe('2028-02-28');
});

it('counts whole days across daylight saving changes', () => {
  expect(datesOfYear.map((date) => countDaysBetween('2027-01-01', date))).toEqual([
    ...datesOfYear.keys(),
  ]);
});

it('counts a negative number of days to an earlier date', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});
