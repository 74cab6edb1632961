import { access, constants, stat } from 'node:fs/promises';
import path from 'node:path';

import type { Dataset } from '../database/dataset';

/** The tar file of Valhalla tiles that an import built. */
export class TileArchive {
  readonly path: string;

  constructor(
    tilesDirectory: string,
    private readonly dataset: Dataset,
  ) {
    this.path = path.join(tilesDirectory, dataset.tileFileName);
  }

  async assertIntact(): Promise<void> {
    await access(this.path, constants.R_OK).catch((error: Error) => {
      throw new Error(`Cannot read the routing tiles in TILES_DIR: ${error.message}`);
    });
    const { size } = await stat(this.path);
    if (size !== this.dataset.tileByteCount) {
      throw new Error(`${this.path} has ${size} bytes; expected ${this.dataset.tileByteCount}`);
    }
  }
}
