import {
  findDepartment,
  findDepartmentByCode,
  findWarningZone,
  getLandZoneCode,
  type ZoneOutline,
} from "@/domain/warnings";
import type { Site } from "@/types";
import type { WarningNotice, WarningZone } from "@/types/warnings";
import { DAY_MS, MINUTE_MS } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { fetchAreaNotices, fetchZoneOutlines, type ZoneNotice } from "../providers/aemet";
import { createRequestThrottle } from "../providers/createRequestThrottle";
import type { KeyedRequest } from "../providers/keyedRequest";
import { fetchVigilanceMap, listDepartmentNotices, type VigilanceMap } from "../providers/meteo-france";
import { createSharedDownload } from "./createSharedDownload";
import { departmentCodeTable, warningReportTable } from "./tables";

/** Long enough for one background run to check every place. */
const SHARED_NOTICES_MAX_AGE_MS = 2 * MINUTE_MS;

interface WarningSource {
  /** Returns null when the site has no zone. */
  findZone(request: KeyedRequest, site: Site): Promise<WarningZone | null>;
  /** Includes the notices for the zone's coast. */
  fetchNotices(request: KeyedRequest, zoneCode: string, isForced?: boolean): Promise<WarningNotice[]>;
}

export function createAemetSource({ clock, store }: CoreServices): WarningSource {
  const shareOutlines = createSharedDownload<ZoneOutline[]>(clock);
  const shareNotices = createSharedDownload<ZoneNotice[]>(clock);
  const throttle = createRequestThrottle(clock);
  return {
    async findZone(request, site) {
      // The outlines come in a 3.4 MB archive, so each site resolves its zone once.
      const report = await store.read(warningReportTable.getRef({ siteId: site.id }));
      if (report) return report.zone;
      return findWarningZone(await shareOutlines("spain", DAY_MS, () => fetchZoneOutlines(request)), site);
    },

    async fetchNotices(request, zoneCode, isForced) {
      const areaCode = zoneCode.slice(0, 2);
      const notices = await shareNotices(areaCode, isForced ? 0 : SHARED_NOTICES_MAX_AGE_MS, async () => {
        await throttle.waitForInterval();
        return fetchAreaNotices(request, areaCode);
      });
      return notices.filter((notice) => getLandZoneCode(notice.zoneCode) === zoneCode);
    },
  };
}

export function createMeteoFranceSource({ clock, store }: CoreServices): WarningSource {
  const shareMap = createSharedDownload<VigilanceMap>(clock);
  return {
    async findZone(_request, site) {
      const chosenCode = await store.read(departmentCodeTable.getRef({ siteId: site.id }));
      return findDepartmentByCode(chosenCode) ?? findDepartment(site);
    },

    async fetchNotices(request, zoneCode, isForced) {
      const map = await shareMap("france", isForced ? 0 : SHARED_NOTICES_MAX_AGE_MS, () =>
        fetchVigilanceMap(request),
      );
      return listDepartmentNotices(map, zoneCode, clock.now());
    },
  };
}
