import { summaryTable } from "@/services/climate";
import { forecastTable } from "@/services/forecast";
import type { ForecastDay, IsoDate, Place } from "@/types";
import { TEST_KEYS } from "../../dev/testKeys";
import { buildForecast } from "./buildForecast";
import { addPlace, type TestEnvironment } from "./environment";

interface ClimateOptions {
  normalMeanC: number;
  /** Omitted while the history is incomplete. */
  records?: { highC: number; lowC: number; year: number };
}

/** Adds a city in Spain or France, with its country's key saved and warning notifications on. */
export async function addPlaceWithKey(environment: TestEnvironment, cityName: string): Promise<Place> {
  const place = await addPlace(environment, cityName);
  const provider = place.site.countryCode === "ES" ? "spain" : "france";
  await environment.services.apiKeys.saveKey(provider, TEST_KEYS[provider]);
  await environment.services.settings.updateSettings({ warningAlertsOn: true });
  return place;
}

/** Stores a climate that is the same on every day of the year. */
export function storeClimate(
  { services }: TestEnvironment,
  siteId: string,
  { normalMeanC, records }: ClimateOptions,
): Promise<void> {
  const fillYear = (value: number): number[] => Array(366).fill(value);
  return services.store.write(summaryTable.getRef({ siteId }), {
    normals: { tMax: fillYear(normalMeanC + 3), tMin: fillYear(normalMeanC - 3), precipMm: fillYear(1) },
    modelOffset: { tMax: 0, tMin: 0 },
    records: records
      ? {
          hottest: { values: fillYear(records.highC), years: fillYear(records.year) },
          coldest: { values: fillYear(records.lowC), years: fillYear(records.year) },
          wettest: { values: fillYear(50), years: fillYear(records.year) },
        }
      : null,
  });
}

/** Stores a forecast fetched now. Days that are not in `days` have a high of 18 °C and a low of 12 °C. */
export function storeForecast(
  { services, clock }: TestEnvironment,
  siteId: string,
  days: Record<IsoDate, Partial<ForecastDay>>,
): Promise<void> {
  const forecast = buildForecast({ getDay: (date) => days[date] });
  return services.store.write(forecastTable.getRef({ siteId }), { ...forecast, fetchedAt: clock.now() });
}

export function listNotificationTitles({ adapters }: TestEnvironment): string[] {
  return adapters.pushGateway.scheduledAlerts.map(({ title }) => title);
}
