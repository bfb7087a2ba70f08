/** Wraps `operation` so that calls made while it runs share its result. */
export function shareInFlight<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let inFlight: Promise<Result> | null = null;
  return () => {
    inFlight ??= operation().finally(() => {
      inFlight = null;
    });
    return inFlight;
  };
}
