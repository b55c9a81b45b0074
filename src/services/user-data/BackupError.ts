type BackupErrorKind =
  | "shareFailed"
  | "unreadable"
  | "tooLarge"
  | "notAnExport"
  | "truncated"
  | "invalidRecord"
  | "newerVersion"
  | "tooManyFavourites";

/** A failed export, or an import that was refused before it changed anything. */
export class BackupError extends Error {
  override readonly name = "BackupError";

  constructor(
    readonly kind: BackupErrorKind,
    options?: ErrorOptions,
  ) {
    super(`Export or import failed with kind "${kind}"`, options);
  }
}
