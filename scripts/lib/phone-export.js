import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, root } from './programs.js';
import { appSources, build } from './targets.js';

/**
 * The production bundle and assets of each phone, exported unless they are up to date. The code is as
 * Gradle and Xcode hand it to Hermes's compiler, which does its own minifying.
 */
export function exportForPhones() {
  build('phone', [...appSources, 'scripts/lib/phone-export.js'], (folder) => {
    const options = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', folder];
    expo('export the phone bundles', ['export', '--platform', 'android', '--platform', 'ios', ...options]);
  });
  const exported = (path) => join(root, 'dist/phone', path);
  const { android, ios } = JSON.parse(readFileSync(exported('metadata.json'), 'utf8')).fileMetadata;
  const files = ({ bundle, assets }) => ({
    bundle: exported(bundle),
    assets: [...new Set(assets.map(({ path }) => exported(path)))],
  });
  return { android: files(android), ios: files(ios) };
}
