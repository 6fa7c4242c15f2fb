import type { Printer } from '../../src/platform/documents';
import type { FileSystem } from '../../src/platform/file-system';
import { readBlob, writeBlob } from './blobs';

const printFrameId = 'print-frame';

/** A page cannot write a PDF, so the file holds the HTML, and the preview prints it. */
export function createBrowserPrinter(fileSystem: FileSystem): Printer {
  return {
    printToFile: ({ html, targetPath }) => writeBlob(fileSystem, targetPath, new Blob([html])),
    async previewPdf(path) {
      const frame = document.createElement('iframe');
      frame.id = printFrameId;
      frame.srcdoc = await (await readBlob(fileSystem, path)).text();
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
      frame.onload = () => frame.contentWindow?.print();
      document.getElementById(printFrameId)?.remove();
      document.body.append(frame);
    },
  };
}
