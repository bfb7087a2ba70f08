interface ResultCache<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

/** Calls `compute` once for each distinct key. */
export function memoize<Key, Result>(
  compute: (key: Key) => Result,
  results: ResultCache<Key, Result> = new Map<Key, Result>(),
): (key: Key) => Result {
  return (key) => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
}
