import type { DocumentPicker, IncomingFiles } from '../../src/platform/documents';
import type { ExternalFile } from '../../src/platform/file-system';
import type { PhotoPicker, PhotoPickerResult } from '../../src/platform/images';
import { createExternalFile } from './blobs';

/** Resolves to an empty array on cancellation. */
function openFileInput(accept: string, multiple: boolean): Promise<ExternalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    function resolveFiles(): void {
      resolve([...(input.files ?? [])].map(createExternalFile));
      input.remove();
    }
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}

async function pickImages(multiple: boolean): Promise<PhotoPickerResult> {
  const files = await openFileInput('image/*', multiple);
  return files.length === 0 ? { status: 'cancelled' } : { status: 'picked', files };
}

export function createFileInputPhotoPicker(): PhotoPicker {
  return {
    takePhoto: () => pickImages(false),
    pickPhotos: (selectionLimit) => pickImages(selectionLimit > 1),
    getPendingPhotos: async () => [],
  };
}

export function createFileInputDocumentPicker(): DocumentPicker {
  return { pickFile: async () => (await openFileInput('', false))[0] ?? null };
}

/** A file that is dropped on the page stands for a file that another app opens with this one. */
export function createDroppedFiles(): IncomingFiles {
  return {
    subscribe(listener) {
      const subscription = new AbortController();
      const options = { signal: subscription.signal };
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener(
        'drop',
        (event) => {
          event.preventDefault();
          for (const file of event.dataTransfer?.files ?? []) listener(createExternalFile(file));
        },
        options,
      );
      return () => subscription.abort();
    },
  };
}
