import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { filesIn, scratchFolder } from './files.js';
import { finishWeb } from './finish-web.js';
import { precompress } from './precompress.js';
import { expo, installed, mustRun, root } from './programs.js';

const dist = join(root, 'dist');
const shared = ['core/src', 'package-lock.json', 'scripts/lib/targets.js'];

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesIn(join(root, source))).sort()) {
    hash.update(file).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** Makes `dist/<name>` aside and then moves it into place, so that a running server never sees half of it. */
export function build(name, sources, make) {
  const target = join(dist, name);
  const stamp = join(dist, `${name}.sources`);
  const current = fingerprint([...shared, ...sources]);
  if ([target, stamp].every(fs.existsSync) && fs.readFileSync(stamp, 'utf8') === current) return;

  fs.mkdirSync(dist, { recursive: true });
  const aside = scratchFolder(join(dist, 'building-'));
  make(join(aside, name));
  // A rename replaces a file, but not a folder.
  if (fs.statSync(target, { throwIfNoEntry: false })?.isDirectory())
    fs.renameSync(target, join(aside, 'old'));
  fs.renameSync(join(aside, name), target);
  fs.writeFileSync(stamp, current);
  fs.rmSync(aside, { recursive: true });
}

export function buildServer() {
  build('cli.js', ['server/src', 'package.json', 'scripts/build-server.js'], (file) =>
    mustRun('bundle the server', ['scripts/build-server.js', file]),
  );
}

const appSettings = ['package.json', 'app.config.js', 'babel.config.js', 'metro.config.js'];
export const appSources = [...appSettings, 'index.ts', 'src', 'build', 'assets', 'public'].map(
  (path) => `app/${path}`,
);

export function buildWeb() {
  build('web', [...appSources, 'app/browser', 'scripts/lib/finish-web.js'], (folder) => {
    console.error('Building the web app. This takes a minute or two the first time.');
    mustRun('match the Hindi to the English', [
      installed('typescript/bin/tsc'),
      '-p',
      'app/tsconfig.translations.json',
    ]);
    expo('build the web app', ['export', '--platform', 'web', '--output-dir', folder]);
    finishWeb(folder);
    precompress(folder);
  });
}
