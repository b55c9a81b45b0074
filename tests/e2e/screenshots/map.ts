import type { MapLayer } from "@/domain/map";
import { addPlace, suspendBulkProviders, type TestEnvironment } from "../../support/environment";
import type { Scenario } from "../scenario";

const TILE_LOAD_MS = 2_500;
const RAINY_TIME = "2027-01-12T13:20:00Z";

async function arrangePlaces(environment: TestEnvironment, cityNames: string[]): Promise<void> {
  suspendBulkProviders(environment);
  for (const cityName of cityNames) {
    const place = await addPlace(environment, cityName);
    await environment.services.places.selectPlace(place.id);
    await environment.services.refresh.refreshSiteForecast(place.site);
  }
}

function selectLayer(layer: MapLayer): Scenario["performSteps"] {
  return async (page, t) => {
    await page.getByRole("radio", { name: t(`map.layers.${layer}`) }).click();
    if (layer === "radar" || layer === "satellite") await page.waitForTimeout(TILE_LOAD_MS);
  };
}

const base: Omit<Scenario, "name"> = {
  route: { name: "Map" },
  arrangeData: (environment) => arrangePlaces(environment, ["Lisboa", "Madrid", "Sevilla"]),
};
const withoutTiles = { ...base, devState: { hasTileSources: false } };

export const scenarios: Scenario[] = [
  { ...base, name: "map-temperature" },
  { ...base, name: "map-radar", time: RAINY_TIME, performSteps: selectLayer("radar") },
  { ...base, name: "map-satellite", performSteps: selectLayer("satellite") },
  { ...base, name: "map-wind", performSteps: selectLayer("wind") },
  { ...base, name: "map-isobars", performSteps: selectLayer("isobars") },
  { ...withoutTiles, name: "map-modelled-rain", time: RAINY_TIME, performSteps: selectLayer("rain") },
  { ...withoutTiles, name: "map-modelled-clouds", performSteps: selectLayer("clouds") },
  {
    ...base,
    name: "map-antimeridian",
    arrangeData: (environment) => arrangePlaces(environment, ["Auckland"]),
    async performSteps(page) {
      await page.getByTestId("map").hover();
      await page.mouse.wheel(0, 750);
      await page.waitForTimeout(TILE_LOAD_MS);
    },
  },
  {
    ...base,
    name: "map-loading",
    devState: { faults: { all: "hang" } },
    isLoadingState: true,
    performSteps: (page) => page.getByTestId("map").locator("svg").first().waitFor(),
  },
  { ...base, name: "map-layer-failed", devState: { faults: { all: "500" } } },
  { ...base, name: "map-offline", devState: { isOffline: true } },
  { ...base, name: "map-missing-key", devState: { hasMapKey: false } },
  {
    ...base,
    name: "map-help",
    performSteps: (page, t) => page.getByRole("button", { name: t("common.help") }).click(),
  },
];
