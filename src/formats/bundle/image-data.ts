import {
  createInvalidBundleError,
  createOverLimitError,
} from '../../domain/exchange/bundle-errors';
import type { ImageSize } from '../../platform/images';
import { maxImageEdgePx } from './bundle-format';

export type ImageFormat = 'jpg' | 'png';

/** Enough to pass the metadata segments that can precede a JPEG's frame header. */
export const imageHeaderByteCount = 256 * 1024;

const nonBase64Pattern = /[^A-Za-z0-9+/]/;
const pngSignature = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Baseline, extended and progressive. */
const jpegFrameMarkers = [0xffc0, 0xffc1, 0xffc2];

/** The native decoders skip invalid characters, so they are refused here. */
export function assertBase64(text: string): void {
  const paddingStart = text.search(nonBase64Pattern);
  const isPadding = paddingStart === -1 || ['=', '=='].includes(text.slice(paddingStart));
  if (text === '' || text.length % 4 !== 0 || !isPadding) {
    throw createInvalidBundleError('The data of one of its images is not base64.');
  }
}

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}

function createView({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

function readPngSize(header: Uint8Array): ImageSize | null {
  const view = createView(header);
  const isPng =
    view.byteLength >= 24 && pngSignature.every((byte, index) => view.getUint8(index) === byte);
  return isPng ? { width: view.getUint32(16), height: view.getUint32(20) } : null;
}

/** Returns null if `header` is not the start of a JPEG, up to its frame header. */
export function readJpegSize(header: Uint8Array): ImageSize | null {
  const view = createView(header);
  if (view.byteLength < 2 || view.getUint16(0) !== 0xffd8) return null;
  // Each segment is a 2-byte marker followed by its own 2-byte length.
  for (let offset = 2; offset + 9 <= view.byteLength; offset += 2 + view.getUint16(offset + 2)) {
    if (jpegFrameMarkers.includes(view.getUint16(offset))) {
      return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
    }
  }
  return null;
}

/** Checks the file signature and the dimensions without decoding the image. */
export function readImageHeader(header: Uint8Array, format: ImageFormat): ImageSize {
  const size = format === 'jpg' ? readJpegSize(header) : readPngSize(header);
  if (!size || size.width === 0 || size.height === 0) {
    throw createInvalidBundleError(
      format === 'jpg'
        ? 'One of its photos is not a JPEG image.'
        : 'One of its signatures is not a PNG image.',
    );
  }
  if (Math.max(size.width, size.height) > maxImageEdgePx) {
    throw createOverLimitError(`${maxImageEdgePx} pixels on each side of an image`);
  }
  return size;
}
