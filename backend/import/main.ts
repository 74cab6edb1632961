import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { mergeExtracts } from './extracts';
import { runStage } from './run-stage';
import { runTool } from './run-tool';
import { buildTables, connectExclusively, listLiveTileFileNames, publishTables } from './tables';
import { buildTiles, removeTilesExcept } from './tiles';
import { getErrorMessage } from '../src/common/get-error-message';
import { parseEnvironment, resolveUserPath } from '../src/config/environment';

const REQUIRED_TOOLS = ['osmium', 'osm2pgsql', 'tar', 'valhalla'];

function exitWithError(error: unknown): never {
  console.error(`Import failed: ${getErrorMessage(error)}`);
  process.exit(1);
}

/** The name is fixed, so that an import also clears what a killed one left behind. */
function createWorkDirectory(tilesDirectory: string): string {
  const workDirectory = path.join(tilesDirectory, 'thereby-import.tmp');
  const removeWorkDirectory = (): void =>
    rmSync(workDirectory, { recursive: true, force: true, maxRetries: 3 });
  removeWorkDirectory();
  mkdirSync(workDirectory, { recursive: true });
  process.on('exit', removeWorkDirectory);
  return workDirectory;
}

async function importExtracts(extractPaths: string[]): Promise<void> {
  if (extractPaths.length === 0) {
    throw new Error('No extract given. Usage: npm run import -w backend -- FILE.osm.pbf...');
  }
  const { DATABASE_URL, TILES_DIR } = parseEnvironment(process.env);
  for (const tool of REQUIRED_TOOLS) await runTool(tool, ['--version']);

  const client = await connectExclusively(DATABASE_URL);
  client.on('error', exitWithError);
  const workDirectory = createWorkDirectory(TILES_DIR);

  const extractPath = await mergeExtracts(extractPaths, workDirectory);
  await buildTables(client, DATABASE_URL, extractPath);
  const dataset = await buildTiles(extractPath, workDirectory, TILES_DIR);

  await runStage('Publishing', async () => {
    // Running servers route on the previous tiles until they restart.
    const previousFileNames = await listLiveTileFileNames(client);
    await publishTables(client, dataset);
    await removeTilesExcept(TILES_DIR, [dataset.tileFileName, ...previousFileNames]);
  });
  await client.end();
  console.log('Import complete. Restart running servers to route on the new tiles.');
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => exitWithError(`Interrupted by ${signal}`));
}
importExtracts(process.argv.slice(2).map(resolveUserPath)).catch(exitWithError);
