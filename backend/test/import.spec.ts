import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { setUpDeployment } from './set-up-deployment';
import { writeTestMap } from './test-map';

const BYPASS_TRIP = { from: '38.7,-101.1', to: '38.9,-100.9' };

const { deployment, get } = setUpDeployment();
const writeMap = (mapName) => writeTestMap(deployment.directory, mapName);
const toFailure = (message) => ({ exitCode: 1, output: expect.stringContaining(message) });

async function expectOriginalMapAfterRestart() {
  const server = await deployment.startServer();
  await get('/geocode', { q: 'Mill Road' }, server).expect(200);
  await get('/geocode', { q: 'Bypass Road, Cedarholt' }, server).expect(404);
  await get('/route', { from: '38.7,-101.1', to: '38.7,-100.9' }, server).expect(200);
  await get('/route', BYPASS_TRIP, server).expect(404);
  await server.stop();
}

describe('a failed import', () => {
  it('names a missing file', async () => {
    expect(await deployment.spawnImport(['absent.osm.pbf']).completion).toEqual(
      toFailure('absent.osm.pbf'),
    );
  });

  it('names a truncated file', async () => {
    const truncatedPath = path.join(deployment.directory, 'truncated.osm.pbf');
    writeFileSync(truncatedPath, readFileSync(writeMap()).subarray(0, -20));
    expect(await deployment.spawnImport([writeMap(), truncatedPath]).completion).toEqual(
      toFailure(`Cannot read the extract ${truncatedPath}`),
    );
  });

  it('names a missing tool', async () => {
    const { completion } = deployment.spawnImport([writeMap()], { PATH: deployment.directory });
    expect(await completion).toEqual(toFailure('osmium is not installed'));
  });

  it('leaves the previous data when a late stage fails', async () => {
    expect(await deployment.spawnImport([writeMap('roadless')]).completion).toEqual(
      toFailure('contain no road'),
    );
    await expectOriginalMapAfterRestart();
  });

  it.each(['SIGINT', 'SIGKILL'])('leaves the previous data after %s', async (signal) => {
    const importProcess = deployment.spawnImport([writeMap('updated')]);
    await importProcess.waitForOutput(/Indexing the entries/);
    await importProcess.stop(signal);
    await expectOriginalMapAfterRestart();
  });

  it('refuses to run beside another import', async () => {
    const pausedImport = deployment.spawnImport([writeMap()]);
    await pausedImport.waitForOutput(/Checking/);
    pausedImport.child.kill('SIGSTOP');
    const result = await deployment.spawnImport([writeMap()]).completion;
    await pausedImport.stop('SIGCONT');
    expect(result).toEqual(toFailure('Another import is running'));
  });
});

describe('a later import of overlapping extracts', () => {
  const statusesDuringImport = new Set();

  beforeAll(async () => {
    await deployment.runSql(`INSERT INTO business_reviews VALUES ('node/1', 4)`);
    let isImporting = true;
    const completion = deployment
      .importExtracts([writeMap(), writeMap('updated')])
      .finally(() => (isImporting = false));
    while (isImporting) {
      statusesDuringImport.add((await get('/geocode', { q: '12 Main St, Birchmoor' })).status);
    }
    await completion;
  });

  it('fails no request while it runs', () => {
    expect([...statusesDuringImport]).toEqual([200]);
  });

  it("updates a running server's tables", () =>
    get('/geocode', { q: 'Bypass Road, Cedarholt' }).expect(200));

  it('updates the routes after a restart', async () => {
    await get('/route', BYPASS_TRIP, await deployment.startServer()).expect(200);
  });

  it("keeps the operator's reviews", async () => {
    expect((await deployment.runSql('TABLE business_reviews')).rows).toHaveLength(1);
  });

  it('keeps only the current and the previous tiles', () => {
    expect(readdirSync(deployment.variables.TILES_DIR)).toHaveLength(2);
  });
});
