import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '../..');
export const app = join(root, 'app');

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** The file of an installed package, as the app would find it. */
export const installed = (path) => createRequire(join(app, 'package.json')).resolve(path);

/** Runs a Node program to its end. It speaks on standard error, which leaves standard output to the caller. */
export function node(args, { env, ...options } = {}) {
  return spawnSync(process.execPath, args, {
    cwd: root,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...env },
    ...options,
  });
}

/** Shows what the program said only if it fails. */
export function mustRun(what, args, options) {
  const { status, output } = node(args, {
    stdio: ['ignore', 'pipe', 'pipe'],
    maxBuffer: Infinity,
    ...options,
  });
  if (status !== 0) fail(`${output?.join('') ?? ''}Could not ${what}.`);
}

export function npm(what, args, options) {
  if (!process.env.npm_execpath) fail('Start this with "npm run".');
  mustRun(what, [process.env.npm_execpath, ...args, '--loglevel=warn'], options);
}

/** Keeps Expo's command line away from Expo's own servers. */
export const offlineExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function expo(what, args, { env, ...options } = {}) {
  mustRun(what, [installed('expo/bin/cli'), ...args], {
    cwd: app,
    env: { ...offlineExpo, ...env },
    ...options,
  });
}
