import {
  fitSignatureToImage,
  getDefaultSignerName,
  hasSignature,
} from '../../src/domain/signature-drawing';
import { buildAudit, buildAuditDetails, buildSignature } from '../support/builders';

describe('hasSignature', () => {
  it('is false for a dot drawn by an unsteady finger', () => {
    expect(
      hasSignature([
        [
          { x: 50, y: 50 },
          { x: 53, y: 52 },
        ],
      ]),
    ).toBe(false);
  });

  it('is false for dots that are far apart', () => {
    expect(hasSignature([[{ x: 10, y: 10 }], [{ x: 300, y: 200 }]])).toBe(false);
  });

  it('is true for a line', () => {
    expect(
      hasSignature([
        [
          { x: 10, y: 10 },
          { x: 60, y: 10 },
        ],
      ]),
    ).toBe(true);
  });
});

describe('fitSignatureToImage', () => {
  it('fits a tall signature between the margins without distorting it', () => {
    const strokes = fitSignatureToImage([
      [
        { x: 0, y: 0 },
        { x: 88, y: 176 },
      ],
    ]);

    expect(strokes).toEqual([
      [
        { x: 362, y: 24 },
        { x: 538, y: 376 },
      ],
    ]);
  });

  it('centers a horizontal line, whose bounds have no height', () => {
    const strokes = fitSignatureToImage([
      [
        { x: 0, y: 30 },
        { x: 284, y: 30 },
      ],
    ]);

    expect(strokes).toEqual([
      [
        { x: 24, y: 200 },
        { x: 876, y: 200 },
      ],
    ]);
  });

  it('enlarges a small signature at most five times', () => {
    const strokes = fitSignatureToImage([
      [
        { x: 0, y: 0 },
        { x: 20, y: 0 },
      ],
    ]);

    expect(strokes).toEqual([
      [
        { x: 400, y: 200 },
        { x: 500, y: 200 },
      ],
    ]);
  });
});

describe('getDefaultSignerName', () => {
  it("is the auditor's name on an owned audit", () => {
    const details = buildAuditDetails({ audit: buildAudit({ auditorName: 'Second Auditor' }) });

    expect(getDefaultSignerName(details)).toBe('Second Auditor');
  });

  it("is the contact's name on a received audit that the auditee has not signed", () => {
    const details = buildAuditDetails({
      audit: buildAudit({ origin: 'received' }),
      signatures: [buildSignature({ role: 'auditor' })],
    });

    expect(getDefaultSignerName(details)).toBe(details.profile.contact.name);
  });

  it("is the latest auditee signer's name on a received audit", () => {
    const signature = buildSignature({ role: 'auditee', signerName: 'Night Foreman' });
    const details = buildAuditDetails({
      audit: buildAudit({ origin: 'received', auditeeSignatureId: signature.id }),
      signatures: [signature],
    });

    expect(getDefaultSignerName(details)).toBe('Night Foreman');
  });
});
