import { searchPlaces } from "@/services/places";
import type { Place } from "@/types";
import { HOUR_MS } from "@/utils";
import { addPlace, suspendBulkProviders, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

async function arrangeFavourites(environment: TestEnvironment): Promise<Place> {
  const { places, refresh } = environment.services;
  suspendBulkProviders(environment);
  await addPlace(environment, "Paris");
  const place = await addPlace(environment, "Sevilla");
  await places.selectPlace(place.id);
  await refresh.refreshSiteForecast(place.site);
  return place;
}

function arrangeChoice(cityName: string, { isDownloaded = false } = {}): Scenario["arrangeData"] {
  return async (environment) => {
    const { compare, http } = environment.services;
    const { site } = await arrangeFavourites(environment);
    const [location] = await searchPlaces(http, cityName, "en");
    await compare.chooseLocation(location);
    if (!isDownloaded) return;
    await compare.refreshForecasts(site, location);
    environment.clock.advanceTime(3 * HOUR_MS);
  };
}

const base: Omit<Scenario, "name"> = { route: { name: "Compare" }, arrangeData: arrangeChoice("Paris") };

export const scenarios: Scenario[] = [
  { ...base, name: "compare" },
  {
    ...base,
    name: "compare-time-zones",
    arrangeData: arrangeChoice("Sydney"),
    performSteps: (page, t) => page.getByRole("button", { name: t("compare.swap") }).click(),
  },
  { ...base, name: "compare-empty", arrangeData: arrangeFavourites },
  {
    ...base,
    name: "compare-picker",
    arrangeData: arrangeFavourites,
    performSteps: (page, t) => page.getByRole("button", { name: t("compare.choose") }).click(),
  },
  {
    ...base,
    name: "compare-help",
    performSteps: (page, t) =>
      page
        .getByRole("button", { name: t("common.help") })
        .last()
        .click(),
  },
  { ...base, name: "compare-loading", devState: { faults: { all: "hang" } }, isLoadingState: true },
  { ...base, name: "compare-failed", devState: { faults: { all: "500" } } },
  {
    ...base,
    name: "compare-offline",
    arrangeData: arrangeChoice("Tromsø", { isDownloaded: true }),
    devState: { isOffline: true },
  },
];
