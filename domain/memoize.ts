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

/** Like `memoize`, but keeps a result only while its key object is alive. */
export function memoizeByReference<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return memoize(compute, new WeakMap<Key, Result>());
}

/** Returns a function that calls `compute` only when an argument differs from the previous call. */
export function memoizeLatest<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let latest: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!latest?.args.every((argument, index) => argument === args[index])) {
      latest = { args, result: compute(...args) };
    }
    return latest.result;
  };
}
