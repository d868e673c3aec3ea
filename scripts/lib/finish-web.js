// Turns Expo's web export into an app that runs in older browsers, and opens with no network.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, sep } from 'node:path';
import { filesIn } from './files.js';
import { app } from './programs.js';

export const OLDEST_BROWSER = 'chrome80';

/** Loaded late, since a fresh clone has no packages until the build has installed them. */
const esbuild = () => createRequire(import.meta.url)('esbuild');

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
const hashOf = (content) => createHash('md5').update(content).digest('hex');
const addressOf = (folder, file) => `/app/${relative(folder, file).replaceAll(sep, '/')}`;

const bundle = (name, define) =>
  esbuild().buildSync({
    target: OLDEST_BROWSER,
    entryPoints: [join(app, 'browser', name)],
    bundle: true,
    minify: true,
    write: false,
    define: { 'process.env.NODE_ENV': '"production"', ...define },
  }).outputFiles[0].text;

/** Has `boot.js` load the app in the page's place, while the download starts as early as before. */
function addBoot(folder) {
  const write = (name, content) => {
    const file = join(folder, `${name}-${hashOf(content)}.js`);
    writeFileSync(file, content);
    return addressOf(folder, file);
  };
  const boot = write('boot', readFileSync(join(app, 'browser/boot.js')));
  const polyfills = write('polyfills', bundle('polyfills.js'));
  const page = join(folder, 'index.html');
  const scripts = [...readFileSync(page, 'utf8').matchAll(/<script src="([^"]+\/_expo\/[^"]+)" defer>/g)];
  if (scripts.length !== 1)
    throw new Error(`The page names ${scripts.length} bundles, and boot.js loads one.`);
  const [[tag, main]] = scripts;
  const loader = `<link rel="preload" as="script" href="${main}"><script src="${boot}" data-app="${main}" data-polyfills="${polyfills}" defer>`;
  writeFileSync(page, readFileSync(page, 'utf8').replace(tag, loader));
}

/** What the app needs with no network: what the page names, and the fonts. The office desk is of no use then. */
export function offlineFilesIn(folder) {
  const page = join(folder, 'index.html');
  const html = readFileSync(page, 'utf8');
  const isNeeded = (file) => html.includes(`"${addressOf(folder, file)}"`) || file.endsWith('.woff2');
  return [page, ...filesIn(folder).filter(isNeeded)];
}

export function addWorker(folder) {
  const files = offlineFilesIn(folder).map((file) => ({
    url: addressOf(folder, file),
    // Workbox takes a file with no revision from the browser's cache, and so does not download it twice.
    revision: NAMED_BY_CONTENT.test(file) ? null : hashOf(readFileSync(file)),
  }));
  writeFileSync(join(folder, 'worker.js'), bundle('worker.js', { APP_FILES: JSON.stringify(files) }));
}

export function finishWeb(folder) {
  addBoot(folder);
  addWorker(folder);
}
