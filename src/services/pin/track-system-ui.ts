import type { Platform } from '../../platform/platform';

export interface SystemUiState {
  /** The cameras, galleries, pickers and share sheets that the app has open. */
  openCount: number;
}

/**
 * Returns `platform` with every call that opens system UI counted in `state`. Android reports the
 * app as in the background during such a call, which must not end a PIN authorization.
 */
export function trackSystemUi(platform: Platform, state: SystemUiState): Platform {
  const { photoPicker, documentPicker, shareSheet } = platform;

  async function trackCall<T>(openSystemUi: () => Promise<T>): Promise<T> {
    state.openCount += 1;
    try {
      return await openSystemUi();
    } finally {
      state.openCount -= 1;
    }
  }

  return {
    ...platform,
    photoPicker: {
      takePhoto: () => trackCall(() => photoPicker.takePhoto()),
      pickPhotos: (selectionLimit) => trackCall(() => photoPicker.pickPhotos(selectionLimit)),
      getPendingPhotos: () => photoPicker.getPendingPhotos(),
    },
    documentPicker: { pickFile: () => trackCall(() => documentPicker.pickFile()) },
    shareSheet: { shareFiles: (options) => trackCall(() => shareSheet.shareFiles(options)) },
  };
}
