// Renders the app icon, splash images and favicon from the mark's geometry.
import { join } from 'node:path';
import sharp from 'sharp';
import { MARK, MARK_ACCENT_COLOR } from '../mobile/src/theme/mark';
import { ROOT_DIRECTORY } from './expoCli';

const GRADIENT_BACKGROUND = `
  <linearGradient id="hero" x2="1" y2="1"><stop stop-color="#3730A3"/><stop offset="1" stop-color="#7C3AED"/></linearGradient>
  <rect width="100" height="100" fill="url(#hero)"/>`;

const ICONS = [
  {
    path: 'assets/icon.png',
    pixels: 1024,
    scale: 0.62,
    seatColor: '#FFFFFF',
    background: GRADIENT_BACKGROUND,
  },
  {
    path: 'assets/favicon.png',
    pixels: 96,
    scale: 0.78,
    seatColor: '#FFFFFF',
    background: GRADIENT_BACKGROUND,
  },
  ...[192, 512].map((pixels) => ({
    path: `public/icon-${pixels}.png`,
    pixels,
    scale: 0.62,
    seatColor: '#FFFFFF',
    background: GRADIENT_BACKGROUND,
  })),
  // These fit the central circle that Android's adaptive icon and splash masks keep.
  { path: 'assets/mark.png', pixels: 1024, scale: 0.46, seatColor: '#4F46E5', background: '' },
  { path: 'assets/mark-dark.png', pixels: 1024, scale: 0.46, seatColor: '#A5B4FC', background: '' },
  // Android uses only the alpha channel of a notification icon.
  { path: 'assets/notification.png', pixels: 96, scale: 0.8, seatColor: '#FFFFFF', background: '' },
];

for (const { path, pixels, scale, seatColor, background } of ICONS) {
  const seats = MARK.seats.map(
    ({ x, y }) => `<circle cx="${x}" cy="${y}" r="${MARK.seatRadius}"/>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      ${background}
      <g transform="translate(50 50) scale(${scale}) translate(0 24)" fill="${seatColor}">
        ${seats.join('')}<circle r="${MARK.conductorRadius}" fill="${MARK_ACCENT_COLOR}"/>
      </g>
    </svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(join(ROOT_DIRECTORY, 'mobile', path));
}
