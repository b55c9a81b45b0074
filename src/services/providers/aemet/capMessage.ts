import { XMLParser } from "fast-xml-parser";
import { z } from "zod";
import type { ZoneOutline } from "@/domain/warnings";
import type { Phenomenon, WarningNotice } from "@/types/warnings";
import { MINUTE_MS } from "@/utils";

const LEVELS_BY_SEVERITY = { Minor: null, Moderate: "yellow", Severe: "orange", Extreme: "red" } as const;

const PHENOMENA_BY_CODE: Partial<Record<string, Phenomenon>> = {
  PR: "rain",
  NE: "snow",
  VI: "wind",
  TO: "storm",
  AT: "heat",
  BT: "cold",
  CO: "coastal",
  VS: "dust",
  AL: "avalanche",
  GA: "galerna",
  RI: "rissaga",
  NI: "fog",
  DH: "thaw",
};

const xmlParser = new XMLParser({
  parseTagValue: false,
  isArray: (tagName) => ["info", "area", "polygon"].includes(tagName),
  // Outlines are most of a file. A stop node is copied in one piece, not character by character.
  stopNodes: ["alert.info.area.polygon"],
});

const instantSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const areaSchema = z.object({
  areaDesc: z.string(),
  polygon: z.array(z.string().trim()),
  geocode: z.object({ value: z.string().regex(/^\d{6}C?$/) }),
});

const infoSchema = z.object({
  language: z.string(),
  severity: z.enum(["Minor", "Moderate", "Severe", "Extreme"]),
  eventCode: z.object({ value: z.string() }),
  onset: instantSchema,
  expires: instantSchema,
  description: z.string().optional(),
  area: z.array(areaSchema),
});

const messageSchema = z.object({
  identifier: z.string(),
  sent: instantSchema,
  status: z.enum(["Actual", "Test"]),
  /** Space-separated `sender,identifier,sent` triples of the messages that this one replaces. */
  references: z.string().default(""),
  /** One block per language, Spanish first. */
  info: z.array(infoSchema),
});

type CapMessage = z.infer<typeof messageSchema>;

export interface ZoneNotice extends WarningNotice {
  zoneCode: string;
}

export function parseCapMessage(bytes: Uint8Array): CapMessage {
  return messageSchema.parse(xmlParser.parse(new TextDecoder().decode(bytes), true).alert);
}

/** Lists one notice per language and zone, without green, test, replaced and withdrawal messages. */
export function listZoneNotices(messages: CapMessage[]): ZoneNotice[] {
  const actualMessages = messages.filter(({ status }) => status === "Actual");
  const replacedIdentifiers = new Set(
    actualMessages.flatMap(({ references }) => references.split(" ").map((triple) => triple.split(",")[1])),
  );
  return actualMessages
    .filter(({ identifier }) => !replacedIdentifiers.has(identifier))
    .flatMap(listMessageNotices);
}

function listMessageNotices({ sent, info }: CapMessage): ZoneNotice[] {
  return info.flatMap(({ language, severity, eventCode, onset, expires, description, area }) => {
    const level = LEVELS_BY_SEVERITY[severity];
    // AEMET withdraws a warning with a yellow message that expires when it is sent.
    if (!level || expires <= Math.max(sent, onset)) return [];
    return area.map(({ geocode }) => ({
      zoneCode: geocode.value,
      phenomenon: PHENOMENA_BY_CODE[eventCode.value.slice(0, 2)] ?? "other",
      level,
      start: onset,
      // 18:59:59 becomes 19:00, so that it touches a notice that starts then.
      end: Math.ceil(expires / MINUTE_MS) * MINUTE_MS,
      issuedAt: sent,
      description: description
        ? { language: language.startsWith("es") ? "es" : "en", text: description }
        : null,
    }));
  });
}

export function listZoneOutlines({ info }: CapMessage): ZoneOutline[] {
  return info[0].area.map(({ geocode, areaDesc, polygon }) => ({
    code: geocode.value,
    name: areaDesc,
    polygons: polygon.map((vertices) => vertices.split(/\s+/).map(parseVertex)),
  }));
}

function parseVertex(text: string): [number, number] {
  const [lat, lon] = text.split(",").map(Number);
  if (!Number.isFinite(lat + lon)) throw new RangeError(`text must be "lat,lon", received "${text}"`);
  return [lat, lon];
}
