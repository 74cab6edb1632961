import { readdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { Client } from 'pg';

import { setUpDeployment } from './set-up-deployment';

const NEARBY_QUERY = { lat: 38.7123, lon: -101.1, category: 'atm' };
const TRIP = { from: '38.7123,-101.1', to: '38.7,-100.9' };

const { deployment, get } = setUpDeployment();

async function withPlacesLocked(action) {
  const client = new Client(deployment.variables.DATABASE_URL);
  await client.connect();
  await client.query('BEGIN; LOCK thereby_map.places');
  return action().finally(() => client.end());
}

async function waitForBlockedQuery() {
  const sql = `SELECT FROM pg_locks WHERE relation = 'thereby_map.places'::regclass AND NOT granted`;
  while ((await deployment.runSql(sql)).rowCount === 0) await setTimeout(20);
}

async function withDatabaseDown(action) {
  const { databaseName } = deployment;
  await deployment.runAdminSql(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await deployment.runAdminSql(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [databaseName],
  );
  await action().finally(() =>
    deployment.runAdminSql(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`),
  );
}

describe('start-up', () => {
  async function expectRefusal(variables, cause) {
    expect(await deployment.spawnServer(variables).completion).toEqual({
      exitCode: 1,
      output: expect.stringContaining(cause),
    });
  }
  const getDatabaseUrl = (name) =>
    deployment.variables.DATABASE_URL.replace(deployment.databaseName, name);

  it('is refused on a bad setting', () =>
    expectRefusal({ PORT: 'http' }, 'PORT must be an integer'));

  it('is refused without a database', () =>
    expectRefusal({ DATABASE_URL: getDatabaseUrl('thereby_absent') }, 'Cannot query DATABASE_URL'));

  it('is refused before the first import', () =>
    expectRefusal({ DATABASE_URL: getDatabaseUrl('template1') }, 'has no map data'));

  it('is refused without tiles', () =>
    expectRefusal(
      { TILES_DIR: path.join(deployment.directory, 'absent') },
      'Cannot read the routing tiles',
    ));

  it('is refused on truncated tiles', async () => {
    const [tileFileName] = readdirSync(deployment.variables.TILES_DIR);
    writeFileSync(path.join(deployment.directory, tileFileName), 'tar');
    await expectRefusal({ TILES_DIR: deployment.directory }, 'has 3 bytes');
  });
});

describe('a database outage', () => {
  it('fails the calls that need the database with 5xx', () =>
    withDatabaseDown(async () => {
      await get('/geocode', { q: 'Mill Road' }).expect(500);
      await get('/nearby', NEARBY_QUERY).expect(500);
      await get('/business', { name: 'ATM', ...NEARBY_QUERY }).expect(500);
      await get('/health').expect(503);
    }));

  it('does not affect routing', () =>
    withDatabaseDown(async () => get('/route', TRIP).expect(200)));

  it('ends without a restart', async () => {
    await get('/nearby', NEARBY_QUERY).expect(200);
    await withDatabaseDown(async () => get('/nearby', NEARBY_QUERY).expect(500));
    await get('/nearby', NEARBY_QUERY).expect(200);
    await get('/health').expect(200, { status: 'ok' });
  });

  it('puts no address or position in the log', async () => {
    const server = await deployment.startServer();
    await withDatabaseDown(async () => {
      await get('/geocode', { q: 'Birchmoor' }, server);
      await get('/nearby', NEARBY_QUERY, server);
      await get('/route', { ...TRIP, to: '0,0' }, server);
    });
    const { output } = await server.stop();
    expect(output).toContain('/nearby failed');
    expect(output).not.toMatch(/birchmoor|38\.712/i);
  });
});

it('times out a blocked statement', async () => {
  const server = await deployment.startServer({ STATEMENT_TIMEOUT_MS: '500' });
  await withPlacesLocked(async () => get('/nearby', NEARBY_QUERY, server).expect(500));
});

it('reports removed tiles as a fault, not as a missing route', async () => {
  const { TILES_DIR } = deployment.variables;
  renameSync(TILES_DIR, `${TILES_DIR}.removed`);
  try {
    await get('/route', { ...TRIP, to: '0,0' }).expect(500);
    await get('/health').expect(503);
  } finally {
    renameSync(`${TILES_DIR}.removed`, TILES_DIR);
  }
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await deployment.startServer({ STATEMENT_TIMEOUT_MS: '60000' });
  let pendingResponse;
  await withPlacesLocked(async () => {
    pendingResponse = Promise.resolve(get('/nearby', NEARBY_QUERY, server));
    await waitForBlockedQuery();
    server.stop();
  });
  expect((await pendingResponse).status).toBe(200);
  expect((await server.completion).exitCode).toBe(0);
});
