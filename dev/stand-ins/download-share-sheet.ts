import { getFileName } from '../../src/domain/file-path';
import type { Printer, ShareSheet } from '../../src/platform/documents';
import type { FileSystem } from '../../src/platform/file-system';
import { readBlob } from './blobs';

export function createDownloadShareSheet(fileSystem: FileSystem, printer: Printer): ShareSheet {
  return {
    async shareFiles({ paths }) {
      for (const path of paths) {
        if (path.endsWith('.pdf')) {
          await printer.previewPdf(path);
        } else {
          const link = document.createElement('a');
          link.href = URL.createObjectURL(await readBlob(fileSystem, path));
          link.download = getFileName(path);
          link.click();
        }
      }
    },
  };
}
