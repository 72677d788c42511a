// Rasterizes the app icons and the splash image that app.json refers to.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import {
  drawLogoBackground,
  drawLogoForeground,
  drawLogoSilhouette,
} from './drawLogo';
import { clipToPath } from './svgShapes';

const OUTPUT_DIRECTORY = 'assets/identity';
/** A launcher shows the middle two thirds of an adaptive icon's layers. */
const ADAPTIVE_VIEW_SIZE = 360;
const SPLASH_OUTLINE = 'M-120 0 A120 120 0 1 0 120 0 A120 120 0 1 0 -120 0Z';

/** Renders the square of `viewSize` SVG units around the origin. */
function renderImage(
  markup: string,
  viewSize: number,
  pixelSize: number
): Sharp {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}">${markup}</svg>`
    )
  );
}

async function generateIcons(): Promise<void> {
  const background = drawLogoBackground();
  const foreground = drawLogoForeground();
  const silhouette = drawLogoSilhouette();
  const logo = background + foreground;
  const images = {
    // The App Store rejects an icon with an alpha channel.
    icon: renderImage(logo, 200, 1024).removeAlpha(),
    'adaptive-background': renderImage(background, ADAPTIVE_VIEW_SIZE, 1024),
    'adaptive-foreground': renderImage(foreground, ADAPTIVE_VIEW_SIZE, 1024),
    'adaptive-monochrome': renderImage(silhouette, ADAPTIVE_VIEW_SIZE, 1024),
    notification: renderImage(silhouette, 152, 96),
    splash: renderImage(clipToPath('splash', SPLASH_OUTLINE, logo), 240, 1024),
  };

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, image] of Object.entries(images)) {
    await image
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void generateIcons();
