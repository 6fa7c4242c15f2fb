import type { ImageSize } from '../../src/platform/images';

/** Scales `image` to `size`. A JPEG is flattened on white, and a PNG keeps its transparency. */
export function encodeImage(
  image: CanvasImageSource,
  size: ImageSize,
  format: 'jpg' | 'png',
  quality = 0.9,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error(`no 2d context at ${size.width} x ${size.height}`);
  if (format === 'jpg') {
    context.fillStyle = '#FFFFFF';
    context.fillRect(0, 0, size.width, size.height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);
  return canvas.convertToBlob({ type: format === 'jpg' ? 'image/jpeg' : 'image/png', quality });
}

/** Uses a `data:` URI, because a `blob:` URL of an SVG with a foreignObject taints a canvas. */
export async function decodeSvg(svg: Element): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  return image;
}
