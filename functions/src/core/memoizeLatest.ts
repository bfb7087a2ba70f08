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
