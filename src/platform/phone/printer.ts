import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../documents';
import { hasErrorCode } from './error-code';
import { fileSystem, moveUri } from './file-system';
import { resolveFileUri } from './file-uri';

const paperSizesPt = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

const nativeOutputDirectory = 'cache/Print';

export const printer: Printer = {
  async printToFile({ html, paperSize, marginPt, targetPath }) {
    try {
      const { uri } = await printToFileAsync({
        html,
        ...paperSizesPt[paperSize],
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        // Android otherwise scales the report by the system font size.
        textZoom: 100,
      });
      await moveUri(uri, targetPath);
    } catch (error) {
      await fileSystem.deleteEntry(nativeOutputDirectory);
      throw error;
    }
  },

  async previewPdf(path) {
    try {
      await printAsync({ uri: resolveFileUri(path) });
    } catch (error) {
      // iOS rejects when the preview is closed without printing.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
