import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  type ImageResult,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { FilePath } from '../../domain/file-path';
import type { ImageEncoder, ImageSize, JpegEncodingOptions } from '../images';
import { deleteUri, fileSystem, getUriSize, moveUri, readUriBytes } from './file-system';
import { isFileUri, resolveSourceUri } from './file-uri';
import { flattenImage } from './image-flattener';

const signatureByteCount = 12;
/** JPEG, or a HEIF brand that cameras write. */
const opaqueSignaturePattern = /^(\xff\xd8|.{4}ftyp(heic|heix|mif1))/s;

// Decoding one photo at a time bounds the memory that bitmaps use.
const encoderMutex = new Mutex();

async function isOpaqueFormat(uri: string): Promise<boolean> {
  // File handles cannot open the `content:` URIs of other apps.
  if (!isFileUri(uri)) return false;
  const signature = await readUriBytes(uri, 0, signatureByteCount);
  return opaqueSignaturePattern.test(String.fromCharCode(...signature));
}

/** expo-image downsamples while decoding; the manipulator would decode every source pixel. */
async function saveDownsampled(
  uri: string,
  maxEdgePx: number,
  saveOptions: SaveOptions,
): Promise<ImageResult> {
  const nativeObjects: { release(): void }[] = [];
  try {
    const image = await Image.loadAsync(uri, { maxWidth: maxEdgePx, maxHeight: maxEdgePx });
    nativeObjects.push(image);
    const context = ImageManipulator.manipulate(image);
    nativeObjects.push(context);
    const renderedImage = await context.renderAsync();
    nativeObjects.push(renderedImage);
    return await renderedImage.saveAsync(saveOptions);
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** Android resolves after a failed encode, such as one on a full disk. */
async function assertCompleteJpeg(uri: string): Promise<void> {
  const sizeBytes = (await getUriSize(uri)) ?? 0;
  const trailer = await readUriBytes(uri, Math.max(sizeBytes - 2, 0), 2);
  if (trailer[0] !== 0xff || trailer[1] !== 0xd9) {
    throw new Error(`uri ${uri} has ${sizeBytes} bytes and no JPEG end-of-image marker`);
  }
}

async function encodeOpaqueImage(options: JpegEncodingOptions): Promise<ImageSize> {
  const { uri, width, height } = await saveDownsampled(
    resolveSourceUri(options.source),
    options.maxEdgePx,
    { format: SaveFormat.JPEG, compress: options.quality },
  );
  try {
    await assertCompleteJpeg(uri);
    await moveUri(uri, options.targetPath);
  } catch (error) {
    await deleteUri(uri);
    throw error;
  }
  return { width, height };
}

async function encodeTransparentImage(options: JpegEncodingOptions): Promise<ImageSize> {
  const flattenedPath: FilePath = `cache/flattened-${randomUUID()}.png`;
  const { uri, width, height } = await saveDownsampled(
    resolveSourceUri(options.source),
    options.maxEdgePx,
    { format: SaveFormat.PNG },
  );
  try {
    await flattenImage(uri, { width, height }, flattenedPath);
    return await encodeOpaqueImage({ ...options, source: flattenedPath });
  } finally {
    await deleteUri(uri);
    await fileSystem.deleteEntry(flattenedPath);
  }
}

export const imageEncoder: ImageEncoder = {
  encodeJpeg: (options) =>
    encoderMutex.runExclusive(async () => {
      try {
        const isOpaque = await isOpaqueFormat(resolveSourceUri(options.source));
        return await (isOpaque ? encodeOpaqueImage(options) : encodeTransparentImage(options));
      } finally {
        // `Image.loadAsync` stores a copy of each source in the disk cache.
        await Image.clearDiskCache();
      }
    }),
};
