/** A failure of the device's storage, with a message that can be shown as it is. */
export class StorageError extends Error {
  readonly isFull: boolean;

  constructor(cause: Error & { inner?: Error }) {
    // Dexie wraps the browser's error: a full quota arrives inside an AbortError.
    const name = cause.inner?.name ?? cause.name;
    super(explain(name), { cause });
    this.isFull = name === 'QuotaExceededError';
  }
}

function explain(errorName: string): string {
  if (errorName === 'QuotaExceededError') return "This device's storage is full. Free some space and try again.";
  if (errorName === 'TimeoutError') return "This device's storage is blocked or busy. Try again.";
  return `This device's storage failed (${errorName}). Try again.`;
}
