import { z } from "zod";
import { stationObservationSchema, weatherStationSchema, type WeatherStation } from "@/types/stations";
import { convertRowsToColumns, createColumnsSchema, defineTable, type RecordRef } from "../storage";

export type StationNetwork = "airport" | "national";

const stationReportSchema = z.object({
  checkedAt: z.number(),
  /** Null when no station of the network reports near the site. */
  observation: stationObservationSchema.nullable(),
});

const stationReportTable = defineTable({
  name: "stationReport",
  category: "cache",
  schema: stationReportSchema,
});

/** Each network has its own record, so that a slow or failing one never holds back the other. */
export function getStationReportRef(
  siteId: string,
  network: StationNetwork,
): RecordRef<z.infer<typeof stationReportSchema>> {
  return stationReportTable.getRef({ siteId, id: network });
}

export interface StationList {
  fetchedAt: number;
  stations: WeatherStation[];
}

/** Per provider: one record with all its stations, and one for each site with the nearest few. */
export const stationListTable = defineTable<StationList>({
  name: "stationList",
  category: "cache",
  schema: z.object({ fetchedAt: z.number(), stations: createColumnsSchema(weatherStationSchema) }),
  serialize: (list) => ({ ...list, stations: convertRowsToColumns(weatherStationSchema, list.stations) }),
});
