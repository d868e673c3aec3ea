// Holds what a phone or a browser must download to its size and syntax, and keeps the office desk out of it.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { transformSync } from 'esbuild';
import { filesIn, scratchFolder } from './lib/files.js';
import { offlineFilesIn, OLDEST_BROWSER } from './lib/finish-web.js';
import { exportForPhones } from './lib/phone-export.js';
import { fail, installed, root } from './lib/programs.js';
import { buildWeb } from './lib/targets.js';

const MOST_FOR_ANDROID = 4_400_000;
const MOST_FOR_A_BROWSER = 650_000;

/** Found only in the desk's calls, in its words, and in the import's words. */
const MARKS_OF_THE_DESK = ['handovers', 'Sign-in slips', 'overwriteLabel'];

/** Hermes's compiler has no build for Linux on Arm. */
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const marksIn = (files) =>
  MARKS_OF_THE_DESK.filter((mark) => files.some((file) => readFileSync(file).includes(mark)));

function checkNoDesk(name, files) {
  const [mark] = marksIn(files);
  if (mark) fail(`${name} holds part of the office desk: "${mark}".`);
}

function checkSize(name, files, most) {
  const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
  console.log(`${name}: ${bytes.toLocaleString('en')} bytes, of at most ${most.toLocaleString('en')}`);
  if (bytes > most) fail(`${name} is too large.`);
}

/** esbuild would rewrite whatever the oldest browser cannot read. It also distrusts these two, which Chrome 80 has. */
function checkSyntax(file) {
  const rewritten = (target) =>
    transformSync(readFileSync(file), {
      target,
      supported: { 'optional-chain': true, 'regexp-unicode-property-escapes': true },
    }).code;
  if (rewritten(OLDEST_BROWSER) !== rewritten('esnext'))
    fail(`${file} has syntax that ${OLDEST_BROWSER} cannot read.`);
}

function checkBrowser() {
  buildWeb();
  const web = join(root, 'dist/web');
  const files = filesIn(web);
  if (marksIn(files).length < MARKS_OF_THE_DESK.length) fail('The desk has changed: update its marks here.');
  files.filter((file) => file.endsWith('.js')).forEach(checkSyntax);
  const first = [...offlineFilesIn(web), join(web, 'worker.js')].filter(
    (file) => !file.includes('polyfills-'),
  );
  const asSent = (file) => (existsSync(`${file}.br`) ? `${file}.br` : file);
  checkNoDesk('The first load in a browser', first);
  checkSize('The first load in a browser', first.map(asSent), MOST_FOR_A_BROWSER);
}

/** With the options of a release build, which keeps debugging information in a separate map. */
function bytecodeOf(bundle) {
  const bytecode = join(scratchFolder(), 'index.hbc');
  const compiler = join(installed('hermes-compiler/package.json'), '../hermesc', HERMESC);
  execFileSync(compiler, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, bundle]);
  return bytecode;
}

function checkPhones() {
  const { android, ios } = exportForPhones();
  checkNoDesk('A phone bundle', [android.bundle, ios.bundle]);
  if (HERMESC)
    checkSize('The Android export', [bytecodeOf(android.bundle), ...android.assets], MOST_FOR_ANDROID);
  else console.log('The Android export was not measured: there is no Hermes compiler for this computer.');
}

checkPhones();
checkBrowser();
