import { createMemoryStorage } from '@test/memoryStorage';
import { createTestServices } from '@test/testServices';
import { createCalculatedTrip } from '@test/trips';

import { selectSettings, settingsChanged } from './defaultsSlice';
import { loadStore } from './loadStore';
import { selectToastMessage } from './toastSlice';
import { chartIncrementTyped, selectDraft } from './tripSlice';

const STORAGE_ERROR = new Error('disk I/O error');
const FIRST_RUN_INCREMENT = 5;

const RECORDS = [
  {
    key: 'lastTripInput',
    storedText: JSON.stringify(createCalculatedTrip({ chartIncrement: '7' }).input),
    createAction: (increment) => chartIncrementTyped(String(increment)),
    selectIncrement: (state) => Number(selectDraft(state).chartIncrement),
    failureMessage: /^Couldn’t save this trip/,
  },
  {
    key: 'settings',
    storedText: JSON.stringify({ defaultUnit: 'km', defaultIncrement: 7 }),
    createAction: (defaultIncrement) => settingsChanged({ defaultIncrement }),
    selectIncrement: (state) => selectSettings(state).defaultIncrement,
    failureMessage: /^Couldn’t save your settings/,
  },
];

const startStore = (storage) => loadStore(createTestServices({ storage }));
const flushWrites = () => new Promise((resolve) => setTimeout(resolve));

describe.each(RECORDS)(
  '$key',
  ({ key, storedText, createAction, selectIncrement, failureMessage }) => {
    /** Makes `method` fail for this key, and returns a function that restores it. */
    function failCalls(storage, method) {
      const original = storage[method];
      storage[method] = (calledKey, text) =>
        calledKey === key ? Promise.reject(STORAGE_ERROR) : original(calledKey, text);
      return () => (storage[method] = original);
    }

    async function changeIncrement(store, increment) {
      store.dispatch(createAction(increment));
      await flushWrites();
    }

    function getBackups(storage) {
      return [...storage.entries]
        .filter(([storedKey]) => storedKey.startsWith(`${key}.unread.`))
        .map(([, text]) => text);
    }

    test('a failed read starts empty', async () => {
      const storage = createMemoryStorage({ [key]: storedText });
      failCalls(storage, 'getItem');

      const store = await startStore(storage);

      expect(selectIncrement(store.getState())).toBe(FIRST_RUN_INCREMENT);
    });

    test('a record that failed to read is back at the next start', async () => {
      const storage = createMemoryStorage({ [key]: storedText });
      const restoreReads = failCalls(storage, 'getItem');
      await startStore(storage);
      restoreReads();
      await flushWrites();

      expect(selectIncrement((await startStore(storage)).getState())).toBe(7);
    });

    test('a change after a failed read backs up the unread text', async () => {
      const storage = createMemoryStorage({ [key]: storedText });
      const restoreReads = failCalls(storage, 'getItem');
      const store = await startStore(storage);
      restoreReads();

      await changeIncrement(store, 9);

      expect(getBackups(storage)).toEqual([storedText]);
    });

    test('nothing is overwritten for as long as reads fail', async () => {
      const storage = createMemoryStorage({ [key]: storedText });
      failCalls(storage, 'getItem');

      await changeIncrement(await startStore(storage), 9);

      expect(storage.entries.get(key)).toBe(storedText);
    });

    test('unparsable text is backed up before a change replaces it', async () => {
      const storage = createMemoryStorage({ [key]: '{"cut off' });

      await changeIncrement(await startStore(storage), 9);

      expect(getBackups(storage)).toEqual(['{"cut off']);
      expect(selectIncrement((await startStore(storage)).getState())).toBe(9);
    });

    test('a failed save says so and keeps the change on screen', async () => {
      const storage = createMemoryStorage();
      failCalls(storage, 'setItem');
      const store = await startStore(storage);

      await changeIncrement(store, 9);

      expect(selectToastMessage(store.getState())).toMatch(failureMessage);
      expect(selectIncrement(store.getState())).toBe(9);
    });

    test('a slow write does not replace a later one', async () => {
      const storage = createMemoryStorage();
      const store = await startStore(storage);
      const { setItem } = storage;
      let releaseWrites;
      const released = new Promise((resolve) => (releaseWrites = resolve));
      storage.setItem = (...args) => released.then(() => setItem(...args));
      await changeIncrement(store, 8);
      storage.setItem = setItem;

      await changeIncrement(store, 9);
      releaseWrites();
      await flushWrites();

      expect(selectIncrement((await startStore(storage)).getState())).toBe(9);
    });
  },
);
