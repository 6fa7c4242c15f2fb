import { getHazardCodeTitle, searchHazardCodes } from '../../src/domain/hazard-codes';

function searchCodes(...parameters: Parameters<typeof searchHazardCodes>) {
  return searchHazardCodes(...parameters).flatMap(({ codes }) => codes.map(({ code }) => code));
}

it('lists a recent code first, and only once', () => {
  expect(searchCodes('ladders', ['1910.23'], true)).toEqual(['1910.23', '1926.1053']);
});

it('lists only recent codes when OSHA codes are off', () => {
  expect(searchCodes('', ['Site-7'], false)).toEqual(['Site-7']);
});

it('has no title for a free-text code', () => {
  expect(getHazardCodeTitle('constructor')).toBeUndefined();
});
