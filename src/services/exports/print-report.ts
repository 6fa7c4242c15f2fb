import { getUtf8ByteCount } from '../../domain/byte-size';
import { createAuditFileName } from '../../domain/export-file-name';
import { joinPath, type FilePath } from '../../domain/file-path';
import { getDisplayPath } from '../../domain/owned-photos';
import { createDataUri, type Html } from '../../formats/report/html';
import { renderDocument } from '../../formats/report/render-document';
import { renderFinding } from '../../formats/report/render-finding';
import { renderOverview } from '../../formats/report/render-overview';
import { renderSignOff } from '../../formats/report/render-sign-off';
import type { ImageUris, Report } from '../../formats/report/report';
import { pageMarginPt } from '../../formats/report/report-styles';
import type { Platform } from '../../platform/platform';
import { reportProgress, type JobOptions } from '../files/job-progress';
import { readIntactImageSize } from '../files/intact-image-sizes';
import { createImageReader, type ImageReader } from '../photos/photo-reduction';
import { getUnreducedPaths, maxHtmlBytes, type ReportPlan } from './plan-report';
import { printPdf } from './print-pdf';

async function readUnreducedImages(platform: Platform, report: Report): Promise<ImageUris> {
  const { fileSystem } = platform;
  const imageUris = new Map<FilePath, Html>();
  for (const path of getUnreducedPaths(report)) {
    if ((await readIntactImageSize({ platform }, path)) === null) continue;
    const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
    imageUris.set(path, createDataUri(mimeType, await fileSystem.readBase64(path)));
  }
  return imageUris;
}

/** Returns one function for each block of the report, which reads its photos only when called. */
function createBlockRenderers(
  report: Report,
  readImage: ImageReader,
  unreducedUris: ImageUris,
): (() => Promise<Html>)[] {
  async function readPhotoUri(path: FilePath): Promise<Html | null> {
    const image = await readImage(path);
    return image && createDataUri('image/jpeg', image.base64);
  }

  const { coverPhoto } = report;
  return [
    async () =>
      renderOverview(report, coverPhoto && (await readPhotoUri(getDisplayPath(coverPhoto)))),
    ...report.findings.map((reportFinding) => async () => {
      const imageUris = new Map<FilePath, Html>();
      for (const path of reportFinding.photos.map(getDisplayPath)) {
        const uri = await readPhotoUri(path);
        if (uri) imageUris.set(path, uri);
      }
      return renderFinding(reportFinding, report, imageUris);
    }),
    async () => renderSignOff(report, unreducedUris),
  ];
}

/** Returns the PDFs in order. Prints each part as soon as it is full, so that memory holds only one. */
export async function printReport(
  platform: Platform,
  { report, reduction }: ReportPlan,
  workDirectoryPath: FilePath,
  options: JobOptions,
): Promise<FilePath[]> {
  const readImage = createImageReader({ platform }, reduction);
  const unreducedUris = await readUnreducedImages(platform, report);
  const emptyPart = { partNumber: report.findings.length + 2, isLastPart: false, blocks: [] };
  const maxBlockBytes =
    maxHtmlBytes - getUtf8ByteCount(renderDocument(report, emptyPart, unreducedUris));
  const paths: FilePath[] = [];
  let blocks: Html[] = [];
  let blockBytes = 0;

  async function printBlocks(isLastPart: boolean): Promise<void> {
    const partNumber = paths.length + 1;
    const html = renderDocument(report, { partNumber, isLastPart, blocks }, unreducedUris);
    blocks = [];
    blockBytes = 0;
    const suffix = partNumber === 1 && isLastPart ? '' : `Part ${partNumber}`;
    const fileName = createAuditFileName(report.details, 'pdf', suffix);
    const targetPath = joinPath(workDirectoryPath, fileName);
    const printOptions = { html, paperSize: report.paperSize, marginPt: pageMarginPt, targetPath };
    await printPdf(platform.printer, printOptions, options);
    paths.push(targetPath);
  }

  const renderers = createBlockRenderers(report, readImage, unreducedUris);
  for (const [index, renderBlock] of renderers.entries()) {
    const block = await renderBlock();
    const byteCount = getUtf8ByteCount(block.markup);
    if (blocks.length > 0 && blockBytes + byteCount > maxBlockBytes) await printBlocks(false);
    blocks.push(block);
    blockBytes += byteCount;
    await reportProgress(options, (index + 1) / renderers.length);
  }
  await printBlocks(true);
  return paths;
}
