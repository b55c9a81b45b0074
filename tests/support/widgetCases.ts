import { WIDGET_KINDS, type WidgetKind } from "@/types/widgets";
import { HOUR_MS } from "@/utils";
import { buildExampleViewModel, EXAMPLE_TIME } from "./buildWidgetData";

const EXPECTED_TEXTS: Record<WidgetKind, Record<"small" | "medium", string>> = {
  todayVsNormal: {
    small: "Sevilla|14:20|27°|3° above normal|High 28° · Low 19°",
    medium: "Sevilla|14:20|27°|3° above normal|High 28° · Low 19°|Today|19° – 28°|Normal|16° – 25°",
  },
  todayCurve: {
    small: "Sevilla|27°|19°|28°|03|15",
    medium: "Sevilla · 27°|Rain from 17:00|19°|28°|03|09|15|21",
  },
  nextDays: {
    small: "Sevilla|14:20|Today|28°|19°|Sun|26°|18°|Mon|25°|15°|Tue|24°|14°",
    medium: "Sevilla|14:20|Today|28°|19°|Sun|26°|18°|Mon|25°|15°|Tue|24°|14°|Wed|21°|16°|Thu|23°|17°",
  },
  yearVsNormal: {
    small: "2027|Sevilla|118%|of normal rain|+0.9°|against normal",
    medium: "The year so far|Sevilla|118%|of normal rain|+0.9°|against normal",
  },
  onThisDay: {
    small: "9 Oct|Sevilla|Hottest|1998|34.6°|Coldest|1993|8.2°|Wettest|1991|41\u00a0mm",
    medium: "9 October|Sevilla|Hottest|34.6°|1998|Coldest|8.2°|1993|Wettest|41\u00a0mm|1991",
  },
};

const FORECAST_KINDS: WidgetKind[] = ["todayVsNormal", "todayCurve", "nextDays"];
const NO_RECORDS = { forecast: null, summary: null, currentYear: null };

/** Every kind, size and state of a home-screen widget, with the texts that both platforms show, in order. */
export const HOME_SCREEN_CASES = WIDGET_KINDS.flatMap((kind) =>
  (["small", "medium"] as const).flatMap((size) => {
    const readyTexts = [...EXPECTED_TEXTS[kind][size].split("|"), "Open-Meteo.com"];
    const forecastStates = [
      {
        state: "no data",
        request: { data: NO_RECORDS },
        texts: ["Sevilla", "No recent weather", "Tap to update"],
      },
      {
        state: "stale",
        request: { now: EXAMPLE_TIME + 5 * HOUR_MS },
        texts: expect.arrayContaining([expect.stringMatching(/^5\sh ago$/)]),
      },
    ];
    const climateStates = [
      {
        state: "downloading",
        request: { data: NO_RECORDS },
        texts: ["Sevilla", "Downloading history", "0% done"],
      },
    ];
    return [
      { state: "ready", request: {}, texts: readyTexts },
      { state: "without a place", request: { data: null }, texts: ["Choose a place", "Tap to set it up"] },
      ...(FORECAST_KINDS.includes(kind) ? forecastStates : climateStates),
    ].map(({ state, request, texts }) => ({
      kind,
      size,
      state,
      viewModel: buildExampleViewModel(kind, request),
      expectedTexts: texts,
    }));
  }),
);
