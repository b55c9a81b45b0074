import type { KeyTextError } from "@/domain/api-keys";

type ApiKeyErrorKind = KeyTextError | "replacementRejected" | "read" | "write";

/** It holds no key and no cause, because the message of a native error can quote the stored value. */
export class ApiKeyError extends Error {
  override readonly name = "ApiKeyError";

  constructor(readonly kind: ApiKeyErrorKind) {
    super(`API key operation failed with kind "${kind}"`);
  }
}
