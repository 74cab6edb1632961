import type { HealthProbe } from './health-probe';
import type { Database } from '../database/database';
import { readDataset } from '../database/dataset';
import type { TileArchive } from '../route/tile-archive';

export class DatasetHealthProbe implements HealthProbe {
  constructor(
    private readonly database: Database,
    private readonly tileArchive: TileArchive,
  ) {}

  async isHealthy(): Promise<boolean> {
    const results = await Promise.allSettled([
      readDataset(this.database),
      this.tileArchive.assertIntact(),
    ]);
    return results.every(({ status }) => status === 'fulfilled');
  }
}
