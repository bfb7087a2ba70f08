/** An in-memory `KeyValueStorage`. Pass the same one to a second runtime to simulate a restart. */
export function createFakeStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
  };
}
