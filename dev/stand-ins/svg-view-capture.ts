import type { FileSystem } from '../../src/platform/file-system';
import type { ViewCapture } from '../../src/platform/images';
import { encodeDataUri, fetchBlob, writeBlob } from './blobs';
import { decodeSvg, encodeImage } from './canvas';

// An SVG that is drawn as an image has no access to the page's style sheets and loads no URL,
// so the capture inlines every style, image and font.

async function fetchDataUri(url: string): Promise<string> {
  return encodeDataUri(await fetchBlob(url));
}

async function inlineCssUrl(css: string): Promise<string> {
  const url = /url\("([^"#]+)"\)/.exec(css)?.[1];
  return url === undefined ? css : css.replace(url, await fetchDataUri(url));
}

async function cloneWithInlineStyles(node: Node): Promise<Node> {
  const clone = node.cloneNode(false);
  if (node instanceof Element && (clone instanceof HTMLElement || clone instanceof SVGElement)) {
    const style = getComputedStyle(node);
    for (const name of style) clone.style.setProperty(name, style.getPropertyValue(name));
    clone.style.backgroundImage = await inlineCssUrl(style.backgroundImage);
  }
  if (clone instanceof HTMLImageElement) clone.src = await fetchDataUri(clone.src);
  if (clone instanceof SVGImageElement) clone.href.baseVal = await fetchDataUri(clone.href.baseVal);
  for (const child of await Promise.all([...node.childNodes].map(cloneWithInlineStyles))) {
    clone.appendChild(child);
  }
  return clone;
}

async function createFontStyle(): Promise<HTMLStyleElement> {
  const fontRules = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSFontFaceRule);
  const style = document.createElement('style');
  style.append(...(await Promise.all(fontRules.map((rule) => inlineCssUrl(rule.cssText)))));
  return style;
}

function createSvgElement(name: string, attributes: Record<string, string>): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', name);
  for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, value);
  return element;
}

export function createSvgViewCapture(fileSystem: FileSystem): ViewCapture {
  return {
    async captureView(view, { targetPath, format, size }) {
      if (!(view instanceof HTMLElement)) throw new Error('view is not a mounted element');
      const { width, height } = getComputedStyle(view);
      const clone = await cloneWithInlineStyles(view);
      if (clone instanceof HTMLElement) {
        // The view may be positioned off screen.
        Object.assign(clone.style, { inset: '0', margin: '0', transform: 'none' });
      }
      const foreignObject = createSvgElement('foreignObject', { width, height });
      foreignObject.append(await createFontStyle(), clone);
      const svg = createSvgElement('svg', {
        width: String(size.width),
        height: String(size.height),
        viewBox: `0 0 ${parseFloat(width)} ${parseFloat(height)}`,
        preserveAspectRatio: 'none',
      });
      svg.append(foreignObject);
      await writeBlob(
        fileSystem,
        targetPath,
        await encodeImage(await decodeSvg(svg), size, format),
      );
    },
  };
}
