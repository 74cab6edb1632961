import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { runStage } from './run-stage';
import { runTool } from './run-tool';
import type { Dataset } from '../src/database/dataset';

const TILE_FILE_PATTERN = /^thereby-tiles-\d+\.tar$/;

/** Adds an archive of routing tiles to `tilesDirectory`, under a name that no server uses yet. */
export async function buildTiles(
  extractPath: string,
  workDirectory: string,
  tilesDirectory: string,
): Promise<Dataset> {
  const graphDirectory = path.join(workDirectory, 'graph');
  const config = JSON.stringify({
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: graphDirectory,
      admin: path.join(workDirectory, 'admins.sqlite'),
      include_bicycle: false,
      include_pedestrian: false,
    },
  });

  await runStage('Building the routing tiles', async () => {
    const roadCount = await runTool('osmium', [
      'tags-count',
      '--object-type=way',
      extractPath,
      'highway',
    ]);
    if (!roadCount) throw new Error('The extracts contain no road');

    await mkdir(graphDirectory);
    // The `valhalla` wrapper exits with 0 when its child is killed, so the tools run directly.
    const binaryDirectory = await runTool('valhalla', ['print_bin_path']);
    for (const toolName of ['valhalla_build_admins', 'valhalla_build_tiles']) {
      await runTool(path.join(binaryDirectory, toolName), ['--inline-config', config, extractPath]);
    }
  });

  // Valhalla maps a tar file into memory, so all routing threads share one copy of the tiles.
  return runStage('Archiving the routing tiles', async () => {
    const levelNames = (await readdir(graphDirectory)).filter((name) => /^\d$/.test(name));
    const archivePath = path.join(workDirectory, 'tiles.tar');
    await runTool('tar', [
      '--format=ustar',
      '-cf',
      archivePath,
      '-C',
      graphDirectory,
      ...levelNames,
    ]);
    const { size } = await stat(archivePath);
    const tileFileName = `thereby-tiles-${Date.now()}.tar`;
    await rename(archivePath, path.join(tilesDirectory, tileFileName));
    return { tileFileName, tileByteCount: size };
  });
}

export async function removeTilesExcept(
  tilesDirectory: string,
  retainedFileNames: string[],
): Promise<void> {
  for (const fileName of await readdir(tilesDirectory)) {
    if (TILE_FILE_PATTERN.test(fileName) && !retainedFileNames.includes(fileName)) {
      await rm(path.join(tilesDirectory, fileName));
    }
  }
}
