import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { addPlace, createTestEnvironment } from "../support/environment";
import { renderApp, restartApp } from "../support/renderApp";

async function renderPlaces(cityNames) {
  const environment = createTestEnvironment();
  for (const cityName of cityNames) await addPlace(environment, cityName);
  environment.mockServer.controls.faults.all = "hang";
  await renderApp(environment, { name: "Places" });
  await screen.findByRole("button", { name: `Edit ${cityNames[0]}` });
  return environment;
}

function listRowNames() {
  return screen
    .getAllByRole("button", { name: /^Edit / })
    .map((button) => button.props.accessibilityLabel.replace("Edit ", ""));
}

// The drag itself needs real layout, so tests/e2e/flows.e2e.ts performs it. Here the list reports the drop.
test("the order after a drag persists across a restart", async () => {
  const environment = await renderPlaces(["Sevilla", "Roma", "Tokyo"]);
  const [list] = screen.UNSAFE_getAllByProps({ customHandle: true });
  const [sevilla, roma, tokyo] = list.props.data;

  list.props.onDragEnd({ data: [tokyo, sevilla, roma] });
  await waitFor(() => expect(listRowNames()[0]).toBe("Tokyo"));
  await restartApp(environment, { name: "Places" });

  await waitFor(() => expect(listRowNames()).toEqual(["Tokyo", "Sevilla", "Roma"]));
});

test("a screen reader moves a place with the Move down action", async () => {
  await renderPlaces(["Sevilla", "Roma", "Tokyo"]);

  fireEvent(screen.getByRole("button", { name: /^Sevilla\. Spain/ }), "accessibilityAction", {
    nativeEvent: { actionName: "moveDown" },
  });

  await waitFor(() => expect(listRowNames()).toEqual(["Roma", "Sevilla", "Tokyo"]));
});
