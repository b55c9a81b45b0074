import { z } from "zod";
import type { Instant, Measurement } from "@/types";
import { roundTo } from "@/utils";
import type { HttpClient, HttpRequest } from "../../http";

const KMH_PER_KNOT = 1.852;

const NAME_EXPANSIONS: [RegExp, string][] = [
  [/(\s+(Intl|Arpt|Ap|Muni|Rgnl|Exec|Natl))+$/, " Airport"],
  [/\s+(AB|AFB|NAS|AAF)$/, " Air Base"],
  [/\bFld\b/, "Field"],
  [/\bCnty\b/, "County"],
  [/\s*\/\s*/g, " "],
];

const rowSchema = z.object({
  icaoId: z.string(),
  name: z.string().nullish(),
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  elev: z.number().nullish(),
  obsTime: z.number(),
  temp: z.number().nullish(),
  wspd: z.number().nullish(),
  wdir: z.union([z.number(), z.string()]).nullish(),
  altim: z.number().nullish(),
  slp: z.number().nullish(),
  rawOb: z.string(),
});

export interface AirportReport {
  /** The ICAO code. */
  stationId: string;
  /** For example "Sevilla Airport". */
  name: string;
  lat: number;
  lon: number;
  elevationM: Measurement;
  time: Instant;
  tempC: Measurement;
  windKmh: Measurement;
  /** Null for a variable wind too. */
  windDirectionDeg: Measurement;
  pressureHPa: Measurement;
  rawText: string;
}

interface ReportPage {
  reports: AirportReport[];
  /** The number of rows in the response, those that `reports` omits included. */
  rowCount: number;
}

export type RequestOptions = Pick<HttpRequest<unknown, ReportPage>, "signal" | "beforeAttempt">;

export function fetchReportPage(
  http: HttpClient,
  params: Record<string, string | number>,
  options: RequestOptions,
): Promise<ReportPage> {
  return http.getJson({
    ...options,
    providerId: "metar",
    url: "/api/data/metar",
    params: { ...params, format: "json" },
    parse: parseReportPage,
  });
}

/** `body` is null for a 204. Omits rows whose station has no position, which the provider can write as −99.99. */
export function parseReportPage(body: unknown): ReportPage {
  const rows = z.array(rowSchema).parse(body ?? []);
  const reports = rows.flatMap(({ lat, lon, ...row }): AirportReport[] => {
    if (lat == null || lon == null || Math.abs(lat) > 90) return [];
    return [
      {
        stationId: row.icaoId,
        name: expandAirportName(row.name ?? "") || row.icaoId,
        lat,
        lon,
        elevationM: row.elev ?? null,
        time: row.obsTime * 1000,
        tempC: row.temp ?? null,
        windKmh: row.wspd == null ? null : roundTo(row.wspd * KMH_PER_KNOT, 1),
        windDirectionDeg: typeof row.wdir === "number" ? row.wdir : null,
        pressureHPa: row.slp ?? row.altim ?? null,
        rawText: row.rawOb,
      },
    ];
  });
  return { reports, rowCount: rows.length };
}

/** Turns "Singapore/Changi Intl, 4, SG" into "Singapore Changi Airport". */
function expandAirportName(providerName: string): string {
  const [name] = providerName.split(",");
  return NAME_EXPANSIONS.reduce(
    (text, [pattern, expansion]) => text.replace(pattern, expansion),
    name.trim(),
  );
}
