import { createMemoryStorage } from '@test/memoryStorage';
import fc from 'fast-check';
import * as v from 'valibot';

import {
  createSchemaParser,
  createStoredRecord,
  MAX_RECORD_BYTES,
  RecordTooLargeError,
} from './storedRecord';

const STORAGE_ERROR = new Error('disk I/O error');
const JSON_OVERHEAD_BYTES = '[""]'.length;

function createRecord(storedText) {
  const storage = createMemoryStorage(storedText === undefined ? {} : { words: storedText });
  const record = createStoredRecord(storage, 'words', createSchemaParser(v.array(v.string())));
  return { storage, record };
}

function getBackups(storage) {
  return storage.setItem.mock.calls
    .filter(([key]) => /^words\.unread\.\d+$/.test(key))
    .map(([, text]) => text);
}

test('a missing key reads as null', async () => {
  expect(await createRecord().record.read()).toBeNull();
});

test('a value that was read is replaced without a backup', async () => {
  const { storage, record } = createRecord('["old"]');
  await record.read();

  await record.write(['new']);

  expect(Object.fromEntries(storage.entries)).toEqual({ words: '["new"]' });
});

describe.each(['["cut off', '{"wrong":"shape"}', 'null', ''])('the unparsable text %j', (text) => {
  test('reads as null', async () => {
    expect(await createRecord(text).record.read()).toBeNull();
  });

  test('is backed up before a write', async () => {
    const { storage, record } = createRecord(text);
    await record.read();

    await record.write(['new']);

    expect(getBackups(storage)).toEqual([text]);
  });

  test('is backed up before an update', async () => {
    const { storage, record } = createRecord(text);

    await record.update(() => ['new']);

    expect(getBackups(storage)).toEqual([text]);
  });
});

test('unread text stays in place when its backup fails', async () => {
  const { storage, record } = createRecord('["cut off');
  storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

  await expect(record.write(['new'])).rejects.toBe(STORAGE_ERROR);

  expect(storage.entries.get('words')).toBe('["cut off');
});

test('unread text is backed up once when the write after the backup fails', async () => {
  const { storage, record } = createRecord('["cut off');
  storage.setItem.mockResolvedValueOnce().mockRejectedValueOnce(STORAGE_ERROR);
  await expect(record.write(['first'])).rejects.toBe(STORAGE_ERROR);

  await record.write(['second']);

  expect(getBackups(storage)).toHaveLength(1);
});

test('an update writes nothing when its read fails', async () => {
  const { storage, record } = createRecord('["old"]');
  storage.getItem.mockRejectedValueOnce(STORAGE_ERROR);

  await expect(record.update(() => ['new'])).rejects.toBe(STORAGE_ERROR);

  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a failed write does not block the next one', async () => {
  const { storage, record } = createRecord();
  storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

  await Promise.allSettled([record.write(['first']), record.write(['second'])]);

  expect(await record.read()).toEqual(['second']);
});

test('updates apply in call order, in whatever order the storage answers', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.string(), { minLength: 1 }),
      async (scheduler, words) => {
        const { storage, record } = createRecord();
        storage.getItem = scheduler.scheduleFunction(storage.getItem);
        storage.setItem = scheduler.scheduleFunction(storage.setItem);

        await scheduler.waitFor(
          Promise.all(words.map((word) => record.update((stored) => [...(stored ?? []), word]))),
        );

        expect(storage.entries.get('words')).toBe(JSON.stringify(words));
      },
    ),
  ));

test('a value of exactly the size limit is stored', async () => {
  const { storage, record } = createRecord();

  await record.write(['a'.repeat(MAX_RECORD_BYTES - JSON_OVERHEAD_BYTES)]);

  expect(storage.entries.get('words')).toHaveLength(MAX_RECORD_BYTES);
});

test('the size limit counts UTF-8 bytes rather than characters', async () => {
  const { storage, record } = createRecord('["old"]');

  await expect(record.update(() => ['道'.repeat(MAX_RECORD_BYTES / 3)])).rejects.toThrow(
    RecordTooLargeError,
  );

  expect(storage.entries.get('words')).toBe('["old"]');
});

test('a record over the size limit can shrink while it stays over the limit', async () => {
  const { record } = createRecord(JSON.stringify(['short', 'a'.repeat(MAX_RECORD_BYTES)]));

  await record.update((words) => words.slice(1));

  expect(await record.read()).toHaveLength(1);
});
