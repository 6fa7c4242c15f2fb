import { filterFindingHistories, listSiteAreas } from '../../src/domain/audit-finding-filter';
import type { AuditFindingFilter } from '../../src/domain/audit-finding-filter';
import { buildAuditData, buildFinding, buildResponse, severityIds } from '../support/builders';

const answeredFinding = buildFinding({ findingNumber: 2, siteArea: 'Stores' });
const data = buildAuditData({
  findings: [
    buildFinding({ findingNumber: 1, dueDate: '2027-01-09', siteArea: 'Crusher' }),
    answeredFinding,
    buildFinding({ findingNumber: 3, reviewState: 'flagged', severityId: severityIds.high }),
    buildFinding({ findingNumber: 4, reviewState: 'approved', siteArea: 'Crusher' }),
  ],
  responses: [buildResponse({ findingId: answeredFinding.id })],
});

it.each<[AuditFindingFilter, number[]]>([
  [{}, [1, 2, 3, 4]],
  [{ state: 'open' }, [1, 2, 3]],
  [{ state: 'overdue' }, [1]],
  [{ state: 'awaitingReview' }, [2]],
  [{ state: 'flagged' }, [3]],
  [{ severityId: severityIds.high }, [3]],
  [{ state: 'approved', siteArea: 'Crusher' }, [4]],
])('filterFindingHistories with %j returns the numbers %j', (filter, expectedNumbers) => {
  const histories = filterFindingHistories(data, filter, '2027-01-10');

  expect(histories.map(({ finding }) => finding.findingNumber)).toEqual(expectedNumbers);
});

it('listSiteAreas returns each named area once', () => {
  expect(listSiteAreas(data)).toEqual(['Crusher', 'Stores']);
});
