import type { Clock, Instant } from "@/types";
import { DAY_MS, HOUR_MS, isStale, MINUTE_MS } from "@/utils";
import { ProviderError, type HttpClient } from "../../http";
import { fetchReportPage, type AirportReport } from "./reports";

/** The provider cuts a response at this many rows, without a marker. */
const MAX_ROW_COUNT = 400;
const RETENTION_MS = 30 * DAY_MS;

/** The provider can block a client above 100. The rest is left for the latest reports. */
const MAX_REQUESTS_PER_MINUTE = 40;

interface HistoryQuery {
  stationId: string;
  start: Instant;
  end: Instant;
  signal?: AbortSignal;
}

export interface MetarHistoryClient {
  /** Returns the reports from `start` up to but excluding `end`, as far as the provider retains them. */
  fetchHistory(query: HistoryQuery): Promise<AirportReport[]>;
}

export function createMetarHistoryClient(http: HttpClient, clock: Clock): MetarHistoryClient {
  let requestTimes: Instant[] = [];

  async function reserveRequest(): Promise<void> {
    requestTimes = requestTimes.filter((time) => !isStale(time, MINUTE_MS, clock.now()));
    if (requestTimes.length >= MAX_REQUESTS_PER_MINUTE) {
      throw new ProviderError("metar", "rateLimited", requestTimes[0] + MINUTE_MS);
    }
    requestTimes.push(clock.now());
  }

  async function fetchHistory(query: HistoryQuery): Promise<AirportReport[]> {
    const { stationId, start, end, signal } = query;
    const retainedHours = Math.floor((end - (clock.now() - RETENTION_MS)) / HOUR_MS);
    const hours = Math.min(Math.ceil((end - start) / HOUR_MS), retainedHours);
    if (hours <= 0) return [];
    const date = `${new Date(end).toISOString().slice(0, 19)}Z`;
    const { reports, rowCount } = await fetchReportPage(
      http,
      { ids: stationId, date, hours },
      { signal, beforeAttempt: reserveRequest },
    );
    if (rowCount < MAX_ROW_COUNT || hours === 1)
      return reports.filter(({ time }) => start <= time && time < end);

    const middle = end - Math.floor(hours / 2) * HOUR_MS;
    return [
      ...(await fetchHistory({ ...query, start: middle })),
      ...(await fetchHistory({ ...query, end: middle })),
    ];
  }

  return { fetchHistory };
}
