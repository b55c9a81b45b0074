import { capitalizeText, type Formatter } from "@/i18n";
import type { IsoDate } from "@/types";
import { roundTo } from "@/utils";
import type { ChartTick } from "../charts";

const YEAR_TICK_STEP = 20;

export function listYearTicks(years: number[]): ChartTick[] {
  return years.flatMap((year, index) => (year % YEAR_TICK_STEP === 0 ? { index, label: String(year) } : []));
}

export function buildMonthTick(index: number, date: IsoDate, display: Formatter): ChartTick {
  return { index, label: capitalizeText(display.formatDate(date, "monthShort")) };
}

/** Formats a round tick with as many decimals as it has. */
export function formatTick(value: number, display: Formatter, isSigned = false): string {
  const decimalCount = [0, 1].find((count) => roundTo(value, count) === roundTo(value, 2)) ?? 2;
  return display.formatNumber(value, { decimalCount, isSigned });
}
