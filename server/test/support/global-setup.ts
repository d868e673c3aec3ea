import type { TestProject } from 'vitest/node';
import { migrate } from '../../src/database/migrate.js';
import { openPostgres } from '../../src/database/postgres.js';
import { postgresPrograms, startCluster } from './cluster.js';

/** A database to copy, which is quicker than migrating each. */
export const MIGRATED = 'migrated';

/** Starts the one cluster in which test files make their databases. */
export default async function setup(project: TestProject) {
  if (!postgresPrograms()) {
    if (process.env.CI === 'true') throw new Error('PostgreSQL is not installed, and CI may not skip it.');
    console.warn('PostgreSQL is not installed: its tests are skipped, and the rest run on PGlite.');
    return;
  }
  const cluster = await startCluster({ fsync: 'off', full_page_writes: 'off', max_connections: 400 });
  const [server, template] = [openPostgres(cluster.url), openPostgres(new URL(MIGRATED, cluster.url).href)];
  try {
    await server.query(`create database ${MIGRATED}`);
    await migrate(template);
  } catch (error) {
    await cluster.remove();
    throw error;
  } finally {
    await Promise.all([server.close(), template.close()]);
  }
  project.provide('clusterUrl', cluster.url);
  return cluster.remove;
}
