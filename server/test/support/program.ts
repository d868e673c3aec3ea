import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

const root = join(import.meta.dirname, '../../..');

/** Starts a Node script. `origin` is the first address that it prints, and `ended` is how it ended. */
export function startScript(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, args, {
    cwd: root,
    env: { ...process.env, DATABASE_URL: '', ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  const origin = new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () =>
      output.stdout.match(/http:\/\/[\d.]+:\d+/)?.forEach((found) => resolve(found)),
    );
    void ended.then(({ stderr }) => reject(new Error(`Ended without listening: ${stderr}`)));
  });
  origin.catch(() => undefined);
  return {
    pid: child.pid!,
    output,
    origin,
    ended,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export type Started = ReturnType<typeof startScript>;

/** The program as it is installed, bundled afresh. `remove` also ends whatever it started. */
export function bundleProgram() {
  const bundle = join(root, `node_modules/.cache/employee-records/cli-${process.pid}.mjs`);
  execFileSync(process.execPath, [join(root, 'scripts/build-server.js'), bundle]);
  const started: Started[] = [];
  return {
    start: (args: string[], env?: Record<string, string>) =>
      started[started.push(startScript([bundle, ...args], env)) - 1],
    async remove() {
      await Promise.all(started.map((one) => one.stop('SIGKILL')));
      rmSync(bundle);
    },
  };
}

export function childrenOf(pid: number): { pid: number; megabytes: number }[] {
  return execFileSync('ps', ['-A', '-o', 'ppid=,pid=,rss='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.trim().split(/\s+/).map(Number))
    .filter(([parent]) => parent === pid)
    .map(([, child, kibibytes]) => ({ pid: child, megabytes: (kibibytes * 1024) / 1e6 }));
}

/** A call over HTTP: a POST when it has a body. */
export async function request(url: string, { token, body, ...init }: any = {}) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    body: body && JSON.stringify(body),
    ...init,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...init.headers,
    },
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
}
