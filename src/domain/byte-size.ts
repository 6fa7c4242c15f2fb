/** Uses decimal units, as phones and mail services do. */
export function formatByteSize(byteCount: number): string {
  if (byteCount < 999_500) return `${Math.ceil(byteCount / 1e3)} KB`;
  const [value, unit] = byteCount < 1e9 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 }).format(value)} ${unit}`;
}

export function getTotalBytes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}
