import path from 'node:path';

import { runStage } from './run-stage';
import { runTool } from './run-tool';

/** Reads the whole file, so a truncated or corrupt one fails here. */
async function isSorted(extractPath: string): Promise<boolean> {
  const args = ['fileinfo', '--extended', '--get', 'data.objects_ordered', extractPath];
  const output = await runTool('osmium', args).catch((error: Error) => {
    throw new Error(`Cannot read the extract ${extractPath}: ${error.message}`);
  });
  return output === 'yes';
}

/** Returns the path of one sorted file with a single version of each object. */
export async function mergeExtracts(
  extractPaths: string[],
  workDirectory: string,
): Promise<string> {
  const sortedPaths: string[] = [];
  for (const [index, extractPath] of extractPaths.entries()) {
    if (await runStage(`Checking ${extractPath}`, () => isSorted(extractPath))) {
      sortedPaths.push(extractPath);
    } else {
      const sortedPath = path.join(workDirectory, `sorted-${index}.osm.pbf`);
      await runStage(`Sorting ${extractPath}`, () =>
        runTool('osmium', ['sort', extractPath, '--output', sortedPath]),
      );
      sortedPaths.push(sortedPath);
    }
  }

  const allVersionsPath = path.join(workDirectory, 'all-versions.osm.pbf');
  const mergedPath = path.join(workDirectory, 'merged.osm.pbf');
  await runStage('Merging the extracts', async () => {
    await runTool('osmium', ['merge', ...sortedPaths, '--output', allVersionsPath]);
    await runTool('osmium', ['time-filter', allVersionsPath, '--output', mergedPath]);
  });
  return mergedPath;
}
