import { WIDGET_KINDS } from "@/types/widgets";
import {
  ANDROID_SIZES,
  listAndroidNodes,
  listAndroidTexts,
  renderAndroidWidget,
} from "../../tests/support/androidWidgetRuntime";
import { buildExampleViewModel } from "../../tests/support/buildWidgetData";
import { HOME_SCREEN_CASES } from "../../tests/support/widgetCases";

function findProps(tree, isMatch) {
  return listAndroidNodes(tree).find((node) => isMatch(node.props)).props;
}

test.each(HOME_SCREEN_CASES)("$kind, $size, $state shows its texts", ({ viewModel, size, expectedTexts }) => {
  expect(listAndroidTexts(renderAndroidWidget(viewModel, ANDROID_SIZES[size]))).toEqual(expectedTexts);
});

test("the whole widget opens its link and has the spoken label", () => {
  const viewModel = buildExampleViewModel("nextDays");

  expect(renderAndroidWidget(viewModel, ANDROID_SIZES.medium).props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: "verimeteo://open?screen=Days&placeId=sevilla" },
    accessibilityLabel: viewModel.spokenLabel,
  });
});

test("the curve has a bar for each of the five hours with expected rain", () => {
  const tree = renderAndroidWidget(buildExampleViewModel("todayCurve"), ANDROID_SIZES.medium);

  expect(findProps(tree, (props) => props.svgString).svgString.match(/<rect/g)).toHaveLength(5);
});

test("text grows when the widget is resized", () => {
  const viewModel = buildExampleViewModel("todayVsNormal");
  const getFontSize = (sideDp) =>
    findProps(renderAndroidWidget(viewModel, { width: sideDp, height: sideDp }), ({ text }) => text === "27°")
      .fontSize;

  expect(getFontSize(200) / getFontSize(160)).toBeCloseTo(200 / 160);
});

test.each(WIDGET_KINDS)("%s has only finite coordinates at the smallest size", (kind) => {
  const tree = renderAndroidWidget(buildExampleViewModel(kind), { width: 110, height: 110 });

  expect(JSON.stringify(tree)).not.toMatch(/NaN|Infinity|null/);
});
