import { fireEvent, screen } from "@testing-library/react-native";
import { addPlaceWithForecast } from "../support/addPlaceWithForecast";
import { buildForecast } from "../support/buildForecast";
import { createTestEnvironment } from "../support/environment";
import { renderApp } from "../support/renderApp";

async function renderToday(feelsLikeC) {
  const environment = createTestEnvironment();
  await addPlaceWithForecast(environment, buildForecast({ getHour: () => ({ feelsLikeC }) }));
  await renderApp(environment);
  return environment.services;
}

test("“Too cold” raises the comfort offset by 0.5 and the advice gets warmer", async () => {
  const { settings } = await renderToday(18.2);
  expect(screen.getByText("A T-shirt is enough")).toBeVisible();

  fireEvent.press(screen.getByRole("radio", { name: "Too cold" }));

  expect(await screen.findByText("A light jacket")).toBeVisible();
  expect(screen.getByText("You feel the cold, so we dress you as if it were 0.5° colder.")).toBeVisible();
  expect((await settings.getSettings()).comfortOffsetC).toBe(0.5);
});

test("“Undo” restores the earlier advice", async () => {
  await renderToday(18.2);
  fireEvent.press(screen.getByRole("radio", { name: "Too cold" }));
  await screen.findByText("A light jacket");

  fireEvent.press(await screen.findByRole("button", { name: "Undo" }));

  expect(await screen.findByText("A T-shirt is enough")).toBeVisible();
  expect(await screen.findByRole("radio", { name: "Too cold", checked: false })).toBeVisible();
});
