import { fireEvent, screen } from "@testing-library/react-native";
import { addPlaceWithForecast } from "../../../tests/support/addPlaceWithForecast";
import { buildForecast } from "../../../tests/support/buildForecast";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
  suspendBulkProviders,
} from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";

/** Starts the app at 14:20 on 9 January with only stored data, while every provider hangs. */
async function renderFromStorage(forecastOptions, { cityName, route } = {}) {
  const environment = createTestEnvironment();
  await addPlaceWithForecast(environment, buildForecast(forecastOptions), cityName);
  restartServices(environment);
  await renderApp(environment, route);
}

describe("Today", () => {
  test("a restart shows the stored forecast in its first frame", async () => {
    await renderFromStorage({ getHour: () => ({ tempC: -0.4 }) });

    expect(screen.getByLabelText(/^The temperature is 0 degrees Celsius\. Sunny/)).toBeVisible();
  });

  test("differences are those of the rounded highs", async () => {
    const highsC = { "2027-01-08": 19.6, "2027-01-09": 18.4, "2027-01-10": 15.6 };
    await renderFromStorage({ dayCount: 3, getDay: (date) => ({ tMax: highsC[date] }) });

    expect(await screen.findByText("2° cooler than yesterday")).toBeVisible();
    expect(await screen.findByText("Sunny tomorrow, and 2° cooler than today.")).toBeVisible();
  });

  test("the retry button sends one request and shows the forecast", async () => {
    const environment = createTestEnvironment();
    const countRequests = () =>
      listRequests(environment, "forecast").filter(({ query }) => query.current).length;
    await addPlace(environment);
    suspendBulkProviders(environment);
    environment.mockServer.controls.faults.forecast = "500";
    await renderApp(environment);
    await screen.findByText("The forecast didn’t load");
    const failedRequestCount = countRequests();

    delete environment.mockServer.controls.faults.forecast;
    fireEvent.press(screen.getAllByRole("button", { name: "Try again" })[0]);

    expect(await screen.findByLabelText(/^The temperature is/)).toBeVisible();
    expect(countRequests()).toBe(failedRequestCount + 1);
  });

  test("the chart says “No data yet” without temperatures", async () => {
    await renderFromStorage({ getHour: () => ({ tempC: null }) });

    expect(await screen.findByText("No data yet")).toBeVisible();
    expect(screen.queryByRole("adjustable")).toBeNull();
  });

  test("a forecast without any values says so", async () => {
    await renderFromStorage({
      getDay: () => ({ tMax: null, tMin: null, precipMm: null, weatherCode: null }),
    });

    expect(screen.getByText("No forecast right now")).toBeVisible();
  });

  test("“Next hours” reads now and the next twelve whole hours", async () => {
    await renderFromStorage({ getHour: (hour) => ({ tempC: hour }) });

    const cells = await screen.findAllByLabelText(/^(Now|\d\d:00)\. .*Wind/);

    expect(cells).toHaveLength(13);
    expect(cells[0]).toHaveAccessibleName(/^Now\. 14 degrees Celsius/);
    expect(cells[12]).toHaveAccessibleName(/^02:00\. 2 degrees Celsius/);
  });

  test("polar night in Tromsø gives the date of the next sunrise", async () => {
    const getDay = (date) => {
      const midnight = Date.parse(`${date}T00:00+01:00`);
      return { sunrise: midnight, sunset: midnight, daylightSeconds: 0 };
    };
    await renderFromStorage({ timezone: "Europe/Oslo", getDay }, { cityName: "Tromsø" });

    expect(
      await screen.findByLabelText("Polar night: 0 hours of daylight. Next sunrise 15 January."),
    ).toBeVisible();
  });
});

describe("Forecast", () => {
  test("Hourly opens at now, with yesterday one press away", async () => {
    await renderFromStorage({}, { route: { name: "Forecast" } });
    const hourLabel = /\d\d:00\. .*Wind/;
    expect((await screen.findAllByLabelText(hourLabel))[0]).toHaveAccessibleName(/^Now\. 14:00/);

    fireEvent.press(screen.getByText("Show earlier hours"));

    expect(screen.getAllByLabelText(hourLabel)[0]).toHaveAccessibleName(/^yesterday 00:00/);
  });

  test("“Next days” opens the Days segment, whose sixteenth row expands to its details", async () => {
    await renderFromStorage({
      startDate: "2027-01-09",
      dayCount: 16,
      getDay: (date) => (date === "2027-01-24" ? { gustMaxKmh: 64 } : {}),
    });

    fireEvent.press(await screen.findByLabelText("Next days"));
    fireEvent.press(await screen.findByLabelText(/^Sunday 24 January/));

    expect(screen.getByLabelText("Gusts: 64 kilometres per hour")).toBeVisible();
  });

  test("What to wear advises for each part of tomorrow and the day after", async () => {
    const feelsLikeByQuarterC = { "2027-01-10": [0, 2, 14, 8], "2027-01-11": [0, 14, 26, 20] };
    await renderFromStorage(
      {
        getHour: (hour, date) => ({ feelsLikeC: feelsLikeByQuarterC[date]?.[Math.floor(hour / 6)] ?? null }),
      },
      { route: { name: "Forecast", params: { segment: "clothing" } } },
    );

    const headlines = await screen.findAllByText(/^(A (winter|warm|light|T-shirt) |T-shirt and)/);
    expect(headlines.map(({ children }) => children[0])).toEqual([
      "A winter coat",
      "A light jacket",
      "A warm jacket",
      "A light jacket",
      "T-shirt and shorts",
      "A T-shirt is enough",
    ]);
  });
});
