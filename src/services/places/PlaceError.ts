import type { PlaceNameError } from "@/domain/places";

type PlaceErrorKind =
  PlaceNameError | "tooManyFavourites" | "queryTooLong" | "locationDenied" | "locationUnavailable";

export class PlaceError extends Error {
  override readonly name = "PlaceError";

  constructor(
    readonly kind: PlaceErrorKind,
    options?: ErrorOptions,
  ) {
    super(`Place operation failed with kind "${kind}"`, options);
  }
}
