import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const root = join(import.meta.dirname, '../../../..');
const { dependencies } = JSON.parse(readFileSync(join(root, 'server/package.json'), 'utf8'));

/** A mistake to make in a bundle. The source files stay as they are. */
export type Fault = [right: RegExp, wrong: string];

/** Bundles an entry point, named from the repository's root, where it finds the installed packages. */
export async function bundle(entry: string, fault?: Fault) {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    write: false,
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies).filter((name) => name !== '@employee-records/core'),
  });
  // At its real cost in KiB, hashing passwords would take most of a simulation's time.
  const code = outputFiles[0].text.replace(/\b19456\b/, '8');
  assert(!fault || fault[0].test(code), `The source no longer has ${fault?.[0]}. Plant this fault anew.`);

  const cache = join(root, 'node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'exactness-'));
  const file = join(folder, 'main.mjs');
  writeFileSync(file, fault ? code.replace(...fault) : code);
  return { file, remove: () => rmSync(folder, { recursive: true, force: true }) };
}
