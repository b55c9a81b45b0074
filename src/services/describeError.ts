import { MAX_FAVOURITE_COUNT, MAX_PLACE_NAME_LENGTH, MAX_SEARCH_LENGTH } from "@/config";
import type { Translate } from "@/i18n";
import { isProviderError } from "./http";
import { PlaceError } from "./places";
import { StorageError } from "./storage";

const PLACE_LIMITS = {
  nameLength: MAX_PLACE_NAME_LENGTH,
  searchLength: MAX_SEARCH_LENGTH,
  favouriteCount: MAX_FAVOURITE_COUNT,
};

/** Returns the sentence that tells the user the cause of `error`. */
export function describeError(error: unknown, t: Translate): string {
  if (error instanceof StorageError) return t(`common.errors.storage.${error.kind}`);
  if (error instanceof PlaceError) return t(`common.errors.place.${error.kind}`, PLACE_LIMITS);
  if (isProviderError(error, "offline")) return t("common.errors.offline");
  if (isProviderError(error, "rateLimited")) return t("common.errors.rateLimited");
  if (isProviderError(error, "invalidResponse", "tooLarge", "blockedOrigin"))
    return t("common.errors.invalidResponse");
  return t(isProviderError(error) ? "common.errors.unreachable" : "common.errors.unknown");
}
