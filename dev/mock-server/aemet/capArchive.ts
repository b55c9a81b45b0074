import moment from "moment";
import { createTar } from "nanotar";
import type { Instant } from "@/types";
import { getUtcOffsetMs, MINUTE_MS } from "@/utils";
import type { MockZone } from "./zones";

const TAR_END_MARKER_BYTES = 1_024;

const LEVELS = {
  green: { severity: "Minor", name: "verde" },
  yellow: { severity: "Moderate", name: "amarillo" },
  orange: { severity: "Severe", name: "naranja" },
  red: { severity: "Extreme", name: "rojo" },
};

/** Keyed by the phenomenon's code followed by the parameter's, as in file names. */
const EVENT_NAMES = {
  PRP1: "Lluvias",
  PRP2: "Lluvias",
  VIRM: "Vientos",
  TOTO: "Tormentas",
  COCO: "Costeros",
};

export interface MockCapMessage {
  zones: MockZone[];
  eventCode: keyof typeof EVENT_NAMES;
  level: keyof typeof LEVELS;
  sent: Instant;
  onset: Instant;
  expires: Instant;
  status?: "Actual" | "Test";
  replacedMessage?: MockCapMessage;
  descriptions?: { "es-ES": string; "en-GB": string };
}

/** Builds an uncompressed tar with one CAP file per message. */
export function buildCapArchive(messages: MockCapMessage[]): Uint8Array {
  const tar = createTar(
    messages.map((message) => ({
      name: `Z_CAP_C_LEMM_${formatTimestamp(message.sent)}_AFAZ${buildMessageCode(message)}.xml`,
      data: buildMessageXml(message),
      attrs: { mtime: message.sent },
    })),
  );
  // nanotar pads to a whole record, which can leave no room for the end marker.
  const archive = new Uint8Array(tar.length + TAR_END_MARKER_BYTES);
  archive.set(tar);
  return archive;
}

function buildMessageCode({ zones: [zone], level, eventCode, expires }: MockCapMessage): string {
  const areaCode = zone.code.slice(0, 2);
  const zoneCode = level === "green" ? `${areaCode}VV${areaCode}` : zone.code.slice(0, 6);
  return zoneCode + eventCode + moment.utc(expires).format("DDHH");
}

/** It contains the issue time, so every reissue has a new one. */
function buildIdentifier(message: MockCapMessage): string {
  return `2.49.0.0.724.0.ES.${formatTimestamp(message.sent)}.${buildMessageCode(message)}`;
}

function buildMessageXml(message: MockCapMessage): string {
  const { sent, status = "Actual", replacedMessage } = message;
  const references = replacedMessage
    ? `<references>http://www.aemet.es,${buildIdentifier(replacedMessage)},${formatTime(replacedMessage.sent, "UTC")}</references>`
    : "";
  return `<?xml version="1.0" encoding="UTF-8"?>
<alert xmlns = "urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>${buildIdentifier(message)}</identifier>
  <sender>http://www.aemet.es</sender>
  <sent>${formatTime(sent, "UTC")}</sent>
  <status>${status}</status>
  <msgType>${replacedMessage ? "Update" : "Alert"}</msgType>
  <scope>Public</scope>${references}
  ${buildInfoXml(message, "es-ES")}
  ${buildInfoXml(message, "en-GB")}
</alert>`;
}

function buildInfoXml(
  { zones, eventCode, level, onset, expires, descriptions }: MockCapMessage,
  language: "es-ES" | "en-GB",
): string {
  return `<info>
    <language>${language}</language>
    <category>Met</category>
    <severity>${LEVELS[level].severity}</severity>
    <eventCode><valueName>AEMET-Meteoalerta fenomeno</valueName><value>${eventCode.slice(0, 2)};${EVENT_NAMES[eventCode]}</value></eventCode>
    <onset>${formatTime(onset, zones[0].timezone)}</onset>
    <expires>${formatTime(expires, zones[0].timezone)}</expires>
    ${descriptions ? `<description>${descriptions[language]}</description>` : ""}
    <parameter><valueName>AEMET-Meteoalerta nivel</valueName><value>${LEVELS[level].name}</value></parameter>
    ${zones.map(buildAreaXml).join("")}
  </info>`;
}

function buildAreaXml({ code, name, polygon }: MockZone): string {
  return `<area>
      <areaDesc>${name}</areaDesc>
      <polygon>${polygon}</polygon>
      <geocode><valueName>AEMET-Meteoalerta zona</valueName><value>${code}</value></geocode>
    </area>`;
}

function formatTimestamp(instant: Instant): string {
  return moment.utc(instant).format("YYYYMMDDHHmmss");
}

/** AEMET writes a zero offset as "-00:00". */
function formatTime(instant: Instant, timezone: string): string {
  return moment(instant)
    .utcOffset(getUtcOffsetMs(instant, timezone) / MINUTE_MS)
    .format("YYYY-MM-DDTHH:mm:ssZ")
    .replace("+00:00", "-00:00");
}
