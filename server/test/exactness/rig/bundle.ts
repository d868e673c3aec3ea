import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Plugin } from 'esbuild';

const root = join(import.meta.dirname, '../../../..');
const { dependencies } = JSON.parse(readFileSync(join(root, 'server/package.json'), 'utf8'));

/** A mistake to make in one source file as it is bundled. The file itself stays as it is. */
export type Fault = [file: string, right: string, wrong: string];

const planting = ([file, right, wrong]: Fault): Plugin => ({
  name: 'fault',
  setup({ onLoad }) {
    const source = readFileSync(join(root, file), 'utf8');
    assert(source.includes(right), `${file} no longer has "${right}". Plant this fault anew.`);
    onLoad({ filter: /\.ts$/ }, ({ path }) =>
      path === join(root, file) ? { contents: source.replace(right, wrong), loader: 'ts' } : undefined,
    );
  },
});

/** Bundles an entry point, named from the repository's root, where it finds the installed packages. */
export async function bundle(entry: string, fault?: Fault) {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    write: false,
    plugins: fault ? [planting(fault)] : [],
    platform: 'node',
    format: 'esm',
    external: Object.keys(dependencies).filter((name) => name !== '@employee-records/core'),
  });
  // At its real cost in KiB, hashing passwords would take most of a simulation's time.
  const code = outputFiles[0].text.replace(/\b19456\b/, '8');

  const cache = join(root, 'node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'exactness-'));
  const file = join(folder, 'main.mjs');
  writeFileSync(file, code);
  return { file, remove: () => rmSync(folder, { recursive: true, force: true }) };
}
