// Runs the stand-in from its source, after installing what it needs.
import { install } from './lib/install.js';
import { stopWithNpm } from './lib/stop-with-npm.js';

stopWithNpm();
install();
const { register } = await import('tsx/esm/api');
register();
await import('../stand-in/src/main.ts');
