type Matrix = [number, number, number, number, number, number];

export interface PdfImage {
  widthPx: number;
  heightPx: number;
  /** RGB or RGBA. */
  pixels: Uint8ClampedArray;
  /** The drawn rectangle in points, from the bottom left corner of the page. */
  bounds: { bottom: number; top: number; width: number };
}

export interface PdfPage {
  widthPt: number;
  heightPt: number;
  text: string;
  images: PdfImage[];
}

export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const { getDocument, OPS, Util } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { fnArray, argsArray } = await page.getOperatorList();
    const images: PdfImage[] = [];
    const savedMatrices: Matrix[] = [];
    let matrix: Matrix = [1, 0, 0, 1, 0, 0];
    for (const [index, operator] of fnArray.entries()) {
      const operands = argsArray[index];
      if (operator === OPS.save) savedMatrices.push(matrix);
      if (operator === OPS.restore) matrix = savedMatrices.pop() ?? matrix;
      if (operator === OPS.transform) matrix = Util.transform(matrix, operands);
      if (operator !== OPS.paintImageXObject) continue;
      const [objectId, widthPx, heightPx] = operands;
      // pdf.js moves an image that several pages use to the document's store.
      const store = objectId.startsWith('g_') ? page.commonObjs : page.objs;
      const { data: pixels } = await new Promise<{ data: Uint8ClampedArray }>((resolve) =>
        store.get(objectId, resolve),
      );
      const [width, , , height, , bottom] = matrix;
      images.push({ widthPx, heightPx, pixels, bounds: { bottom, top: bottom + height, width } });
    }
    const { items } = await page.getTextContent();
    const text = items
      .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
      .join('')
      .replace(/\s+/g, ' ');
    const { width: widthPt, height: heightPt } = page.getViewport({ scale: 1 });
    pages.push({ widthPt, heightPt, text, images });
  }
  await pdf.destroy();
  return pages;
}

/** `x` and `y` are fractions of the image's width and height. */
export function getPixel({ widthPx, heightPx, pixels }: PdfImage, x: number, y: number) {
  const channelCount = pixels.length / (widthPx * heightPx);
  const offset = (Math.floor(y * heightPx) * widthPx + Math.floor(x * widthPx)) * channelCount;
  const [red = 0, green = 0, blue = 0] = pixels.slice(offset, offset + 3);
  return { red, green, blue };
}
