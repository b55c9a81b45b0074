import { fireEvent, screen } from "@testing-library/react-native";
import { createTranslate } from "@/i18n";
import { CATALOGUES } from "@/i18n/catalogues";
import { LANGUAGES } from "@/types";
import { getCity } from "../../dev/mock-server/cities";
import { TEST_KEYS } from "../../dev/testKeys";
import { addPlace, createTestEnvironment } from "../support/environment";
import { listFocusStops } from "../support/screenReader";
import { listRenderedTexts, startTour, TOUR_ROUTES } from "../support/tour";

const TESTED_LANGUAGES = process.env.CI ? LANGUAGES : ["en"];

const ABBREVIATED_UNIT =
  /[°%µ³±]|\d\s?(km\/h|m\/s|mph|kn|mm|cm|hPa|inHg|mmHg|km|mi|ft|m|h|min|[kKM]B)(?!\p{L})/u;
const ABBREVIATED_DIRECTION = /(?<![\p{L}\d’-])([NS][EWO]|[NSW])(?![\p{L}\d’])/u;
const UNTRANSLATED_TEXT = new RegExp(`\\b(${Object.keys(CATALOGUES.en).join("|")})\\.[a-zA-Z]|\\{\\{`);

let environment;

// One device with all its data, shared by the tours because only the language differs between them.
beforeAll(async () => {
  environment = createTestEnvironment();
  const { apiKeys, background, compare } = environment.services;
  await apiKeys.saveKey("spain", TEST_KEYS.spain);
  await addPlace(environment, "Sevilla");
  await compare.chooseLocation(getCity("Tokyo"));
  await background.refreshOnOpen();
});

function inspectScreen(t) {
  const chartSummaries = screen.queryAllByTestId("chart").map((chart) => chart.props.accessibilityLabel);
  fireEvent.press(screen.getByLabelText(t("common.help")));
  return {
    chartSummaries,
    stops: listFocusStops(),
    texts: listRenderedTexts(),
    helpTopicCount: screen.queryAllByTestId("help-topic").length,
  };
}

async function inspectEveryScreen(language) {
  await environment.services.settings.updateSettings({ language });
  const tour = await startTour(environment);
  const screens = [];
  for (const route of TOUR_ROUTES) {
    await tour.openRoute(route);
    screens.push({ name: route.name, ...inspectScreen(createTranslate(language)) });
  }
  return screens;
}

describe.each(TESTED_LANGUAGES)("on every screen in %s", (language) => {
  let inspection;
  let screens;

  beforeEach(async () => {
    inspection ??= inspectEveryScreen(language);
    screens = await inspection;
  });

  function findStops(isMatch) {
    return screens.flatMap(({ name, stops }) =>
      stops.filter(isMatch).map((stop) => `${name}: ${stop.spokenText}`),
    );
  }

  function findScreens(isMatch) {
    return screens.filter(isMatch).map(({ name }) => name);
  }

  test("each control has a label", () => {
    expect(findStops((stop) => stop.isControl && stop.spokenText === "")).toEqual([]);
  });

  test("each control can be reached", () => {
    expect(findStops((stop) => stop.hasNestedControl)).toEqual([]);
  });

  test("units are spoken in full", () => {
    expect(findStops((stop) => ABBREVIATED_UNIT.test(stop.spokenText))).toEqual([]);
  });

  test("directions are spoken in full", () => {
    expect(findStops((stop) => ABBREVIATED_DIRECTION.test(stop.spokenText))).toEqual([]);
  });

  test("each chart has a summary with values", () => {
    const summaries = screens.flatMap(({ chartSummaries }) => chartSummaries);

    expect(summaries).not.toHaveLength(0);
    expect(summaries.filter((summary) => !/\d/.test(summary))).toEqual([]);
  });

  test("each chart has an audio graph", () => {
    const playLabel = createTranslate(language)("common.chart.play");
    const countAudioGraphs = (stops) => stops.filter((stop) => stop.spokenText === playLabel).length;

    expect(
      findScreens(({ stops, chartSummaries }) => countAudioGraphs(stops) < chartSummaries.length),
    ).toEqual([]);
  });

  test("no translation is missing", () => {
    expect(screens.flatMap(({ texts }) => texts.filter((text) => UNTRANSLATED_TEXT.test(text)))).toEqual([]);
  });

  test("the help button opens help", () => {
    expect(findScreens(({ helpTopicCount }) => helpTopicCount === 0)).toEqual([]);
  });
});
