import { basename } from 'node:path';

/**
 * npm passes a signal only to the shell that it started, and Debian's shell then ends and leaves its child
 * running. An `exec` in the script would cure that, but Windows has none.
 */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_script?.includes(basename(process.argv[1]))) return;
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}
