import { DEPARTMENT_NAMES } from "@/domain/warnings/departmentNames";
import type { Instant } from "@/types";
import { getLocalDate, getLocalInstant, MINUTE_MS } from "@/utils";
import type { MockRequest } from "../types";

const TIMEZONE = "Europe/Paris";
const REISSUE_INTERVAL_MS = 15 * MINUTE_MS;
const COLOR_IDS = { green: 1, yellow: 2, orange: 3, red: 4 };
const PHENOMENON_IDS = { wind: "1", rainFlood: "2", storm: "3", flood: "4", snowIce: "5", coastal: "9" };
const PERPIGNAN_DOMAIN_ID = "66";
const MARSEILLE_COAST_DOMAIN_ID = "1310";

interface Day {
  start: Instant;
  end: Instant;
  /** The warning lasts from `start` to this time. */
  warningEnd: Instant;
}

interface PhenomenonItem {
  phenomenon_id: string;
  phenomenon_max_color_id: number;
  timelaps_items: object[];
}

/**
 * Every département has a wind warning at `controls.warningLevel`, from the issue time until 06:00 tomorrow.
 * With it, Perpignan has a yellow river flood and Marseille's coast has yellow waves.
 */
export function buildVigilanceMap({ now, controls }: Pick<MockRequest, "now" | "controls">): object {
  const issuedAt = now - (now % REISSUE_INTERVAL_MS);
  const [midnight, morning, nextMidnight] = [24, 30, 48].map((hour) =>
    getLocalInstant(getLocalDate(now, TIMEZONE), hour, TIMEZONE),
  );
  const colorId = COLOR_IDS[controls.warningLevel ?? "green"];
  return {
    meta: { snapshot_id: String(issuedAt), product_datetime: formatTime(issuedAt) },
    product: {
      update_time: formatTime(issuedAt),
      global_max_color_id: String(colorId),
      periods: [
        buildPeriod("J", { start: issuedAt, warningEnd: midnight, end: midnight }, colorId),
        buildPeriod("J1", { start: midnight, warningEnd: morning, end: nextMidnight }, colorId),
      ],
    },
  };
}

function buildPeriod(echeance: string, day: Day, colorId: number): object {
  const minorColorId = Math.min(colorId, COLOR_IDS.yellow);
  const { wind, rainFlood, storm, flood, snowIce, coastal } = PHENOMENON_IDS;
  const commonItems = [
    buildItem(wind, colorId, day),
    ...[rainFlood, storm, snowIce].map((phenomenonId) => buildItem(phenomenonId, COLOR_IDS.green, day)),
  ];
  const landDomains = ["FRA", ...DEPARTMENT_NAMES.map(([code]) => code)].map((domainId) => {
    const floodColorId = ["FRA", PERPIGNAN_DOMAIN_ID].includes(domainId) ? minorColorId : COLOR_IDS.green;
    return buildDomain(domainId, [
      ...commonItems,
      { phenomenon_id: flood, phenomenon_max_color_id: floodColorId, timelaps_items: [] },
    ]);
  });
  return {
    echeance,
    begin_validity_time: formatTime(day.start),
    end_validity_time: formatTime(day.end),
    timelaps: {
      domain_ids: [
        buildDomain(MARSEILLE_COAST_DOMAIN_ID, [buildItem(coastal, minorColorId, day)]),
        ...landDomains,
      ],
    },
  };
}

function buildDomain(domainId: string, items: PhenomenonItem[]): object {
  return {
    domain_id: domainId,
    max_color_id: Math.max(...items.map((item) => item.phenomenon_max_color_id)),
    phenomenon_items: items,
  };
}

function buildItem(phenomenonId: string, colorId: number, { start, warningEnd, end }: Day): PhenomenonItem {
  const greenStart = colorId === COLOR_IDS.green ? start : warningEnd;
  const intervals = [
    { start, end: greenStart, colorId },
    { start: greenStart, end, colorId: COLOR_IDS.green },
  ];
  return {
    phenomenon_id: phenomenonId,
    phenomenon_max_color_id: colorId,
    timelaps_items: intervals
      .filter((interval) => interval.start < interval.end)
      .map((interval) => ({
        begin_time: formatTime(interval.start),
        end_time: formatTime(interval.end),
        color_id: interval.colorId,
      })),
  };
}

function formatTime(instant: Instant): string {
  return new Date(instant).toISOString().replace(".000", "");
}
