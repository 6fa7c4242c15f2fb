import { UserFacingError } from '../../domain/errors';
import type { Bundle, IncomingImage } from '../../domain/exchange/bundle';
import { joinPath, type FilePath } from '../../domain/file-path';
import {
  imageHeaderByteCount,
  readImageHeader,
  type ImageFormat,
} from '../../formats/bundle/image-data';
import { readBundle } from '../../formats/bundle/read-bundle';
import type { ExternalFile } from '../../platform/file-system';
import { classifyWriteError } from '../files/free-space';
import { createImagePath } from '../files/image-files';
import { reportProgress, type JobOptions } from '../files/job-progress';
import type { ServiceContext } from '../service-context';

/** `path` and `thumbnailPath` are reserved, and only `stagedPath` exists. */
export interface StagedImage extends IncomingImage {
  stagedPath: FilePath;
}

async function copyExternalFile(
  context: ServiceContext,
  file: ExternalFile,
  targetPath: FilePath,
): Promise<void> {
  try {
    await context.platform.fileSystem.copyFile(file, targetPath);
  } catch (error) {
    const cause = await classifyWriteError(context, error);
    if (cause !== error) throw cause;
    throw new UserFacingError(
      'Could not open the file',
      'Save it to this phone first, then choose Import.',
      { cause },
    );
  }
}

async function stageImage(
  context: ServiceContext,
  base64: string,
  format: ImageFormat,
  workDirectoryPath: FilePath,
): Promise<StagedImage> {
  const { fileSystem, crypto } = context.platform;
  const stagedPath = joinPath(workDirectoryPath, `${crypto.createUuid()}.${format}`);
  await fileSystem.writeBase64(stagedPath, base64);
  const header = await fileSystem.readBytes(stagedPath, 0, imageHeaderByteCount);
  const { width, height } = readImageHeader(header, format);
  return {
    width,
    height,
    byteCount: (await fileSystem.getFileSize(stagedPath)) ?? 0,
    stagedPath,
    path: createImagePath(context, format),
    thumbnailPath: createImagePath(context, 'jpg'),
  };
}

/** Reads `file` once, validates it, and leaves its images in `workDirectoryPath`. */
export async function stageBundle(
  context: ServiceContext,
  file: ExternalFile,
  workDirectoryPath: FilePath,
  options: JobOptions,
): Promise<Bundle<StagedImage>> {
  const { fileSystem } = context.platform;
  const bundlePath = joinPath(workDirectoryPath, 'incoming.json');
  await copyExternalFile(context, file, bundlePath);
  const fileByteCount = (await fileSystem.getFileSize(bundlePath)) ?? 0;
  const bundle = await readBundle({
    byteCount: fileByteCount,
    async readBytes(offset, byteCount) {
      await reportProgress(options, offset / fileByteCount);
      return fileSystem.readBytes(bundlePath, offset, byteCount);
    },
    stageImage: (base64, format) => stageImage(context, base64, format, workDirectoryPath),
  });
  await fileSystem.deleteEntry(bundlePath);
  return bundle;
}
