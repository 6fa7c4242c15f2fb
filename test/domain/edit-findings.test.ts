import {
  applyFindingDeletion,
  applyFindingEdit,
  applyFindingOrder,
} from '../../src/domain/edit-findings';
import {
  buildAudit,
  buildAuditData,
  buildChangeContext,
  buildFinding,
  buildFindingInput,
  buildPhoto,
  buildSignature,
} from '../support/builders';

const change = buildChangeContext();
const sentAt = '2027-01-07T10:00:00.000Z';

function buildSignedAudit(findings) {
  const signature = buildSignature();
  const audit = buildAudit({ status: 'signed', auditorSignatureId: signature.id });
  return buildAuditData({ audit, findings, signatures: [signature] });
}

function buildFindings(...overridesList) {
  return overridesList.map((overrides, index) =>
    buildFinding({ sortOrder: index, findingNumber: index + 1, ...overrides }),
  );
}

function editDescription(data, finding) {
  return applyFindingEdit(
    data,
    { input: { ...finding, description: 'Rail loose' }, photos: [] },
    change,
  );
}

describe('applyFindingEdit', () => {
  it('returns a signed audit to draft and keeps the signature in its history', () => {
    const finding = buildFinding();

    const { audit, signatures } = editDescription(buildSignedAudit([finding]), finding);

    expect(audit).toMatchObject({ status: 'draft', auditorSignatureId: null });
    expect(signatures).toHaveLength(1);
  });

  it('keeps the signature if nothing changed', () => {
    const finding = buildFinding();
    const data = buildSignedAudit([finding]);

    expect(applyFindingEdit(data, { input: finding, photos: [] }, change)).toBe(data);
  });

  it('reopens an approved finding with a review', () => {
    const finding = buildFinding({ reviewState: 'approved' });

    const { findings, reviews } = editDescription(buildSignedAudit([finding]), finding);

    expect(findings).toMatchObject([{ reviewState: 'open' }]);
    expect(reviews).toMatchObject([{ decision: 'reopened' }]);
  });

  it('increases the revision when the clock is behind it', () => {
    const finding = buildFinding({ revision: change.epochMs + 5000 });

    const { findings } = editDescription(buildAuditData({ findings: [finding] }), finding);

    expect(findings).toMatchObject([{ revision: change.epochMs + 5001 }]);
  });

  it.each([
    [{ status: 'closed' }, 'reopen it first'],
    [{ origin: 'received' }, 'Only its auditor'],
  ])('rejects an audit with %j', (overrides, expectedMessage) => {
    const data = buildAuditData({ audit: buildAudit(overrides) });

    expect(() => editDescription(data, buildFindingInput())).toThrow(expectedMessage);
  });

  it('rejects an eleventh photo', () => {
    const edit = {
      input: buildFindingInput(),
      photos: Array.from({ length: 11 }, () => buildPhoto()),
    };

    expect(() => applyFindingEdit(buildAuditData(), edit, change)).toThrow('at most 10 photos');
  });
});

describe('applyFindingDeletion', () => {
  it('renumbers the findings that follow an unsent one', () => {
    const findings = buildFindings({}, {});

    const data = applyFindingDeletion(buildAuditData({ findings }), findings[0].id, change.epochMs);

    expect(data.findings).toMatchObject([{ id: findings[1].id, findingNumber: 1 }]);
  });

  it("deletes an unsent finding's photos", () => {
    const finding = buildFinding();
    const data = buildAuditData({
      findings: [finding],
      photos: [buildPhoto({ ownerId: finding.id })],
    });

    expect(applyFindingDeletion(data, finding.id, change.epochMs).photos).toEqual([]);
  });

  it('withdraws a sent finding', () => {
    const finding = buildFinding({ sentAt });

    const data = applyFindingDeletion(buildSignedAudit([finding]), finding.id, change.epochMs);

    expect(data.findings).toMatchObject([{ withdrawnAt: '2027-01-10T10:00:00.000Z' }]);
  });
});

describe('applyFindingOrder', () => {
  function getReversedNumbers(findings) {
    const reversedIds = findings.map(({ id }) => id).reverse();
    return applyFindingOrder(buildAuditData({ findings }), reversedIds).findings.map(
      ({ findingNumber }) => findingNumber,
    );
  }

  it('numbers unsent findings in their new order', () => {
    expect(getReversedNumbers(buildFindings({}, {}, {}))).toEqual([1, 2, 3]);
  });

  it('keeps the numbers of sent findings', () => {
    expect(getReversedNumbers(buildFindings({ sentAt }, { sentAt }, {}))).toEqual([3, 2, 1]);
  });
});
