// Redraws the app's icons: node dev/drawIcons.ts
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../apps/client/assets');
const SPROUT = `<g fill="#fff">
  <path d="M49 56C34 57 26 49 26 36c14-1 23 7 23 20Z"/>
  <path d="M51 47c0-15 9-24 25-23 0 15-10 24-25 23Z"/>
  <path d="M50 44v30M37 75h26" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round"/>
</g>`;
const SUN = '<circle cx="29" cy="22" r="6" fill="#F5C451"/>';

const ICONS = {
  icon: `<rect width="100" height="100" fill="#12664F"/>${SUN}${SPROUT}`,
  splash: `<rect width="100" height="100" rx="28" fill="#12664F"/>${SUN}${SPROUT}`,
  // Android masks the outer third of an adaptive icon.
  sprout: `<g transform="translate(14 14) scale(0.72)">${SPROUT}</g>`,
};

for (const [name, shapes] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}
