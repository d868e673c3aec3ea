import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const root = join(import.meta.dirname, '../../..');
const RELEASE = 'd0276cd';

/** False in a checkout without its history. */
export const hasRelease = spawnSync('git', ['cat-file', '-e', RELEASE], { cwd: root }).status === 0;

/** Release 0.2.0's program, bundled from git's history on today's packages. Gives its path. */
export function bundleRelease(): string {
  const outfile = join(root, `node_modules/.cache/employee-records/${RELEASE}.mjs`);
  if (existsSync(outfile)) return outfile;
  const folder = mkdtempSync(join(tmpdir(), 'employee-records-release-'));
  const archive = join(folder, 'source.tar');
  execFileSync('git', ['archive', '-o', archive, RELEASE, 'server/src', 'core/src', 'package.json'], {
    cwd: root,
  });
  execFileSync('tar', ['-xf', archive], { cwd: folder });
  const core = (path: string) => join(folder, 'core/src', path, 'index.ts');
  buildSync({
    entryPoints: [join(folder, 'server/src/cli/main.ts')],
    outfile: `${outfile}.${process.pid}`,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: {
      '@employee-records/core': core(''),
      '@employee-records/core/replies': core('wire/replies'),
      '@employee-records/core/office': core('wire/office'),
      '@employee-records/core/import-messages': core('import-messages'),
      // Only its import reads CSV, which these tests do not ask of it.
      papaparse: 'node:util',
    },
  });
  renameSync(`${outfile}.${process.pid}`, outfile);
  rmSync(folder, { recursive: true });
  return outfile;
}
