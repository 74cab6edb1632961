/** Each call is a Jest mock, so a test can make it fail with `mockRejectedValueOnce`. */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async (key) => void entries.delete(key)),
  };
}
