import * as v from 'valibot';

import type { KeyValueStorage } from './storage';

/** Android cannot read back a value of more than about 2 MB. */
export const MAX_RECORD_BYTES = 1_800_000;

export class RecordTooLargeError extends Error {}

/** One JSON key. Calls run in order and reject when the storage fails. */
export interface StoredRecord<T> {
  /** `null` when the key is missing or its text is unparsable. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  /** Rereads the key and stores what `transform` makes of its value. */
  update: (transform: (stored: T | null) => T) => Promise<T>;
}

/** The returned function throws when `json` does not match `schema`. */
export function createSchemaParser<T>(schema: v.GenericSchema<unknown, T>): (json: unknown) => T {
  return v.parser(schema);
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Text that the app has not read is copied to `<key>.unread.<time>` before it is replaced. */
export function createStoredRecord<T>(
  storage: KeyValueStorage,
  key: string,
  parseJson: (json: unknown) => T,
): StoredRecord<T> {
  let queue: Promise<unknown> = Promise.resolve();
  let hasUnreadText = true;
  let backedUpText: string | null = null;

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation, operation);
    queue = result;
    return result;
  }

  function parseText(text: string): T | null {
    try {
      return parseJson(JSON.parse(text));
    } catch {
      return null;
    }
  }

  async function readStored(): Promise<{ text: string | null; value: T | null }> {
    const text = await storage.getItem(key);
    const value = text === null ? null : parseText(text);
    hasUnreadText = text !== null && value === null;
    return { text, value };
  }

  /** A record that is over the limit may still shrink, so that deleting from it always works. */
  function checkSize(text: string, storedText: string | null): void {
    const byteCount = countBytes(text);
    if (byteCount > MAX_RECORD_BYTES && byteCount > countBytes(storedText ?? '')) {
      throw new RecordTooLargeError(
        `"${key}" would be ${byteCount} bytes; the limit is ${MAX_RECORD_BYTES}`,
      );
    }
  }

  async function replaceValue(value: T, storedText: string | null): Promise<void> {
    const text = JSON.stringify(value);
    checkSize(text, storedText);
    if (hasUnreadText && storedText !== null && storedText !== backedUpText) {
      await storage.setItem(`${key}.unread.${Date.now()}`, storedText);
      backedUpText = storedText;
    }
    await storage.setItem(key, text);
    hasUnreadText = false;
  }

  return {
    read: () => enqueue(async () => (await readStored()).value),
    write: (value) =>
      enqueue(async () => replaceValue(value, hasUnreadText ? await storage.getItem(key) : null)),
    update: (transform) =>
      enqueue(async () => {
        const stored = await readStored();
        const value = transform(stored.value);
        await replaceValue(value, stored.text);
        return value;
      }),
  };
}
