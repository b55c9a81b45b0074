import { fireEvent, screen } from "@testing-library/react-native";
import { synthesizeAudioGraph } from "@/components/charts/synthesizeAudioGraph";
import { addPlaceWithForecast } from "../support/addPlaceWithForecast";
import { buildForecast } from "../support/buildForecast";
import { createTestEnvironment } from "../support/environment";
import { renderApp } from "../support/renderApp";

/** Opens Today at 14:20 on 9 January. */
async function renderChart(getHour) {
  const environment = createTestEnvironment();
  await addPlaceWithForecast(environment, buildForecast({ getHour }));
  await renderApp(environment);
  return { chart: await screen.findByRole("adjustable"), audio: environment.adapters.audio };
}

test("a screen reader hears the hourly chart's summary, then its hours from now", async () => {
  const { chart } = await renderChart((hour, date) =>
    date === "2027-01-09" && hour === 15 ? { tempC: 21, precipProb: 80 } : { tempC: -2 },
  );
  expect(chart).toHaveAccessibleName(
    /ranges from minus 2 degrees Celsius to 21 degrees Celsius\. The chance of rain peaks at 80 percent \(15:00\)/,
  );

  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "increment" } });
  fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(chart).toHaveAccessibilityValue({ text: /^15:00\. 21 degrees Celsius\..*80 percent/ });
});

test("the audio graph plays the temperatures of the chart's 49 hours", async () => {
  const { audio } = await renderChart((hour) => ({ tempC: hour }));

  fireEvent.press(screen.getByRole("button", { name: "Play audio graph" }));

  const expectedFile = synthesizeAudioGraph(Array.from({ length: 49 }, (_, index) => (14 + index) % 24));
  expect(await screen.findByRole("button", { name: "Stop audio graph" })).toBeVisible();
  expect(audio.playedFiles.map((file) => Buffer.from(file).equals(expectedFile))).toEqual([true]);
});
