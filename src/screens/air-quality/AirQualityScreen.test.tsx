import { fireEvent, screen } from "@testing-library/react-native";
import { airQualityTable } from "@/services/air-quality";
import type { AirQualityHour } from "@/types/airQuality";
import { buildAirHours } from "../../../tests/support/buildAirQuality";
import { addPlace, createTestEnvironment, suspendBulkProviders } from "../../../tests/support/environment";
import { renderApp } from "../../../tests/support/renderApp";

async function arrangeCity(cityName: string, currentHour?: Partial<AirQualityHour>) {
  const environment = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });
  suspendBulkProviders(environment);
  const { siteId } = await addPlace(environment, cityName);
  if (currentHour) {
    await environment.services.store.write(airQualityTable.getRef({ siteId }), {
      fetchedAt: environment.clock.now(),
      hours: buildAirHours("2027-01-09T13:00Z", [currentHour]),
    });
  }
  return environment;
}

test("the card on Today gives the advice and opens the pollutants", async () => {
  await renderApp(await arrangeCity("Sevilla", { europeanIndex: 49, pm25: 30, o3: 50, grass: 60 }));
  await screen.findByLabelText(/^Air quality is moderate\. Fine for most people\. Pollen is high\./);

  fireEvent.press(screen.getByRole("button", { name: "Air quality" }));

  expect(await screen.findByLabelText("Main pollutant: Fine particles (PM2.5)")).toBeVisible();
  expect(screen.getByLabelText("Ozone: 50 micrograms per cubic metre. Good.")).toBeVisible();
});

test("outside the European model the US index decides and pollen is not available", async () => {
  await renderApp(await arrangeCity("Las Palmas", { europeanIndex: 65, usIndex: 120 }), {
    name: "AirQuality",
  });

  expect(await screen.findByLabelText("Air quality is unhealthy for sensitive groups.")).toBeVisible();
  expect(screen.getByText(/^Not available here/)).toBeVisible();
});

test("the retry button loads the screen after a provider error", async () => {
  const environment = await arrangeCity("Sevilla");
  environment.mockServer.controls.faults.airQuality = "500";
  await renderApp(environment, { name: "AirQuality" });
  await screen.findByRole("header", { name: "Air quality didn’t load" });

  delete environment.mockServer.controls.faults.airQuality;
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("header", { name: /^Last 30 days: mostly/ })).toBeVisible();
});
