import type { TestProject } from 'vitest/node';
import { postgresPrograms, startCluster } from './cluster.js';

/** Starts the one cluster in which test files make their databases. */
export default async function setup(project: TestProject) {
  if (!postgresPrograms()) {
    if (process.env.CI === 'true') throw new Error('PostgreSQL is not installed, and CI may not skip it.');
    console.warn('PostgreSQL is not installed: its tests are skipped, and the rest run on PGlite.');
    return;
  }
  const cluster = await startCluster({ fsync: 'off', max_connections: 400 });
  project.provide('clusterUrl', cluster.url);
  return cluster.remove;
}
