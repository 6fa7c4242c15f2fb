export const bundleFormatVersion = 1;
export const bundleFileExtension = 'auditbundle';
export const bundleMimeType = 'application/x-auditbundle';

export const maxBundleByteCount = 2_000_000_000;
export const maxRecordByteCount = 20_000_000;
export const maxRecordTokenCount = 100_000;
export const maxNestingDepth = 32;
/** Everything except image data stays in memory until the commit. These two limits bound it. */
export const maxTextByteCount = 50_000_000;
export const maxBundleTokenCount = 2_000_000;
/** Decoding needs 4 bytes per pixel, however small the file is. */
export const maxImageEdgePx = 4096;
