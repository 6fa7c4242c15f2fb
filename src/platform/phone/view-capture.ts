import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../images';
import { fileSystem } from './file-system';
import { isFileUri } from './file-uri';

const jpegQuality = 0.85;

export const viewCapture: ViewCapture = {
  async captureView(view, { targetPath, format, size }) {
    const capturePath = await captureRef(view, {
      format,
      quality: jpegQuality,
      result: 'tmpfile',
      // iOS interprets a size as points, and its default renderer can leave a large view blank.
      ...(Platform.OS === 'ios' ? { useRenderInContext: true } : size),
    });

    try {
      // iOS returns a plain path. Android may write to another volume, which rules out a move.
      const uri = isFileUri(capturePath) ? capturePath : `file://${encodeURI(capturePath)}`;
      await fileSystem.copyFile({ uri }, targetPath);
    } finally {
      releaseCapture(capturePath);
    }
  },
};
