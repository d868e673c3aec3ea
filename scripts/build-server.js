// Bundles the command line into dist/cli.js. An install ignores the lock file and `overrides`, so the bundle holds
// the tested packages. Only those with binary parts stay outside, pinned in the root package.json.
import { readdirSync, readFileSync, writeFileSync, mkdirSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { build } from 'esbuild';
import { root } from './lib/programs.js';

const read = (...path) => readFileSync(join(root, ...path), 'utf8');

const { outputFiles, metafile } = await build({
  absWorkingDir: root,
  entryPoints: ['server/src/cli/main.ts'],
  bundle: true,
  write: false,
  metafile: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(JSON.parse(read('package.json')).dependencies),
  // CommonJS packages load Node's own modules with it.
  banner: { js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);` },
  logLevel: 'warning',
});

function noticeOf(folder) {
  const { name, version, license } = JSON.parse(read(folder, 'package.json'));
  const files = readdirSync(join(root, folder)).filter((file) => /^licen[cs]e/i.test(file));
  return [`${name} ${version} (${license})`, ...files.map((file) => read(folder, file))].join('\n\n');
}

const bundled = Object.keys(metafile.inputs).flatMap(
  (file) => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
);
const notices = [...new Set(bundled)].sort().map(noticeOf).join('\n\n');

const outfile = resolve(root, process.argv[2] ?? 'dist/cli.js');
mkdirSync(dirname(outfile), { recursive: true });
writeFileSync(outfile, `${outputFiles[0].text}\n${notices.replace(/^/gm, '// ')}\n`, { mode: 0o755 });
