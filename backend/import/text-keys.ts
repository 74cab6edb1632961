import type { Client } from 'pg';

import { tokenizeText } from '../src/common/search-key';
import {
  parseStreetName,
  removeUnit,
  toHouseNumberKey,
  toPostcodeKey,
} from '../src/geocode/addresses/address-keys';

const BATCH_SIZE = 10_000;

const START_SQL = `
  BEGIN;
  CREATE TEMP TABLE text_keys (
    text text, name_key text, base_key text, house_number_key text, postcode_key text
  );
  DECLARE source_texts CURSOR FOR
    SELECT text FROM (
      SELECT name FROM source_boundaries
      UNION SELECT name FROM source_localities
      UNION SELECT name FROM source_roads
      UNION SELECT coalesce(name, labels ->> 0) FROM source_places
      UNION SELECT unnest(ARRAY[name, postcode]) FROM source_place_names
      UNION SELECT unnest(ARRAY[street, house_number, postcode]) FROM source_addresses
    ) AS texts (text)
    WHERE text IS NOT NULL`;

function toTextKeysRow({ text }: { text: string }): Record<string, string> {
  const tokens = tokenizeText(text);
  return {
    text,
    name_key: tokens.join(' '),
    base_key: parseStreetName(tokens).baseKey,
    house_number_key: toHouseNumberKey(tokenizeText(removeUnit(text))),
    postcode_key: toPostcodeKey(tokens),
  };
}

/** Computes the keys of every distinct source text with the code that the server uses on queries. */
export async function createTextKeysTable(client: Client): Promise<void> {
  await client.query(START_SQL);
  for (;;) {
    const { rows } = await client.query<{ text: string }>(`FETCH ${BATCH_SIZE} FROM source_texts`);
    if (rows.length === 0) break;
    await client.query(
      'INSERT INTO text_keys SELECT * FROM json_populate_recordset(NULL::text_keys, $1)',
      [JSON.stringify(rows.map(toTextKeysRow))],
    );
  }
  await client.query('COMMIT; ANALYZE text_keys');
}
