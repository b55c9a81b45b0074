export type StorageErrorKind = "read" | "write" | "corrupt" | "newerVersion";

export class StorageError extends Error {
  override readonly name = "StorageError";

  constructor(
    readonly kind: StorageErrorKind,
    readonly key: string,
    options?: ErrorOptions,
  ) {
    super(`Storage failure of kind "${kind}" at key "${key}"`, options);
  }
}

/** A rejection handler for bookkeeping that must not fail its operation. The store has reported the error. */
export function ignoreStorageError(error: unknown): undefined {
  if (!(error instanceof StorageError)) throw error;
}
