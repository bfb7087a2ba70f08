import { memoize } from './memoize';

/** Like `memoize`, but keeps a result only while its key object is alive. */
export function memoizeByReference<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  return memoize(compute, new WeakMap<Key, Result>());
}
