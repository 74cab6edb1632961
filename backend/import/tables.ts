import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';

import { runStage } from './run-stage';
import { runTool } from './run-tool';
import { createTextKeysTable } from './text-keys';
import { getErrorMessage } from '../src/common/get-error-message';
import { type Dataset, DATASET_FORMAT_VERSION } from '../src/database/dataset';

const LIVE_SCHEMA = 'thereby_map';
const STAGING_SCHEMA = 'thereby_map_staging';
const RETIRED_SCHEMA = 'thereby_map_retired';
// Time for queries that started on the retired tables to finish before those are dropped.
const QUERY_DRAIN_MS = 1000;

async function runSqlFile(client: Client, name: string): Promise<void> {
  await client.query(await readFile(path.join(__dirname, 'sql', `${name}.sql`), 'utf8'));
}

/** Connects and takes a lock that excludes other imports until the connection closes. */
export async function connectExclusively(databaseUrl: string): Promise<Client> {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: unknown) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${getErrorMessage(error)}`);
  });
  // Without this, the last statement of an interrupted import would run on and hold the lock.
  await client.query(`SET client_connection_check_interval = '1s'`);
  const { rowCount } = await client.query('SELECT WHERE pg_try_advisory_lock(hashtext($1))', [
    STAGING_SCHEMA,
  ]);
  if (rowCount === 0) throw new Error('Another import is running on DATABASE_URL');
  return client;
}

async function loadSourceTables(databaseUrl: string, extractPath: string): Promise<void> {
  // Other users of the host can read a process's arguments, but not its environment.
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password) || process.env.PGPASSWORD;
  url.password = '';
  const stylePath = path.join(__dirname, 'style.lua');
  await runTool(
    'osm2pgsql',
    ['--database', url.href, '--output', 'flex', '--style', stylePath, extractPath],
    {
      PGPASSWORD: password,
      STAGING_SCHEMA,
    },
  );
}

/** Builds the tables in a staging schema, beside the ones that are being served. */
export async function buildTables(
  client: Client,
  databaseUrl: string,
  extractPath: string,
): Promise<void> {
  await runStage('Loading the features into PostgreSQL', async () => {
    await runSqlFile(client, 'setup');
    await client.query(`
      DROP SCHEMA IF EXISTS ${STAGING_SCHEMA} CASCADE;
      CREATE SCHEMA ${STAGING_SCHEMA};
      SET search_path = ${STAGING_SCHEMA}, public;
      SET jit = off`);
    await loadSourceTables(databaseUrl, extractPath);
  });
  await runStage('Computing the search keys', () => createTextKeysTable(client));
  for (const name of ['boundaries', 'entries', 'localities', 'places']) {
    await runStage(`Indexing the ${name}`, () => runSqlFile(client, name));
  }
  await client.query(`
    DROP TABLE source_boundaries, source_localities, source_roads, source_addresses,
      source_place_names, source_places`);
}

/** The names of the tile files that the live tables refer to: one, or none before the first import. */
export async function listLiveTileFileNames(client: Client): Promise<string[]> {
  const { rowCount } = await client.query(
    `SELECT WHERE to_regclass('${LIVE_SCHEMA}.dataset') IS NOT NULL`,
  );
  if (rowCount === 0) return [];
  const { rows } = await client.query<{ name: string }>(
    `SELECT tile_file_name AS name FROM ${LIVE_SCHEMA}.dataset`,
  );
  return rows.map(({ name }) => name);
}

/** Replaces the live tables, and with them the reference to the tiles, in one transaction. */
export async function publishTables(client: Client, dataset: Dataset): Promise<void> {
  await client.query(
    `CREATE TABLE dataset AS
     SELECT $1::int AS format_version, $2::text AS tile_file_name, $3::bigint AS tile_byte_count`,
    [DATASET_FORMAT_VERSION, dataset.tileFileName, dataset.tileByteCount],
  );
  // Renaming takes no table lock, so it cannot block or deadlock with a server's queries.
  await client.query(`
    BEGIN;
    DROP SCHEMA IF EXISTS ${RETIRED_SCHEMA} CASCADE;
    CREATE SCHEMA IF NOT EXISTS ${LIVE_SCHEMA};
    ALTER SCHEMA ${LIVE_SCHEMA} RENAME TO ${RETIRED_SCHEMA};
    ALTER SCHEMA ${STAGING_SCHEMA} RENAME TO ${LIVE_SCHEMA};
    COMMIT`);
  await setTimeout(QUERY_DRAIN_MS);
  await client.query(`DROP SCHEMA ${RETIRED_SCHEMA} CASCADE`);
}
