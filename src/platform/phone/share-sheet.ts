import Share from 'react-native-share';

import type { ShareSheet } from '../documents';
import { resolveFileUri } from './file-uri';

export const shareSheet: ShareSheet = {
  async shareFiles({ paths, mimeType, subject, message }) {
    const uncachedPath = paths.find((path) => !path.startsWith('cache/'));
    if (uncachedPath) throw new Error(`paths entry ${uncachedPath} is not below cache/`);

    const urls = paths.map(resolveFileUri);
    await Share.open({
      // With `urls`, Android replaces `type` by a wildcard when it does not know the extension.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      subject,
      message,
      failOnCancel: false,
    });
  },
};
