// Draws every picture in app/assets and app/public from mark.svg. Run `npm run icons -w app` after changing the mark.
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { Resvg } = require('@resvg/resvg-js');
const { primaryColor } = require('../app.config');

const assets = join(__dirname, '../assets');
const mark = readFileSync(join(assets, 'mark.svg'), 'utf8');

/** `share` is the mark's percentage of the width. Without `corners` the ground is clear. */
const PICTURES = {
  icon: { pixels: 1024, share: 66, corners: 0 },
  // A launcher may cut away everything outside the middle 61%.
  'adaptive-icon': { pixels: 1024, share: 48 },
  'notification-icon': { pixels: 96, share: 92 },
  splash: { pixels: 512, share: 100 },
  favicon: { pixels: 64, share: 78, corners: 20 },
  // For the web app's manifest. A launcher may cut these to a circle 80% as wide.
  '../public/icon-192': { pixels: 192, share: 58, corners: 0 },
  '../public/icon-512': { pixels: 512, share: 58, corners: 0 },
};

for (const [name, { pixels, share, corners }] of Object.entries(PICTURES)) {
  const margin = (100 - share) / 2;
  const ground =
    corners === undefined ? '' : `<rect width="100" height="100" rx="${corners}" fill="${primaryColor}"/>`;
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">
    ${ground}<g transform="translate(${margin} ${margin}) scale(${share / 100})">${mark}</g></svg>`;
  writeFileSync(join(assets, `${name}.png`), new Resvg(picture).render().asPng());
}
