import * as v from 'valibot';

import type { KeyValueStorage } from './storage';

/** Android cannot read back a value of more than about 2 MB. */
export const MAX_RECORD_BYTES = 1_800_000;

export class RecordTooLargeError extends Error {}

export interface ParsedRecord<T> {
  value: T | null;
  /** False when `value` lacks something that the stored text holds. */
  isComplete: boolean;
}

/** One JSON key. Calls run in order and reject when the storage fails. */
export interface StoredRecord<T> {
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  /** Rereads the key and stores what `transform` makes of its value. */
  update: (transform: (stored: T | null) => T) => Promise<T>;
}

export function createSchemaParser<T>(
  schema: v.GenericSchema<unknown, T>,
): (json: unknown) => ParsedRecord<T> {
  return (json) => {
    const parsed = v.safeParse(schema, json);
    return { value: parsed.success ? parsed.output : null, isComplete: parsed.success };
  };
}

/** Text that the app has not read whole is copied to `<key>.unread.<time>` before it is replaced. */
export function createStoredRecord<T>(
  storage: KeyValueStorage,
  key: string,
  parseJson: (json: unknown) => ParsedRecord<T>,
): StoredRecord<T> {
  let queue: Promise<unknown> = Promise.resolve();
  let hasUnreadText = true;

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation, operation);
    queue = result;
    return result;
  }

  function parseText(text: string | null): ParsedRecord<T> {
    if (text === null) return { value: null, isComplete: true };
    try {
      return parseJson(JSON.parse(text));
    } catch {
      return { value: null, isComplete: false };
    }
  }

  async function replaceValue(value: T, unreadText: string | null): Promise<void> {
    const text = JSON.stringify(value);
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount > MAX_RECORD_BYTES) {
      throw new RecordTooLargeError(
        `"${key}" would be ${byteCount} bytes; the limit is ${MAX_RECORD_BYTES}`,
      );
    }
    if (unreadText !== null) await storage.setItem(`${key}.unread.${Date.now()}`, unreadText);
    await storage.setItem(key, text);
    hasUnreadText = false;
  }

  return {
    read: () =>
      enqueue(async () => {
        const { value, isComplete } = parseText(await storage.getItem(key));
        hasUnreadText = !isComplete;
        return value;
      }),
    write: (value) =>
      enqueue(async () => replaceValue(value, hasUnreadText ? await storage.getItem(key) : null)),
    update: (transform) =>
      enqueue(async () => {
        const text = await storage.getItem(key);
        const stored = parseText(text);
        const value = transform(stored.value);
        await replaceValue(value, stored.isComplete ? null : text);
        return value;
      }),
  };
}
