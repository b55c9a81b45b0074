import { buildWidgetData } from "../../../tests/support/buildWidgetData";
import { createTestEnvironment } from "../../../tests/support/environment";
import { summaryTable } from "../climate";
import { forecastTable } from "../forecast";
import { placeTable } from "../places";
import { startWidgetUpdates } from "./startWidgetUpdates";

const { place, forecast, summary } = buildWidgetData();
const { siteId } = place;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startUpdates() {
  const { services } = createTestEnvironment();
  const updateWidgets = jest.spyOn(services.widgets, "updateWidgets");
  return { services, updateWidgets, ...startWidgetUpdates(services.store, services.widgets) };
}

test.each([
  ["a forecast", ({ store }) => store.write(forecastTable.getRef({ siteId }), forecast)],
  ["a climate summary", ({ store }) => store.write(summaryTable.getRef({ siteId }), summary)],
  ["a place", ({ store }) => store.write(placeTable.getRef({ id: place.id }), place)],
  ["the settings", ({ settings }) => settings.updateSettings({ tempUnit: "F" })],
])("a change of %s updates the widgets", async (_name, writeChange) => {
  const { services, updateWidgets } = startUpdates();

  await writeChange(services);
  jest.runAllTimers();

  expect(updateWidgets).toHaveBeenCalledTimes(1);
});

test("a burst of changes causes one update", async () => {
  const { services, updateWidgets } = startUpdates();

  await services.settings.updateSettings({ tempUnit: "F" });
  await services.settings.updateSettings({ language: "de" });
  jest.runAllTimers();

  expect(updateWidgets).toHaveBeenCalledTimes(1);
});

test("a change that no widget shows schedules no update", async () => {
  const { services } = startUpdates();

  await services.places.selectPlace(place.id);

  expect(jest.getTimerCount()).toBe(0);
});

test("flushing runs the pending update without its timer", async () => {
  const { services, updateWidgets, flushPendingUpdate } = startUpdates();
  await services.settings.updateSettings({ tempUnit: "F" });

  flushPendingUpdate();

  expect(updateWidgets).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
