import { readFileSync } from 'node:fs';

/** A database that a release wrote, and what that release answered. Its folder's recipe tells the story. */
export function writtenBy(release: '0.1.0' | '0.2.0') {
  const read = (name: string) => readFileSync(new URL(`${release}/${name}`, import.meta.url), 'utf8');
  return { dump: read('database.sql'), ...JSON.parse(read('replies.json')) };
}
