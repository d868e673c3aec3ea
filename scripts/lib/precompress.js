import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { filesIn } from './files.js';

/** Brotli's best is a fifth smaller than what a server has time for while someone waits. */
export function precompress(folder) {
  for (const file of filesIn(folder).filter((name) => /\.(js|ico)$/.test(name))) {
    writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
  }
}
