import { forecastTable } from "@/services/forecast";
import type { Forecast } from "@/types";
import { addPlace, type TestEnvironment } from "./environment";

/** Adds a city with `forecast` in storage, and makes every provider hang so that nothing replaces it. */
export async function addPlaceWithForecast(
  environment: TestEnvironment,
  forecast: Forecast,
  cityName?: string,
): Promise<void> {
  const { siteId } = await addPlace(environment, cityName);
  await environment.services.store.write(forecastTable.getRef({ siteId }), forecast);
  environment.mockServer.controls.faults = { all: "hang" };
}
