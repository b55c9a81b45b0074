import type { TemperatureVariable } from "@/types/reliability";

export const TEMPERATURE_VARIABLES: TemperatureVariable[] = ["tMax", "tMin"];

export const MAX_LEAD_DAYS = 7;
export const SCORED_LEADS = [1, 2, 3, 4, 5, 6, 7];

/** A lead has no score below this many samples. */
export const MIN_SAMPLE_COUNT = 7;

/** A score is marked as early below this many samples. */
export const SETTLED_SAMPLE_COUNT = 20;

/** A forecast within this difference of the observation counts as right. */
export const TOLERANCE_C = 2;

/** The period of the backfill and of the stored summary. */
export const RECENT_DAY_COUNT = 30;

export const RAIN_DAY_MM = 1;
export const RAIN_FORECAST_PERCENT = 50;

export const MAX_STATION_DISTANCE_KM = 25;
export const MAX_STATION_ELEVATION_DIFFERENCE_M = 150;
