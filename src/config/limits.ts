export const MAX_FAVOURITE_COUNT = 30;
export const MAX_PLACE_NAME_LENGTH = 60;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

/** The current location reuses a site within this distance. */
export const SITE_REUSE_RADIUS_KM = 5;

/** An unreferenced site with fewer visit days than this expires after `BRIEF_VISIT_RETENTION_DAYS`. */
export const REGULAR_VISIT_DAY_COUNT = 3;
export const BRIEF_VISIT_RETENTION_DAYS = 30;

export const RETRY_DELAY_MS = 3_000;
export const LOCATION_TIMEOUT_MS = 15_000;
export const FORECAST_MAX_AGE_MS = 20 * 60_000;

/** A failed refresh task runs again after this delay, unless the user asks sooner. */
export const FAILURE_BACKOFF_MS = 5 * 60_000;
