import { findSignature, type AuditDetails } from './audit-data';
import { getBounds, getExtent, getFitScale, type Size, type Stroke } from './stroke-geometry';

/** The coordinate system of the pad's strokes, whatever its size on screen. */
export const signaturePadSize: Size = { width: 360, height: 250 };
/** In pixels. */
export const signatureImageSize: Size = { width: 900, height: 400 };

const maxDotExtent = 12;
const imageMarginPx = 24;
const maxImageScale = 5;

/** False if `strokes` holds nothing but dots. */
export function hasSignature(strokes: readonly Stroke[]): boolean {
  return strokes.some((stroke) => getExtent(stroke) > maxDotExtent);
}

/** Scales `strokes` uniformly and centers them in `signatureImageSize`. */
export function fitSignatureToImage(strokes: readonly Stroke[]): Stroke[] {
  const { width, height } = signatureImageSize;
  const bounds = getBounds(strokes.flat());
  const innerSize = { width: width - 2 * imageMarginPx, height: height - 2 * imageMarginPx };
  const scale = Math.min(getFitScale(bounds, innerSize), maxImageScale);
  return strokes.map((stroke) =>
    stroke.map(({ x, y }) => ({
      x: width / 2 + (x - bounds.x - bounds.width / 2) * scale,
      y: height / 2 + (y - bounds.y - bounds.height / 2) * scale,
    })),
  );
}

/** Returns the auditor's name; on a received audit, the latest signer's or else the contact's. */
export function getDefaultSignerName(details: AuditDetails): string {
  const { audit, profile } = details;
  if (audit.origin === 'owned') return audit.auditorName;
  const latestSignature = findSignature(details, audit.auditeeSignatureId);
  return latestSignature?.signerName ?? profile.contact.name;
}
