/** Records a failure that the app recovers from, or that the driver is told about elsewhere. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
