import type { ExternalFile } from '../../src/platform/file-system';
import { createExternalFile, fetchBlob } from '../stand-ins/blobs';
import { decodeSvg, encodeImage } from '../stand-ins/canvas';

export type HazardId =
  'conveyor' | 'walkway' | 'ladder' | 'scaffold' | 'fire-exit' | 'cable' | 'drums';
export type SampleImageId =
  `${HazardId}-${'before' | 'after'}` | 'auditor-signature' | 'auditee-signature' | 'logo';

const svgAssets = require.context('.', false, /\.svg$/);
const filesById = new Map<SampleImageId, Promise<ExternalFile>>();

/** A hazard's SVG holds both versions, as elements of the classes `before` and `after`. */
async function rasterizeSampleImage(id: SampleImageId): Promise<ExternalFile> {
  const fileName = id.replace(/-(before|after)$/, '');
  const blob = await fetchBlob(svgAssets<{ uri: string }>(`./${fileName}.svg`).uri);
  const svg = new DOMParser().parseFromString(await blob.text(), 'image/svg+xml').documentElement;
  const otherVersion = id.endsWith('-before') ? '.after' : '.before';
  svg.querySelectorAll(otherVersion).forEach((element) => element.remove());
  const image = await decodeSvg(svg);
  return createExternalFile(await encodeImage(image, image, fileName === id ? 'png' : 'jpg'));
}

/** Returns a hazard as a 1200 x 900 JPEG, and a signature or the logo as a PNG. */
export function getSampleImage(id: SampleImageId): Promise<ExternalFile> {
  const file = filesById.get(id) ?? rasterizeSampleImage(id);
  filesById.set(id, file);
  return file;
}
