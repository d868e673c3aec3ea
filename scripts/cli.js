// The installed program, run from a checkout: first installs and builds what the command needs.
import cluster from 'node:cluster';
import { install } from './lib/install.js';
import { stopWithNpm } from './lib/stop-with-npm.js';
import { buildServer, buildWeb } from './lib/targets.js';

if (cluster.isPrimary) {
  const [command, ...options] = process.argv.slice(2);
  stopWithNpm();
  install();
  buildServer();
  if (['demo', 'serve'].includes(command) && !options.includes('--help')) buildWeb();
}

await import('../dist/cli.js');
