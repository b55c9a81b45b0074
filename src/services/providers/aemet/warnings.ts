import type { ZoneOutline } from "@/domain/warnings";
import { mapInTimeSlices, yieldToEventLoop } from "@/utils";
import type { KeyedRequest } from "../keyedRequest";
import { readArchive } from "./archive";
import { listZoneNotices, listZoneOutlines, parseCapMessage, type ZoneNotice } from "./capMessage";
import { fetchAemetData } from "./transport";

const WARNINGS_PATH = "/avisos_cap/ultimoelaborado/area";

/** A green file lists the zones of one area that have no warning for one phenomenon. */
const GREEN_FILE_PATTERN = /AFAZ\d\dVV\d\d/;

/** Rain applies to every land zone and coastal weather to every sea zone. Other green files repeat their outlines. */
const REDUNDANT_GREEN_FILE_PATTERN = /AFAZ\d\dVV\d\d(?!PR|CO)/;

/** Downloads the notices of one area: the first two digits of its zones' codes. */
export function fetchAreaNotices(request: KeyedRequest, areaCode: string): Promise<ZoneNotice[]> {
  return fetchAemetData(request, `${WARNINGS_PATH}/${areaCode}`, parseArchiveNotices);
}

/** Downloads the national archive, the only source of the zones' outlines. */
export function fetchZoneOutlines(request: KeyedRequest): Promise<ZoneOutline[]> {
  return fetchAemetData(request, `${WARNINGS_PATH}/esp`, parseArchiveOutlines);
}

export async function parseArchiveNotices(bytes: Uint8Array): Promise<ZoneNotice[]> {
  const files = (await readArchive(bytes)).filter(({ name }) => !GREEN_FILE_PATTERN.test(name));
  return listZoneNotices(await mapInTimeSlices(files, ({ data }) => parseCapMessage(data)));
}

export async function parseArchiveOutlines(bytes: Uint8Array): Promise<ZoneOutline[]> {
  const files = (await readArchive(bytes)).filter(({ name }) => !REDUNDANT_GREEN_FILE_PATTERN.test(name));
  const outlinesByCode = new Map<string, ZoneOutline>();
  for (const { data } of files) {
    // The outlines of one area can take a whole frame, so each file gets its own task.
    await yieldToEventLoop();
    for (const outline of listZoneOutlines(parseCapMessage(data))) outlinesByCode.set(outline.code, outline);
  }
  return [...outlinesByCode.values()];
}
