import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };

export const { version } = manifest;

/** This module runs from `server/src` in a checkout, and from `dist` once bundled. */
const dist = new URL(import.meta.url.endsWith('.ts') ? '../../dist/' : './', import.meta.url);

export const webRoot = fileURLToPath(new URL('web', dist));
