import sharp from 'sharp';

export const imagesPerSheet = 4;
const gapPx = 24;

/** Writes images of equal size side by side. */
export async function writeContactSheet(imagePaths: string[], outputPath: string): Promise<void> {
  const { width, height } = await sharp(imagePaths[0]).metadata();
  const background = '#7A8491';
  const sheetWidth = imagePaths.length * (width + gapPx) - gapPx;
  await sharp({ create: { width: sheetWidth, height, channels: 3, background } })
    .composite(imagePaths.map((input, index) => ({ input, left: index * (width + gapPx), top: 0 })))
    .toFile(outputPath);
}
