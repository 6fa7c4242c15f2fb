import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../documents';
import type { PickedFileStore } from './picked-file-store';

export function createDocumentPicker(pickedFileStore: PickedFileStore): DocumentPicker {
  return {
    async pickFile() {
      // Android would copy on the main thread, so its `content:` URI is returned instead.
      const copyToCacheDirectory = Platform.OS === 'ios';
      // Mail and chat apps change names and MIME types, so the caller validates the content.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
      const uri = result.assets?.[0]?.uri;
      if (uri === undefined) return null;
      return copyToCacheDirectory ? pickedFileStore.moveFile(uri) : { uri };
    },
  };
}
