// Draws the app's icons. The results are committed; run `npx tsx scripts/draw-icons.ts` after changing the drawing.
import sharp from 'sharp';

import palette from '../mobile/src/styles/palette.json';

// Two cards, the front one with the tick of a word mastered cut out of it. It fits Android's circular safe zone.
const MARK = `
  <mask id="front"><rect width="100" height="100" fill="#fff"/>
    <path d="M37.5 54.5l6.5 6.5 12-13.5" fill="none" stroke="#000" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path d="M37 32h27a8 8 0 0 1 8 8v20" fill="none" stroke="#fff" stroke-width="3.5" stroke-linecap="round" opacity=".7"/>
  <rect x="27" y="38" width="39" height="32" rx="5.5" fill="#fff" mask="url(#front)"/>`;

function draw(name: string, size: number, viewBox: string, background: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${background}${MARK}</svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(`mobile/assets/${name}.png`);
}

const ground = `<rect width="100" height="100" fill="${palette.light.fill}"/>`;
await draw('icon', 1024, '12 12 76 76', ground);
await draw('favicon', 96, '19 19 62 62', ground);
await draw('mark', 1024, '0 0 100 100', '');
