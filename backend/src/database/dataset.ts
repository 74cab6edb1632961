import { DatabaseError } from 'pg';

import type { Database } from './database';
import { getErrorMessage } from '../common/get-error-message';

/** Increment when the tables or the search keys change, so that a server refuses older data. */
export const DATASET_FORMAT_VERSION = 1;

const UNDEFINED_TABLE_CODE = '42P01';

/** The record of the last successful import, which ties its tables to its routing tiles. */
export interface Dataset {
  tileFileName: string;
  tileByteCount: number;
}

/** Throws an error that names the cause when the database holds no usable import. */
export async function readDataset(database: Database): Promise<Dataset> {
  const [dataset] = await database
    .queryRows<Dataset>(
      `SELECT tile_file_name AS "tileFileName", tile_byte_count::float8 AS "tileByteCount"
       FROM thereby_map.dataset WHERE format_version = $1`,
      [DATASET_FORMAT_VERSION],
    )
    .catch((error: unknown) => {
      if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_CODE) return [];
      throw new Error(`Cannot query DATABASE_URL: ${getErrorMessage(error)}`, { cause: error });
    });
  if (!dataset) {
    throw new Error(
      'DATABASE_URL has no map data for this version; run `npm run import -w backend`',
    );
  }
  return dataset;
}
