// Builds dist/cli.js and dist/web, each unless it is up to date.
import { install } from './lib/install.js';
import { buildServer, buildWeb } from './lib/targets.js';

install();
buildServer();
buildWeb();
