import { groups } from "d3-array";
import { gzipSync } from "fflate";
import type { Instant } from "@/types";
import type { WarningLevel } from "@/types/warnings";
import { getLocalDate, getLocalInstant, HOUR_MS, MINUTE_MS } from "@/utils";
import type { MockRequest } from "../types";
import { buildCapArchive, type MockCapMessage } from "./capArchive";
import { ZONES, type MockZone } from "./zones";

const REISSUE_INTERVAL_MS = 15 * MINUTE_MS;
const HOURLY_RAIN_MM = { yellow: 15, orange: 30, red: 60 };

/** Returns null for an unknown area. The national archive is gzipped and the others are not, so both forms are served. */
export function buildWarningArchive({ now, controls }: MockRequest, areaCode: string): Uint8Array | null {
  const zones = ZONES.filter(({ code }) => areaCode === "esp" || code.startsWith(areaCode));
  if (zones.length === 0) return null;
  const sent = now - (now % REISSUE_INTERVAL_MS);
  const level = controls.warningLevel;
  const archive = buildCapArchive([
    ...listGreenMessages(zones, sent),
    ...zones.filter((zone) => !isSeaZone(zone)).flatMap((zone) => listInactiveMessages(zone, sent)),
    ...(level ? zones.flatMap((zone) => listActiveMessages(zone, sent, level)) : []),
  ]);
  return areaCode === "esp" ? gzipSync(archive, { mtime: sent }) : archive;
}

function isSeaZone({ code }: MockZone): boolean {
  return code.endsWith("C");
}

/** Returns a window in hours from the local midnight before `sent`. It ends at 59:59, like AEMET's. */
function buildWindow(
  { timezone }: MockZone,
  sent: Instant,
  startHour: number,
  endHour: number,
): Pick<MockCapMessage, "sent" | "onset" | "expires"> {
  const today = getLocalDate(sent, timezone);
  return {
    sent,
    onset: getLocalInstant(today, startHour, timezone),
    expires: getLocalInstant(today, endHour, timezone) - 1000,
  };
}

function listGreenMessages(allZones: MockZone[], sent: Instant): MockCapMessage[] {
  return groups(allZones, (zone) => `${zone.code.slice(0, 2)}/${isSeaZone(zone)}`).map(([, zones]) => ({
    zones,
    eventCode: isSeaZone(zones[0]) ? "COCO" : "PRP1",
    level: "green",
    ...buildWindow(zones[0], sent, 48, 72),
  }));
}

/** An expired warning and a withdrawn one, which stay in the archive. */
function listInactiveMessages(zone: MockZone, sent: Instant): MockCapMessage[] {
  const zones = [zone];
  const yesterday = sent - 24 * HOUR_MS;
  const storm: MockCapMessage = {
    zones,
    eventCode: "TOTO",
    level: "orange",
    ...buildWindow(zone, yesterday, 20, 48),
  };
  return [
    { zones, eventCode: "VIRM", level: "orange", ...buildWindow(zone, yesterday, 12, 24) },
    { ...storm, level: "yellow", sent, expires: sent, replacedMessage: storm },
  ];
}

function listActiveMessages(zone: MockZone, sent: Instant, level: WarningLevel): MockCapMessage[] {
  const zones = [zone];
  if (isSeaZone(zone))
    return [{ zones, eventCode: "COCO", level: "yellow", ...buildWindow(zone, sent, 30, 42) }];
  const hourlyRain: MockCapMessage = {
    zones,
    eventCode: "PRP1",
    level,
    ...buildWindow(zone, sent, 17, 24),
    descriptions: {
      "es-ES": `Precipitación acumulada en una hora: ${HOURLY_RAIN_MM[level]} mm.`,
      "en-GB": `One-hour accumulated precipitation: ${HOURLY_RAIN_MM[level]} mm.`,
    },
  };
  if (level === "yellow") return [hourlyRain];
  return [
    hourlyRain,
    {
      zones,
      eventCode: "PRP2",
      level: "yellow",
      ...buildWindow(zone, sent, 12, 30),
      descriptions: {
        "es-ES": "Precipitación acumulada en 12 horas: 70 mm.",
        "en-GB": "Twelve-hours accumulated precipitation: 70 mm.",
      },
    },
  ];
}
