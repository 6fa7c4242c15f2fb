import { getMedian, getPercentage } from '../../src/domain/frequency-table';

it('weights the median by the count of each value', () => {
  expect(
    getMedian([
      { value: 30, count: 2 },
      { value: 4, count: 3 },
    ]),
  ).toBe(4);
});

it('does not round 999 of 1000 up to 100 percent', () => {
  expect(getPercentage(999, 1000)).toBe(99);
});

it('does not round 1 of 1000 down to 0 percent', () => {
  expect(getPercentage(1, 1000)).toBe(1);
});
