import { getBuiltInSuggestions, rankSuggestions } from '../../src/domain/finding-suggestions';
import { buildAuditDetails, buildFindingInput, severityIds } from '../support/builders';

const { severities } = buildAuditDetails();

function rankDescriptions(descriptionsNewestFirst: string[]) {
  const findings = descriptionsNewestFirst.map((description) => buildFindingInput({ description }));
  return rankSuggestions('', findings, []).map(({ description }) => description);
}

it('ranks a frequent description above a more recent one', () => {
  expect(rankDescriptions(['Spill', 'Loose rail', 'Loose rail'])).toEqual(['Loose rail', 'Spill']);
});

it('ranks the more recent of two equally frequent descriptions first', () => {
  expect(rankDescriptions(['Spill', 'Loose rail'])).toEqual(['Spill', 'Loose rail']);
});

it('merges descriptions that differ only in case and accents', () => {
  expect(rankDescriptions(['Échelle', 'echelle'])).toEqual(['Échelle']);
});

it('prefers the values of the latest use to those of a built-in suggestion', () => {
  const findings = ['NEW', 'OLD'].map((hazardCode) =>
    buildFindingInput({ description: 'Guard missing', hazardCode }),
  );

  const suggestions = rankSuggestions('guard', findings, getBuiltInSuggestions(severities, true));

  expect(suggestions).toMatchObject([{ hazardCode: 'NEW', source: 'history' }]);
});

it('omits the hazard codes of built-in suggestions when OSHA codes are off', () => {
  const codes = getBuiltInSuggestions(severities, false).map(({ hazardCode }) => hazardCode);

  expect(new Set(codes)).toEqual(new Set(['']));
});

it('maps the built-in suggestions onto a scale of two severities', () => {
  const suggestions = getBuiltInSuggestions(severities.slice(0, 2), true);

  expect(new Set(suggestions.map(({ severityId }) => severityId))).toEqual(
    new Set([severityIds.low, severityIds.medium]),
  );
});
