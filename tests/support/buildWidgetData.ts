import { compareYearWithNormal, computeDateRecords } from "@/domain/climate";
import { buildSite } from "@/domain/places";
import type { WidgetData } from "@/services/widgets/loadWidgetData";
import { buildViewModel, type ViewModelRequest } from "@/services/widgets/view-models/buildViewModel";
import type { WidgetKind } from "@/types/widgets";
import type { WidgetViewModel } from "@/types/widgetViewModels";
import { countDaysBetween, listDates } from "@/utils";
import { getCity } from "../../dev/mock-server/cities";
import { buildHistoryDay, buildNormals, buildSeries } from "./buildClimate";
import { buildForecast } from "./buildForecast";
import { buildLocalization } from "./localization";

/** Saturday 9 October 2027, 14:20 in Sevilla. */
export const EXAMPLE_TIME = Date.parse("2027-10-09T12:20:00Z");

const EXAMPLE_DATE = "2027-10-09";
const RAIN_CHANCES_BY_HOUR: Partial<Record<number, number>> = { 17: 40, 18: 70, 19: 95, 20: 75, 21: 45 };
const DAYS = [
  { weatherCode: 2, tMax: 28, tMin: 19 },
  { weatherCode: 0, tMax: 26, tMin: 18 },
  { weatherCode: 0, tMax: 25, tMin: 15 },
  { weatherCode: 2, tMax: 24, tMin: 14 },
  { weatherCode: 61, tMax: 21, tMin: 16 },
  { weatherCode: 80, tMax: 23, tMin: 17 },
];

/** Example weather for widget tests and preview images: 3 °C above normal, with rain from 17:00. */
export function buildWidgetData(): Required<WidgetData> {
  const site = buildSite({ ...getCity("Sevilla"), countryName: null }, EXAMPLE_TIME);
  const normals = buildNormals({ tMax: 25, tMin: 16, precipMm: 1.44 });
  const getDay = (date: string): (typeof DAYS)[number] => DAYS[countDaysBetween(EXAMPLE_DATE, date)];
  const forecast = buildForecast({
    startDate: EXAMPLE_DATE,
    dayCount: DAYS.length,
    getDay,
    getHour(hour, date) {
      const { weatherCode, tMax, tMin } = getDay(date);
      const tempC = tMin + (tMax - tMin) * Math.sin(((hour - 4) * Math.PI) / 24) ** 2;
      return {
        weatherCode,
        tempC,
        precipProb: date === EXAMPLE_DATE ? (RAIN_CHANCES_BY_HOUR[hour] ?? 0) : 0,
      };
    },
  });
  const history = buildSeries({
    endDate: "1998-12-31",
    everyDay: { tMax: 25, tMin: 16, precipMm: 0 },
    days: { "1998-10-09": { tMax: 34.6 }, "1993-10-09": { tMin: 8.2 }, "1991-10-09": { precipMm: 41 } },
  });
  const yearDays = listDates("2027-01-01", "2027-10-08").map((date, dayIndex) =>
    buildHistoryDay(date, { tMax: 25.9, tMin: 16.9, precipMm: 4 * Math.sin(dayIndex / 34 + 0.6) ** 4 }),
  );

  return {
    place: {
      id: "sevilla",
      name: "Sevilla",
      countryName: null,
      site,
      siteId: site.id,
      sourceSiteId: site.id,
      isCurrentLocation: false,
      sortIndex: 0,
      createdAt: EXAMPLE_TIME,
    },
    forecast: { ...forecast, fetchedAt: EXAMPLE_TIME },
    summary: { normals, modelOffset: { tMax: 0, tMin: 0 }, records: computeDateRecords(history) },
    currentYear: compareYearWithNormal(yearDays, normals),
    chunkStates: {},
  };
}

const exampleData = buildWidgetData();

/** Builds the view model of the example weather in English, with the given overrides. */
export function buildExampleViewModel(
  kind: WidgetKind,
  {
    data = {},
    ...request
  }: Partial<Omit<ViewModelRequest, "data"> & { data: Partial<WidgetData> | null }> = {},
): WidgetViewModel {
  return buildViewModel({
    kind,
    data: data && { ...exampleData, ...data },
    localization: buildLocalization(),
    now: EXAMPLE_TIME,
    ...request,
  });
}
