import { MAX_FAVOURITE_COUNT } from "@/config";
import type { Localization } from "@/i18n";
import { describeByteCount } from "@/i18n/describeByteCount";
import { describeError } from "../describeError";
import { BackupError } from "./BackupError";
import { MAX_IMPORT_BYTE_COUNT } from "./exportFile";

/** Returns the sentence that tells the user why an export or an import failed. */
export function describeBackupError(error: unknown, localization: Localization): string {
  if (!(error instanceof BackupError)) return describeError(error, localization.t);
  return localization.t(`settings.backup.errors.${error.kind}`, {
    favouriteCount: MAX_FAVOURITE_COUNT,
    size: describeByteCount(MAX_IMPORT_BYTE_COUNT, localization).spoken,
  });
}
