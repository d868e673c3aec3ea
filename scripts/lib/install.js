import { statSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './programs.js';

const changedAt = (path) => statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Installs the locked packages, unless npm has done so since the lock file last changed. */
export function install() {
  if (changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json')) return;
  console.error('Installing packages. This takes a minute or two, once.');
  npm('install the packages', [
    'install',
    '--include=dev',
    '--ignore-scripts',
    '--no-save',
    '--no-audit',
    '--no-fund',
  ]);
}
