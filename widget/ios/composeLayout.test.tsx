import definitions from "@/config/widgets.json";
import { WIDGET_KINDS } from "@/types/widgets";
import { HOUR_MS } from "@/utils";
import { readdirSync, readFileSync } from "node:fs";
import { buildExampleViewModel, EXAMPLE_TIME } from "../../tests/support/buildWidgetData";
import { createIosWidgetRenderer, listIosNodes, listIosTexts } from "../../tests/support/iosWidgetRuntime";
import { HOME_SCREEN_CASES } from "../../tests/support/widgetCases";
import { composeLayout } from "./composeLayout";

const HOME_SCREEN_FAMILIES = { small: "systemSmall", medium: "systemMedium" };

let renderIosWidget;

beforeAll(async () => {
  renderIosWidget = await createIosWidgetRenderer();
});

function renderKind(kind, family, viewModel = buildExampleViewModel(kind)) {
  return renderIosWidget({
    layout: composeLayout(kind),
    props: { slot1: JSON.stringify(viewModel) },
    family,
  });
}

function listNodesOfEveryCase() {
  return HOME_SCREEN_CASES.flatMap(({ kind, size, viewModel }) =>
    [HOME_SCREEN_FAMILIES[size], ...definitions.widgets[kind].lockScreenFamilies].flatMap((family) =>
      listIosNodes(renderKind(kind, family, viewModel)),
    ),
  );
}

test.each(HOME_SCREEN_CASES)(
  "$kind, $size, $state shows its texts",
  ({ kind, size, viewModel, expectedTexts }) => {
    expect(listIosTexts(renderKind(kind, HOME_SCREEN_FAMILIES[size], viewModel))).toEqual(expectedTexts);
  },
);

describe("on the lock screen", () => {
  test.each([
    ["todayVsNormal", "accessoryCircular", ["+3°"]],
    ["todayVsNormal", "accessoryInline", ["27° · 3° above normal"]],
    ["todayVsNormal", "accessoryRectangular", ["27° Sevilla", "3° above normal", "High 28° · Low 19°"]],
    ["todayCurve", "accessoryRectangular", ["27° Sevilla", "Rain from 17:00", "High 28° · Low 19°"]],
    ["nextDays", "accessoryRectangular", ["Sevilla", "Today 28° / 19°", "Sun 26° / 18°"]],
    [
      "yearVsNormal",
      "accessoryRectangular",
      ["2027 · Sevilla", "118% of normal rain", "+0.9° against normal"],
    ],
    ["onThisDay", "accessoryRectangular", ["9 Oct · Sevilla", "Hottest 34.6° · 1998", "Coldest 8.2° · 1993"]],
  ])("%s, %s shows its texts", (kind, family, expectedTexts) => {
    expect(listIosTexts(renderKind(kind, family))).toEqual(expectedTexts);
  });

  test.each(HOME_SCREEN_CASES.filter(({ size, state }) => size === "small" && state !== "ready"))(
    "$kind, rectangular, $state shows its texts",
    ({ kind, viewModel }) => {
      const { title, lines } = viewModel.lockScreen;

      expect(listIosTexts(renderKind(kind, "accessoryRectangular", viewModel))).toEqual([title, ...lines]);
    },
  );

  test.each(["accessoryRectangular", "accessoryCircular", "accessoryInline"])(
    "%s shows the age of a stale forecast",
    (family) => {
      const viewModel = buildExampleViewModel("todayVsNormal", { now: EXAMPLE_TIME + 5 * HOUR_MS });

      expect(listIosTexts(renderKind("todayVsNormal", family, viewModel)).at(-1)).toMatch(/5\sh ago$/);
    },
  );

  test("the circular family shows a map pin without a place", () => {
    const tree = renderKind(
      "todayVsNormal",
      "accessoryCircular",
      buildExampleViewModel("todayVsNormal", { data: null }),
    );

    expect(listIosNodes(tree).flatMap((node) => node.props.systemName ?? [])).toEqual(["mappin.and.ellipse"]);
  });
});

test("the whole widget opens its link and has the spoken label", () => {
  expect(renderKind("nextDays", "systemMedium").props.modifiers).toEqual(
    expect.arrayContaining([
      { $type: "widgetURL", url: "verimeteo://open?screen=Days&placeId=sevilla" },
      { $type: "accessibilityLabel", label: buildExampleViewModel("nextDays").spokenLabel },
    ]),
  );
});

test.each(WIDGET_KINDS)("the placeholder of %s has the background that iOS requires", (kind) => {
  const tree = renderIosWidget({ layout: composeLayout(kind), props: {}, family: "systemSmall" });

  expect(tree.props.modifiers).toMatchObject([{ $type: "containerBackground" }]);
});

test("the layouts use only views that the widget extension renders", () => {
  const swiftSource = readFileSync("node_modules/expo-widgets/ios/Widgets/DynamicView.swift", "utf8");
  const viewTypes = [...new Set(listNodesOfEveryCase().map((node) => node.type))];

  expect(viewTypes.filter((type) => !swiftSource.includes(`case "${type}":`))).toEqual([]);
});

test("the layouts use only images that the config plugin bundles", () => {
  const fileNames = listNodesOfEveryCase().flatMap(({ props }) =>
    props.assetName ? `${props.assetName}.png` : [],
  );

  expect(readdirSync("assets/weather")).toEqual(expect.arrayContaining(fileNames));
});
