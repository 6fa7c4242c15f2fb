import { getTotalBytes } from '../../domain/byte-size';
import type { FilePath } from '../../domain/file-path';
import { maxPhotoEdgePx } from '../../domain/limits';
import type { ImageSize } from '../../platform/images';
import { reportProgress, throwIfCancelled, type JobOptions } from '../files/job-progress';
import { readIntactImageSizes } from '../files/intact-image-sizes';
import {
  canKeepReducedCopies,
  deleteReducedCopies,
  getReducedCopy,
  type MeasuredImage,
} from '../files/reduced-copies';
import type { PlatformContext } from '../service-context';

/** The largest attachment that stays below common mail limits after MIME encoding. */
export const maxEmailBytes = 14_000_000;

const minEdgePx = 640;
const edgeStepsPx = [2048, 1800, 1600, 1400, 1200, 1024, 900, 800, 720, minEdgePx];
const sampleCount = 4;
/** The part of the budget that an estimate may use. The rest absorbs sampling error. */
const usableBudgetFraction = 0.94;
/** Weights recent images most, because bytes per pixel change with the scene and the size. */
const observationDecay = 0.8;

export interface SourceImage extends ImageSize {
  path: FilePath;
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

/** Returns the file to embed for the image at `path`, or null if it is in `missingPaths`. */
type ImageSelector = (path: FilePath) => Promise<MeasuredImage | null>;

/** Like `ImageSelector`, but returns the file's contents. */
export type ImageReader = (path: FilePath) => Promise<EmbeddedImage | null>;

export function isOversized({ width, height }: ImageSize, maxEdgePx: number): boolean {
  return Math.max(width, height) > maxEdgePx;
}

/** Returns the total size of `images` at `edgePx` if size were proportional to pixel count. */
function sumScaledBytes(images: readonly MeasuredImage[], edgePx: number): number {
  return images.reduce((total, { sizeBytes, width, height }) => {
    return total + sizeBytes * Math.min(1, edgePx / Math.max(width, height)) ** 2;
  }, 0);
}

/** Returns the largest step up to `maxEdgePx` that is predicted to fit, or else the smallest. */
function selectEdge(
  maxEdgePx: number,
  predictBytes: (edgePx: number) => number,
  availableBytes: number,
): number {
  const fitsBudget = (edgePx: number): boolean => predictBytes(edgePx) <= availableBytes;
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

async function measureImages(
  context: PlatformContext,
  sources: readonly SourceImage[],
  options: JobOptions,
): Promise<Pick<ReductionPlan, 'images' | 'missingPaths'>> {
  const images: MeasuredImage[] = [];
  const missingPaths: FilePath[] = [];
  const paths = sources.map(({ path }) => path);
  const sizesByPath = await readIntactImageSizes(context, paths, options);
  for (const { path, width, height } of sources) {
    const sizeBytes = sizesByPath.get(path);
    if (sizeBytes === undefined) missingPaths.push(path);
    else images.push({ path, width, height, sizeBytes });
  }
  return { images, missingPaths };
}

/** Chooses the largest size at which `request.images` fit the budget. Encodes only samples. */
export async function planPhotoReduction(
  context: PlatformContext,
  request: ReductionRequest,
  options: JobOptions = {},
): Promise<ReductionPlan> {
  const { budgetBytes, maxEdgePx = maxPhotoEdgePx } = request;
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

  const hasOversizedImage = images.some((image) => isOversized(image, maxEdgePx));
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
      sampleBytes += (await getReducedCopy(context, sample.path, edgePx)).sizeBytes;
    }
    await reportProgress(options, 1 - 0.5 ** attemptCount);
    const sizeFactor = sampleBytes / sumScaledBytes(samples, edgePx);
    const predictBytes = (stepPx: number): number => sizeFactor * sumScaledBytes(images, stepPx);
    const nextEdgePx = selectEdge(edgePx, predictBytes, budgetBytes * usableBudgetFraction);
    if (nextEdgePx >= edgePx) return createPlan(edgePx, Math.ceil(predictBytes(edgePx)));
    edgePx = nextEdgePx;
  }
}

/**
 * Returns a selector for one pass over the plan's images, in any order, one at a time. If the images
 * come out larger than estimated, the selector lowers the size of the remaining ones.
 */
export function createImageSelector(context: PlatformContext, plan: ReductionPlan): ImageSelector {
  const imagesByPath = new Map(plan.images.map((image) => [image.path, image]));
  const remainingScaledBytesByEdge = new Map(
    edgeStepsPx.map((stepPx) => [stepPx, sumScaledBytes(plan.images, stepPx)]),
  );
  let availableBytes = plan.budgetBytes * usableBudgetFraction;
  // The plan's estimate starts both totals with the weight of its samples.
  const sampleFraction = sampleCount / plan.images.length;
  let observedBytes = plan.estimatedBytes * sampleFraction;
  let observedScaledBytes = sumScaledBytes(plan.images, plan.edgePx ?? 0) * sampleFraction;
  const predictBytes = (stepPx: number): number =>
    (observedBytes / observedScaledBytes) * (remainingScaledBytesByEdge.get(stepPx) ?? 0);

  return async (path) => {
    const image = imagesByPath.get(path);
    if (!image) return null;
    if (plan.edgePx === null) return image;

    const edgePx = selectEdge(plan.edgePx, predictBytes, availableBytes);
    const copy = await getReducedCopy(context, path, edgePx);
    for (const [stepPx, scaledBytes] of remainingScaledBytesByEdge) {
      remainingScaledBytesByEdge.set(stepPx, scaledBytes - sumScaledBytes([image], stepPx));
    }
    availableBytes -= copy.sizeBytes;
    observedBytes = observedBytes * observationDecay + copy.sizeBytes;
    observedScaledBytes = observedScaledBytes * observationDecay + sumScaledBytes([image], edgePx);
    return copy;
  };
}

/** If space is short, the reader deletes each image's copies, so an export needs only its own size. */
export function createImageReader(context: PlatformContext, plan: ReductionPlan): ImageReader {
  const selectImage = createImageSelector(context, plan);
  let canKeepCopies: boolean | undefined;
  return async (path) => {
    const file = await selectImage(path);
    if (!file) return null;
    const { width, height, sizeBytes } = file;
    const base64 = await context.platform.fileSystem.readBase64(file.path);
    canKeepCopies ??= await canKeepReducedCopies(context);
    if (!canKeepCopies) await deleteReducedCopies(context, path);
    return { width, height, sizeBytes, base64 };
  };
}
