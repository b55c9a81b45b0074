import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createEnvironmentAfter } from "../../../tests/support/climateEnvironment";
import { suspendBulkProviders } from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";

async function openScreen(route, taskName = "downloadHistory") {
  const environment = await createEnvironmentAfter(taskName);
  suspendBulkProviders(environment);
  await renderApp(environment, route);
  return environment;
}

async function pressControls(role, ...names) {
  for (const name of names) fireEvent.press(await screen.findByRole(role, { name }));
}

test("the entries preview the stored history", async () => {
  await openScreen({ name: "UsefulThings" });

  const expectedLabels = [
    /^[\d.]+ degrees Celsius warmer since 1940$/,
    /^Records, On this day: \d+ degrees Celsius, \d{4}$/,
    /^Year vs normal, [\d.]+ millimetres (wetter|drier) in 2027$/,
    /^Waves, dry spells, \d+ heat waves in 2026$/,
    /^Trip planner, Usually \d+ degrees Celsius here/,
    /^Any day, A year ago: \d+ degrees Celsius to/,
    /^Share, Last week: \d+ degrees Celsius to/,
  ];
  for (const label of expectedLabels) expect(await screen.findByLabelText(label)).toBeVisible();
});

test("a partial download is never presented as since 1940", async () => {
  await openScreen({ name: "UsefulThings" }, "refreshClimate");
  await screen.findByText(/ since 1991$/);

  await pressControls("button", "Annual reports");

  expect(await screen.findByText("1991 to today is ready. About a minute to go.")).toBeVisible();
  expect(screen.queryByText(/1940/, { includeHiddenElements: true })).toBeNull();
});

test("an annual count prints its threshold", async () => {
  await openScreen({ name: "AnnualReports" });

  await pressControls("radio", "Heat", "Tropical nights");

  expect(screen.getByLabelText("Days that stayed at 20 degrees Celsius or above all night")).toBeVisible();
});

test("29 February is compared across its 22 leap years", async () => {
  await openScreen({ name: "Records" });
  await pressControls("button", "9 January, Choose a day");

  await pressControls("button", "February", "29 February");

  expect(await screen.findByRole("header", { name: /^Rainy in \d+ of 22 years$/ })).toBeVisible();
});

test("any year can be compared with normal", async () => {
  await openScreen({ name: "YearVsNormal" });

  await pressControls("button", "2027 so far, Choose a year", "1953");

  expect(await screen.findByRole("adjustable", { name: /\d{3} millimetres of rain fell/ })).toBeVisible();
});

test("a new year without downloaded days offers the previous year", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  environment.adapters.connectivity.setOnline(false);
  environment.clock.setTime("2028-01-02T12:00:00Z");
  await renderApp(environment, { name: "YearVsNormal" });

  await pressControls("button", "Show 2027");

  expect(await screen.findByRole("adjustable", { name: /millimetres of rain so far/ })).toBeVisible();
});

test("a year of dry spells expands to events that open their first day", async () => {
  await openScreen({ name: "Waves" });
  await pressControls("radio", "Dry spells", "1950s");
  await pressControls("button", /dry spells? in 1953$/);

  fireEvent.press(screen.getAllByRole("button", { name: /^Dry spell\. .+ to .+\. \d+ days\.$/ })[0]);

  expect(await screen.findByRole("button", { name: / 1953, Choose a day$/ })).toBeVisible();
});

test("a day of 1953 is three taps away", async () => {
  await openScreen({ name: "AnyDay" });

  await pressControls("button", "1953", "February 1953", "1 February 1953");

  expect(await screen.findByRole("button", { name: "1 February 1953, Choose a day" })).toBeVisible();
});

test("a trip is planned for a searched place without saving the place", async () => {
  const { services, mockServer } = await openScreen({ name: "TripPlanner" });
  mockServer.controls.faults.archive = undefined;
  await pressControls("button", /Choose a week$/, "Week 6, 8 February to 14 February");

  await pressControls("button", "Sevilla, Choose a destination");
  fireEvent.changeText(screen.getByLabelText("Search any city"), "Tromsø");
  await pressControls("button", /^Tromsø/);

  expect(await screen.findByLabelText(/^Winter coat, Jumper, Scarf, Woolly hat and /)).toBeVisible();
  expect((await services.places.listPlaces()).map(({ name }) => name)).toEqual(["Sevilla"]);
});

test("the month of the route is shared as an image with its data credit", async () => {
  const { adapters } = await openScreen({ name: "ShareSummary", params: { month: "1953-02" } });

  await pressControls("button", "Share this image");

  await waitFor(() => expect(adapters.imageSharing.sharedViews).toHaveLength(1));
  expect(
    screen.getByRole("image", { name: /^Sevilla\. February 1953\. .+ Open-Meteo\.com and Copernicus\.$/ }),
  ).toBeVisible();
});

test("an image that cannot be shared says so", async () => {
  const { adapters } = await openScreen({ name: "ShareSummary" });
  adapters.imageSharing.shareViewAsImage = () => Promise.reject(new Error("Capture failed"));

  await pressControls("button", "Share this image");

  expect(await screen.findByText("The image couldn’t be shared. Try again.")).toBeVisible();
});

test("a shared month whose last days are not downloaded is titled with its dates", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  environment.adapters.connectivity.setOnline(false);
  environment.clock.setTime("2027-02-01T12:00:00Z");

  await renderApp(environment, { name: "ShareSummary", params: { month: "2027-01" } });

  expect(await screen.findByRole("image", { name: /^Sevilla/ })).toHaveAccessibleName(
    /1 January to 8 January 2027/,
  );
});
