import { getUtf8ByteCount } from '../../domain/byte-size';
import type { OutgoingBundle, OutgoingImage } from '../../domain/exchange/bundle';
import { bundleFormatVersion } from './bundle-format';

interface EncodedImage {
  base64: string;
  width?: number;
  height?: number;
}

export interface BundleTarget {
  appendBytes(bytes: Uint8Array): Promise<void>;
  loadSignature(image: OutgoingImage): Promise<EncodedImage>;
  loadPhoto(image: OutgoingImage): Promise<EncodedImage>;
}

/** At most 3 bytes each in UTF-8, which keeps one write far below 8 MB. */
const maxCharactersPerWrite = 500_000;

/** Returns the start of the file, up to the images, as pieces that each hold one record. */
function serializeRecords(bundle: OutgoingBundle): string[] {
  const { signatures: _signatures, photos: _photos, ...records } = bundle;
  const emptyLists = bundle.kind === 'request' ? { responses: [] } : { findings: [] };
  const pieces = [`{"formatVersion":${bundleFormatVersion}`];
  for (const [key, value] of Object.entries({ ...records, ...emptyLists })) {
    if (Array.isArray(value)) {
      const elements = value.map((element, index) => (index ? ',' : '') + JSON.stringify(element));
      pieces.push(`,\n"${key}":[`, ...elements, ']');
    } else {
      pieces.push(`,\n"${key}":${JSON.stringify(value)}`);
    }
  }
  return pieces;
}

/** Returns an image record up to the opening quote of `data`, which needs no escaping. */
function serializeImageRecord(
  record: object,
  { width, height }: Omit<EncodedImage, 'base64'>,
): string {
  return JSON.stringify({ ...record, image: undefined, width, height, data: '' }).slice(0, -2);
}

/** Returns the size of the file without the base64 data of its images. */
export function measureBundleRecords(bundle: OutgoingBundle): number {
  const imagePieces = [
    ...bundle.signatures.map((signature) => serializeImageRecord(signature, {})),
    ...bundle.photos.map((photo) => serializeImageRecord(photo, photo.image)),
  ].map((start) => `,\n${start}"}`);
  const pieces = [
    ...serializeRecords(bundle),
    ...imagePieces,
    ',\n"signatures":[],\n"photos":[]}\n',
  ];
  return pieces.reduce((sum, piece) => sum + getUtf8ByteCount(piece), 0);
}

/** Writes the records first and the images last, holding one image in memory at a time. */
export async function writeBundle(bundle: OutgoingBundle, target: BundleTarget): Promise<void> {
  const encoder = new TextEncoder();
  let pendingText = '';

  async function appendText(text: string): Promise<void> {
    pendingText += text;
    if (pendingText.length < maxCharactersPerWrite) return;
    await target.appendBytes(encoder.encode(pendingText));
    pendingText = '';
  }

  async function appendImages(
    key: 'signatures' | 'photos',
    loadImage: BundleTarget['loadPhoto'],
  ): Promise<void> {
    await appendText(`,\n"${key}":[`);
    for (const [index, record] of bundle[key].entries()) {
      const { base64, ...size } = await loadImage(record.image);
      await appendText(`${index ? ',\n' : ''}${serializeImageRecord(record, size)}`);
      for (let start = 0; start < base64.length; start += maxCharactersPerWrite) {
        await appendText(base64.slice(start, start + maxCharactersPerWrite));
      }
      await appendText('"}');
    }
    await appendText(']');
  }

  for (const piece of serializeRecords(bundle)) await appendText(piece);
  await appendImages('signatures', target.loadSignature);
  await appendImages('photos', target.loadPhoto);
  await target.appendBytes(encoder.encode(`${pendingText}}\n`));
}
