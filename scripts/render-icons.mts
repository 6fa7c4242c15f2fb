// Renders the PNG files in assets/ from the SVG files in assets/sources/.
import sharp, { type Sharp } from 'sharp';

interface Icon {
  outputName: string;
  foregroundName: string;
  foregroundSizePx: number;
  backgroundName?: string;
  canvasSizePx?: number;
  isOpaque?: boolean;
}

// Android masks an adaptive icon to a circle as small as 66/108 of the canvas.
const adaptiveForegroundSizePx = 470;

const icons: Icon[] = [
  // The App Store rejects an icon that has an alpha channel.
  {
    outputName: 'icon',
    foregroundName: 'emblem',
    foregroundSizePx: 770,
    backgroundName: 'icon-background',
    isOpaque: true,
  },
  { outputName: 'icon-dark', foregroundName: 'emblem', foregroundSizePx: 770 },
  {
    outputName: 'adaptive-icon-foreground',
    foregroundName: 'emblem',
    foregroundSizePx: adaptiveForegroundSizePx,
  },
  {
    outputName: 'adaptive-icon-monochrome',
    foregroundName: 'emblem-monochrome',
    foregroundSizePx: adaptiveForegroundSizePx,
  },
  {
    outputName: 'notification-icon',
    foregroundName: 'notification-icon',
    foregroundSizePx: 96,
    canvasSizePx: 96,
  },
  {
    outputName: 'splash',
    foregroundName: 'emblem',
    foregroundSizePx: 650,
    backgroundName: 'splash-background',
  },
  {
    outputName: 'splash-dark',
    foregroundName: 'emblem',
    foregroundSizePx: 650,
    backgroundName: 'splash-background-dark',
  },
];

function loadSource(sourceName: string, sizePx: number): Sharp {
  return sharp(`assets/sources/${sourceName}.svg`).resize(sizePx, sizePx);
}

function createTransparentCanvas(sizePx: number): Sharp {
  return sharp({ create: { width: sizePx, height: sizePx, channels: 4, background: '#00000000' } });
}

async function renderIcon({ canvasSizePx = 1024, ...icon }: Icon): Promise<void> {
  const foreground = await loadSource(icon.foregroundName, icon.foregroundSizePx).toBuffer();
  const canvas = icon.backgroundName
    ? loadSource(icon.backgroundName, canvasSizePx)
    : createTransparentCanvas(canvasSizePx);
  canvas.composite([{ input: foreground }]);
  if (icon.isOpaque) canvas.removeAlpha();
  await canvas.png({ compressionLevel: 9 }).toFile(`assets/${icon.outputName}.png`);
}

await Promise.all(icons.map(renderIcon));
