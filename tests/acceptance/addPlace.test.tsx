import { fireEvent, screen } from "@testing-library/react-native";
import { createTestEnvironment, listRequests, suspendBulkProviders } from "../support/environment";
import { renderApp } from "../support/renderApp";

test("adding Sevilla shows its temperature, high, low and chart after one request, while archive and METAR hang", async () => {
  const environment = createTestEnvironment();
  suspendBulkProviders(environment);
  environment.mockServer.controls.faults.metar = "hang";
  await environment.services.settings.updateSettings({ isOnboardingComplete: true });
  await renderApp(environment, { name: "Today" });

  fireEvent.press(await screen.findByRole("button", { name: "Add a place" }));
  fireEvent.changeText(await screen.findByLabelText("Search any city"), "Sevilla");
  fireEvent.press(await screen.findByRole("button", { name: /^Sevilla.*Spain/ }));

  expect(
    await screen.findByLabelText(
      /^The temperature is \d+ degrees Celsius.*High \d+ degrees Celsius\. Low \d+ degrees? Celsius/,
    ),
  ).toBeVisible();
  expect(await screen.findByRole("adjustable", { name: /^Hourly chart/ })).toBeVisible();
  expect(listRequests(environment, "forecast").filter(({ query }) => query.current)).toHaveLength(1);
});
