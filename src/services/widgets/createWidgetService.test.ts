import { sum } from "d3-array";
import { WIDGET_KINDS } from "@/types/widgets";
import { yieldToEventLoop } from "@/utils";
import { createEnvironmentAfter } from "../../../tests/support/climateEnvironment";
import {
  addPlace,
  createTestEnvironment,
  restartServices,
  suspendBulkProviders,
  type TestEnvironment,
} from "../../../tests/support/environment";
import { widgetConfigTable } from "./tables";

function getViewModel({ adapters }: TestEnvironment, { widgetId }) {
  return adapters.widgets.timelines.get(widgetId)[0].viewModel;
}

/** Adds Paris, then Sevilla with its forecast, and a widget, which starts with Sevilla. */
async function arrangeWidget() {
  const environment = createTestEnvironment();
  const paris = await addPlace(environment, "Paris");
  const sevilla = await addPlace(environment, "Sevilla");
  await environment.services.refresh.refreshSiteForecast(sevilla.site);
  environment.adapters.connectivity.setOnline(false);
  const widget = environment.adapters.widgets.addWidget("nextDays");
  await environment.services.widgets.updateWidgets();
  return { environment, services: environment.services, widget, paris, sevilla };
}

describe("links", () => {
  test("a new widget starts with the selected place", async () => {
    const { environment, widget } = await arrangeWidget();

    expect(getViewModel(environment, widget).headers.small.title).toBe("Sevilla");
  });

  test("a widget that is added without any place announces a change", async () => {
    const { services, adapters } = createTestEnvironment();
    const listener = jest.fn();
    services.store.subscribeToChanges(listener);

    adapters.widgets.addWidget("nextDays");
    await services.widgets.updateWidgets();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ tableName: "initializedWidget" }));
  });

  test("a widget keeps its place when another is selected", async () => {
    const { environment, services, widget, paris } = await arrangeWidget();

    await services.places.selectPlace(paris.id);
    await services.widgets.updateWidgets();

    expect(getViewModel(environment, widget).headers.small.title).toBe("Sevilla");
  });

  test("two widgets of one kind have their own places", async () => {
    const { environment, services, paris } = await arrangeWidget();

    await services.widgets.linkWidget(environment.adapters.widgets.addWidget("nextDays"), paris);

    expect((await services.widgets.listWidgets()).map(({ place }) => place.name)).toEqual([
      "Sevilla",
      "Paris",
    ]);
  });

  test("a widget is drawn again once the forecast of its new place is downloaded", async () => {
    const { environment, services, widget, paris } = await arrangeWidget();
    environment.adapters.connectivity.setOnline(true);
    suspendBulkProviders(environment);

    await services.widgets.linkWidget(widget, paris);
    await services.refresh.refreshSiteForecast(paris.site);
    await yieldToEventLoop();

    expect(getViewModel(environment, widget).content.type).toBe("nextDays");
  });

  test("deleting a place removes its links and no others", async () => {
    const { environment, services, paris, sevilla } = await arrangeWidget();
    await services.widgets.linkWidget(environment.adapters.widgets.addWidget("todayCurve"), paris);

    await services.places.deletePlace(sevilla.id);
    await yieldToEventLoop();

    expect(await services.store.readAll(widgetConfigTable)).toEqual([
      { widgetId: "2", kind: "todayCurve", placeId: paris.id },
    ]);
  });

  test("a widget that was added before any place starts with the first place", async () => {
    const environment = createTestEnvironment();
    const widget = environment.adapters.widgets.addWidget("nextDays");
    await environment.services.widgets.updateWidgets();

    await addPlace(environment, "Paris");
    await environment.services.widgets.updateWidgets();

    expect(getViewModel(environment, widget).headers.small.title).toBe("Paris");
  });

  test("erasing everything leaves no place on a widget", async () => {
    const { environment, services, widget } = await arrangeWidget();

    await services.userData.eraseEverything();

    expect(getViewModel(environment, widget).content.state).toBe("choosePlace");
  });
});

describe("an update", () => {
  test("draws the other kinds when one fails", async () => {
    const { environment, services } = await arrangeWidget();
    environment.adapters.widgets.addWidget("onThisDay");
    const drawWidgets = jest.spyOn(environment.adapters.widgets, "drawWidgets");
    drawWidgets.mockRejectedValueOnce(new Error("Drawing failed"));

    await expect(services.widgets.updateWidgets()).rejects.toThrow("Drawing failed");

    expect(drawWidgets.mock.calls.map(([kind]) => kind)).toEqual(["nextDays", "onThisDay"]);
  });

  test("gives iOS a timeline that advances at midnight", async () => {
    const { environment, services, widget } = await arrangeWidget();
    environment.adapters.widgets.platform = "ios";

    await services.widgets.updateWidgets();

    const entries = environment.adapters.widgets.timelines.get(widget.widgetId);
    const midnightEntry = entries.find(({ time }) => time === Date.parse("2027-01-10T00:00+01:00"));
    expect([entries[0], midnightEntry].map(({ viewModel }) => viewModel.content.days[1].name)).toEqual([
      "Sun",
      "Mon",
    ]);
  });

  test("ends the timeline of iOS without data, because its last entry stays on screen", async () => {
    const { environment, services, widget } = await arrangeWidget();
    environment.adapters.widgets.platform = "ios";

    await services.widgets.updateWidgets();

    expect(environment.adapters.widgets.timelines.get(widget.widgetId).at(-1).viewModel.content.state).toBe(
      "noData",
    );
  });
});

describe("an update of all five kinds with the whole history stored", () => {
  let environment;

  beforeAll(async () => {
    environment = await createEnvironmentAfter("downloadHistory");
    await environment.services.refresh.refreshSiteForecast(environment.site);
    WIDGET_KINDS.forEach(environment.adapters.widgets.addWidget);
    environment.adapters.keyValueStore.reads.length = 0;
    await restartServices(environment).widgets.updateWidgets();
  });

  test("draws the content of each", () => {
    const timelines = [...environment.adapters.widgets.timelines.values()];

    expect(timelines.map(([entry]) => entry.viewModel.content.type)).toEqual(WIDGET_KINDS);
  });

  test("loads no archive", () => {
    expect(environment.adapters.keyValueStore.reads.filter(({ key }) => key.includes("/archive/"))).toEqual(
      [],
    );
  });

  test("reads less than 100 KB", () => {
    expect(sum(environment.adapters.keyValueStore.reads, (read) => read.byteCount)).toBeLessThan(100_000);
  });
});
