import { fireEvent, screen } from "@testing-library/react-native";
import { createTestEnvironment } from "../support/environment";
import { renderApp } from "../support/renderApp";

test("finishing onboarding with location denied opens Places with an empty list and a search field", async () => {
  const environment = createTestEnvironment();
  environment.adapters.location.permission = "denied";
  await renderApp(environment);

  for (const name of ["Get started", "Continue", "Continue", "Use my location", "Finish"]) {
    fireEvent.press(await screen.findByRole("button", { name }));
  }

  expect(await screen.findByRole("header", { name: "No saved places yet" })).toBeVisible();
  expect(screen.getByRole("header", { name: "Places" })).toBeVisible();
  expect(screen.getByLabelText("Search any city")).toBeEnabled();
});
