import type { Page } from "playwright-core";
import type { CountMeasure } from "@/components/history";
import type { Translate } from "@/i18n";
import { providerStatusTable } from "@/services/http";
import { HOUR_MS } from "@/utils";
import { addPlace, addRefreshedPlace, type TestEnvironment } from "../../support/environment";
import { arrangeSevilla, type Scenario } from "../scenario";

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}

function openSegment(page: Page, t: Translate, segment: "anomalies" | "counts"): Promise<void> {
  return page.getByRole("radio", { name: t(`history.segments.${segment}`, { year: 1940 }) }).click();
}

async function openMeasurePicker(page: Page, t: Translate): Promise<void> {
  await openSegment(page, t, "counts");
  await pressButton(page, t("history.countTable.chooseMeasure"));
}

async function openMeasure(page: Page, t: Translate, measure: CountMeasure): Promise<void> {
  await openMeasurePicker(page, t);
  await page.getByRole("button", { name: t(`history.measures.${measure}.name`), exact: true }).click();
}

async function arrangePausedArchive(environment: TestEnvironment): Promise<void> {
  await addRefreshedPlace(environment);
  const now = environment.clock.now();
  await environment.services.store.write(providerStatusTable.getRef({ id: "archive" }), {
    lastContactAt: now,
    retryAt: now + HOUR_MS,
  });
}

async function arrangeAirQualityYears(environment: TestEnvironment): Promise<void> {
  const { site } = await addRefreshedPlace(environment);
  await environment.services.airQuality.downloadModelYears(site, {});
}

async function arrangeNewDecade(environment: TestEnvironment): Promise<void> {
  environment.clock.setTime("2030-12-31T12:00:00Z");
  await arrangeSevilla(environment);
  environment.clock.setTime("2031-01-02T12:00:00Z");
}

const route = { name: "History" } as const;
const recentDayRoute = { name: "HistoryDay", params: { date: "2026-12-28" } } as const;

const offlineInNewDecade = { arrangeData: arrangeNewDecade, devState: { isOffline: true } };

export const scenarios: Scenario[] = [
  { name: "history-month", route, performSteps: (page, t) => pressButton(page, t("history.month.previous")) },
  { name: "history-month-current", route },
  {
    name: "history-picker-year",
    route,
    performSteps: (page, t) => pressButton(page, t("history.picker.month")),
  },
  {
    name: "history-picker-month",
    route,
    async performSteps(page, t) {
      await pressButton(page, t("history.picker.month"));
      await pressButton(page, /^2027$/);
    },
  },
  {
    name: "history-picker-day",
    route: recentDayRoute,
    async performSteps(page, t) {
      await pressButton(page, t("history.picker.day"));
      await pressButton(page, /^1953$/);
      await pressButton(page, / 1953$/);
    },
  },
  { name: "history-anomalies", route, performSteps: (page, t) => openSegment(page, t, "anomalies") },
  {
    name: "history-anomalies-year",
    route,
    async performSteps(page, t) {
      await openSegment(page, t, "anomalies");
      await pressButton(page, t("history.table.jump"));
      await pressButton(page, /^1971$/);
      await pressButton(page, /^1971, /);
    },
  },
  { name: "history-counts", route, performSteps: (page, t) => openSegment(page, t, "counts") },
  { name: "history-counts-picker", route, performSteps: openMeasurePicker },
  {
    name: "history-counts-sunshine",
    route,
    performSteps: (page, t) => openMeasure(page, t, "sunshine"),
  },
  {
    name: "history-counts-fog",
    route,
    performSteps: (page, t) => openMeasure(page, t, "fogDays"),
  },
  {
    name: "history-counts-dust",
    route,
    arrangeData: arrangeAirQualityYears,
    devState: { faults: { archive: "hang" } },
    performSteps: (page, t) => openMeasure(page, t, "dustHazeDays"),
  },
  { name: "history-day", route: recentDayRoute },
  { name: "history-day-1953", route: { name: "HistoryDay", params: { date: "1953-02-01" } } },
  {
    name: "history-day-help",
    route: recentDayRoute,
    performSteps: (page, t) => pressButton(page, t("common.help")),
  },
  { name: "history-help", route, performSteps: (page, t) => pressButton(page, t("common.help")) },
  {
    name: "history-state-downloading",
    route,
    arrangeData: addRefreshedPlace,
    devState: { faults: { archive: "hang" } },
    performSteps: (page, t) => openSegment(page, t, "anomalies"),
  },
  {
    name: "history-state-paused",
    route: { name: "HistoryDay", params: { date: "1953-02-01" } },
    arrangeData: arrangePausedArchive,
  },
  {
    name: "history-state-loading",
    route,
    arrangeData: addPlace,
    devState: { faults: { all: "hang" } },
    isLoadingState: true,
  },
  {
    name: "history-state-offline",
    route,
    arrangeData: addPlace,
    devState: { isOffline: true },
  },
  { ...offlineInNewDecade, name: "history-state-missing-month", route },
  {
    ...offlineInNewDecade,
    name: "history-state-missing-day",
    route: { name: "HistoryDay", params: { date: "2031-01-01" } },
  },
  {
    ...offlineInNewDecade,
    name: "history-state-offline-stored",
    route,
    performSteps: (page, t) => openSegment(page, t, "anomalies"),
  },
  {
    name: "history-state-error",
    route,
    arrangeData: addPlace,
    devState: { faults: { archive: "500" } },
  },
];
