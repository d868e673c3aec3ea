// Exports the phone bundles, which catches imports that only the web accepts, and holds Android's to its size.
import { statSync } from 'node:fs';
import { filesIn, scratchFolder } from './lib/files.js';
import { expo, fail } from './lib/programs.js';

const MOST_BYTES = 4_800_000;

/** Hermes's compiler has no build for Linux on Arm, so there the bundle stays JavaScript. */
const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

function exportedBytes(platform) {
  const folder = scratchFolder();
  const options = ['--source-maps', '--output-dir', folder, ...(bytecode ? [] : ['--no-bytecode'])];
  expo(`export for ${platform}`, ['export', '--platform', platform, ...options]);
  const shipped = filesIn(folder).filter((file) => !file.endsWith('.map'));
  const bytes = shipped.reduce((sum, file) => sum + statSync(file).size, 0);
  console.log(`${platform}: ${megabytes(bytes)} (${bytes} bytes${bytecode ? '' : ', without bytecode'})`);
  return bytes;
}

if (exportedBytes('android') > MOST_BYTES) fail(`The Android export is over ${megabytes(MOST_BYTES)}.`);
exportedBytes('ios');
