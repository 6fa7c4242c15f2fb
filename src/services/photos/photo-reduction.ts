import { getTotalBytes } from '../../domain/byte-size';
import { joinPath, type FilePath } from '../../domain/file-path';
import { maxPhotoEdgePx } from '../../domain/limits';
import type { ImageSize } from '../../platform/images';
import { reportProgress, throwIfCancelled, type JobOptions } from '../files/job-progress';
import { readIntactImageSize } from '../files/intact-image-sizes';
import type { ServiceContext } from '../service-context';

/** The largest attachment that stays below common mail limits after MIME encoding. */
export const maxEmailBytes = 14_000_000;

const reducedQuality = 0.6;
const minEdgePx = 640;
const edgeStepsPx = [2048, 1800, 1600, 1400, 1200, 1024, 900, 800, 720, minEdgePx];
const sampleCount = 4;
/** The part of the budget that an estimate may use. The rest absorbs sampling error. */
const usableBudgetFraction = 0.94;
/** Weights recent images most, because bytes per pixel change with the scene and the size. */
const observationDecay = 0.8;

type PlatformContext = Pick<ServiceContext, 'platform'>;

export interface SourceImage extends ImageSize {
  path: FilePath;
}

interface MeasuredImage extends SourceImage {
  sizeBytes: number;
}

interface EmbeddedImage extends ImageSize {
  /** A JPEG. */
  base64: string;
  sizeBytes: number;
}

export interface ReductionRequest {
  images: readonly SourceImage[];
  /** JPEG bytes, before base64 encoding. `Infinity` keeps every image at full size. */
  budgetBytes: number;
  maxEdgePx?: number;
  workDirectoryPath: FilePath;
}

export interface ReductionPlan {
  /** The images whose files are intact. */
  images: MeasuredImage[];
  /** Includes the damaged files. */
  missingPaths: FilePath[];
  budgetBytes: number;
  /** The long edge to encode at, or null if the images are embedded unchanged. */
  edgePx: number | null;
  /** JPEG bytes, before base64 encoding. */
  estimatedBytes: number;
  /** JPEG bytes of the unchanged images. */
  originalBytes: number;
}

/** Returns the image at `path` as it is to be embedded, or null if it is in `missingPaths`. */
export type ImageReader = (path: FilePath) => Promise<EmbeddedImage | null>;

/** Returns the total size of `images` at `edgePx` if size were proportional to pixel count. */
function sumScaledBytes(images: readonly MeasuredImage[], edgePx: number): number {
  return images.reduce((total, { sizeBytes, width, height }) => {
    return total + sizeBytes * Math.min(1, edgePx / Math.max(width, height)) ** 2;
  }, 0);
}

/** Returns the largest step up to `maxEdgePx` that is predicted to fit, or else the smallest. */
function selectEdge(
  images: readonly MeasuredImage[],
  maxEdgePx: number,
  sizeFactor: number,
  availableBytes: number,
): number {
  const fitsBudget = (edgePx: number): boolean =>
    sizeFactor * sumScaledBytes(images, edgePx) <= availableBytes;
  return edgeStepsPx.find((edgePx) => edgePx <= maxEdgePx && fitsBudget(edgePx)) ?? minEdgePx;
}

/** Returns images from evenly spaced ranks by file size. */
function selectSamples(images: readonly MeasuredImage[]): MeasuredImage[] {
  const sortedImages = [...images].sort((first, second) => first.sizeBytes - second.sizeBytes);
  const sampleIndexes = Array.from({ length: sampleCount }, (_, index) =>
    Math.floor(((index + 0.5) * images.length) / sampleCount),
  );
  return sortedImages.filter((_, index) => sampleIndexes.includes(index));
}

async function readImage(context: PlatformContext, image: SourceImage): Promise<EmbeddedImage> {
  const base64 = await context.platform.fileSystem.readBase64(image.path);
  const sizeBytes = Math.floor(base64.length * 0.75);
  return { base64, sizeBytes, width: image.width, height: image.height };
}

async function encodeImage(
  context: PlatformContext,
  image: MeasuredImage,
  edgePx: number,
  workDirectoryPath: FilePath,
): Promise<EmbeddedImage> {
  const { fileSystem, imageEncoder, crypto } = context.platform;
  const targetPath = joinPath(workDirectoryPath, `${crypto.createUuid()}.jpg`);
  try {
    const size = await imageEncoder.encodeJpeg({
      source: image.path,
      targetPath,
      maxEdgePx: edgePx,
      quality: reducedQuality,
    });
    return await readImage(context, { ...size, path: targetPath });
  } finally {
    await fileSystem.deleteEntry(targetPath);
  }
}

async function measureImages(
  context: PlatformContext,
  sources: readonly SourceImage[],
  options: JobOptions,
): Promise<Pick<ReductionPlan, 'images' | 'missingPaths'>> {
  const images: MeasuredImage[] = [];
  const missingPaths: FilePath[] = [];
  for (const [index, { path, width, height }] of sources.entries()) {
    if (index % 50 === 0) await reportProgress(options, 0);
    const sizeBytes = await readIntactImageSize(context, path);
    if (sizeBytes !== null) images.push({ path, width, height, sizeBytes });
    else missingPaths.push(path);
  }
  return { images, missingPaths };
}

/** Chooses the largest size at which `request.images` fit the budget. Encodes only samples. */
export async function planPhotoReduction(
  context: PlatformContext,
  request: ReductionRequest,
  options: JobOptions = {},
): Promise<ReductionPlan> {
  const { budgetBytes, maxEdgePx = maxPhotoEdgePx, workDirectoryPath } = request;
  const { images, missingPaths } = await measureImages(context, request.images, options);
  const originalBytes = getTotalBytes(images);
  const createPlan = (edgePx: number | null, estimatedBytes: number): ReductionPlan => ({
    images,
    missingPaths,
    budgetBytes,
    edgePx,
    estimatedBytes,
    originalBytes,
  });

  const hasOversizedImage = images.some(({ width, height }) => Math.max(width, height) > maxEdgePx);
  const fitsUnchanged = originalBytes <= budgetBytes && !hasOversizedImage;
  if (fitsUnchanged || images.length === 0) return createPlan(null, originalBytes);

  // A JPEG shrinks more slowly than its pixel count, so a prediction from a larger size is
  // optimistic. The search therefore descends, and measures each prediction before accepting it.
  const samples = selectSamples(images);
  let edgePx = maxEdgePx;
  for (let attemptCount = 1; ; attemptCount += 1) {
    let sampleBytes = 0;
    for (const sample of samples) {
      throwIfCancelled(options);
      sampleBytes += (await encodeImage(context, sample, edgePx, workDirectoryPath)).sizeBytes;
    }
    await reportProgress(options, 1 - 0.5 ** attemptCount);
    const sizeFactor = sampleBytes / sumScaledBytes(samples, edgePx);
    const nextEdgePx = selectEdge(images, edgePx, sizeFactor, budgetBytes * usableBudgetFraction);
    if (nextEdgePx >= edgePx) {
      return createPlan(edgePx, Math.ceil(sizeFactor * sumScaledBytes(images, edgePx)));
    }
    edgePx = nextEdgePx;
  }
}

/**
 * Returns a reader for one pass over the plan's images, in any order, one at a time. If the images
 * come out larger than estimated, the reader lowers the size of the remaining ones.
 */
export function createImageReader(
  context: PlatformContext,
  plan: ReductionPlan,
  workDirectoryPath: FilePath,
): ImageReader {
  const imagesByPath = new Map(plan.images.map((image) => [image.path, image]));
  const unreadImages = new Set(plan.images);
  let availableBytes = plan.budgetBytes * usableBudgetFraction;
  // The plan's estimate starts both totals with the weight of its samples.
  const sampleFraction = sampleCount / plan.images.length;
  let observedBytes = plan.estimatedBytes * sampleFraction;
  let observedScaledBytes = sumScaledBytes(plan.images, plan.edgePx ?? 0) * sampleFraction;

  return async (path) => {
    const image = imagesByPath.get(path);
    if (!image) return null;
    if (plan.edgePx === null) return readImage(context, image);

    const sizeFactor = observedBytes / observedScaledBytes;
    const edgePx = selectEdge([...unreadImages], plan.edgePx, sizeFactor, availableBytes);
    const embeddedImage = await encodeImage(context, image, edgePx, workDirectoryPath);
    unreadImages.delete(image);
    availableBytes -= embeddedImage.sizeBytes;
    observedBytes = observedBytes * observationDecay + embeddedImage.sizeBytes;
    observedScaledBytes = observedScaledBytes * observationDecay + sumScaledBytes([image], edgePx);
    return embeddedImage;
  };
}
