import { z } from "zod";
import type { Instant } from "@/types";
import type { Phenomenon, WarningNotice, WarningPeriod } from "@/types/warnings";
import { ProviderError } from "../../http";
import type { KeyedRequest } from "../keyedRequest";
import { buildRequest } from "./buildRequest";

const LEVELS_BY_COLOR_ID = { 1: null, 2: "yellow", 3: "orange", 4: "red" } as const;

const PHENOMENA_BY_ID: Partial<Record<string, Phenomenon>> = {
  1: "wind",
  2: "rainFlood",
  3: "storm",
  4: "flood",
  5: "snowIce",
  6: "heat",
  7: "cold",
  8: "avalanche",
  9: "coastal",
};

/** The coast of a département is a domain of its own, whose id has this suffix. */
const COAST_SUFFIX = "10";

const instantSchema = z.iso.datetime({ offset: true }).transform(Date.parse);
const colorIdSchema = z.literal([1, 2, 3, 4]);

const intervalSchema = z
  .object({ begin_time: instantSchema, end_time: instantSchema, color_id: colorIdSchema })
  .refine((interval) => interval.begin_time <= interval.end_time);

const phenomenonItemSchema = z.object({
  phenomenon_id: z.string().regex(/^\d+$/),
  phenomenon_max_color_id: colorIdSchema,
  timelaps_items: z.array(intervalSchema),
});

/** A département and its coast. A colour that none of their phenomena has means that a warning is missing. */
const departmentSchema = z
  .array(z.object({ max_color_id: colorIdSchema, phenomenon_items: z.array(phenomenonItemSchema) }))
  .refine((domains) => {
    const items = domains.flatMap((domain) => domain.phenomenon_items);
    return domains.every((domain) =>
      items.some((item) => item.phenomenon_max_color_id >= domain.max_color_id),
    );
  });

const daySchema = z.object({
  begin_validity_time: instantSchema,
  end_validity_time: instantSchema,
  // The content of a domain is validated when it is read: a site needs two of about 120.
  timelaps: z.object({ domain_ids: z.array(z.looseObject({ domain_id: z.string() })) }),
});

const responseSchema = z.object({
  product: z.object({ update_time: instantSchema, periods: z.array(daySchema) }),
});

/** The warnings of every département, for today and usually tomorrow. */
export type VigilanceMap = z.infer<typeof responseSchema>["product"];

type Day = z.infer<typeof daySchema>;
type PhenomenonItem = z.infer<typeof phenomenonItemSchema>;

export function fetchVigilanceMap(request: KeyedRequest): Promise<VigilanceMap> {
  return request.http.getJson({
    ...buildRequest(request, "/DPVigilance/v1/cartevigilance/encours"),
    parse: parseVigilanceMap,
  });
}

export function parseVigilanceMap(body: unknown): VigilanceMap {
  return responseSchema.parse(body).product;
}

/** Lists the notices of a département and its coast. Throws when the map says nothing about it at `now`. */
export function listDepartmentNotices(
  map: VigilanceMap,
  departmentCode: string,
  now: Instant,
): WarningNotice[] {
  if (!map.periods.some((day) => day.end_validity_time > now))
    throw new ProviderError("meteoFrance", "invalidResponse");
  return map.periods.flatMap((day) =>
    listPhenomenonItems(day, departmentCode).flatMap((item) =>
      listPeriods(item, day).map((period) => ({
        ...period,
        phenomenon: PHENOMENA_BY_ID[item.phenomenon_id] ?? "other",
        issuedAt: map.update_time,
        description: null,
      })),
    ),
  );
}

function listPhenomenonItems({ timelaps }: Day, departmentCode: string): PhenomenonItem[] {
  const land = timelaps.domain_ids.find(({ domain_id }) => domain_id === departmentCode);
  const coasts = timelaps.domain_ids.filter(({ domain_id }) => domain_id === departmentCode + COAST_SUFFIX);
  const { data: domains } = departmentSchema.safeParse([land, ...coasts]);
  if (!domains) throw new ProviderError("meteoFrance", "invalidResponse");
  return domains.flatMap((domain) => domain.phenomenon_items);
}

function listPeriods({ timelaps_items, phenomenon_max_color_id }: PhenomenonItem, day: Day): WarningPeriod[] {
  // A river flood has a colour but no intervals: it lasts the whole day.
  const intervals = timelaps_items.some(({ color_id }) => color_id >= phenomenon_max_color_id)
    ? timelaps_items
    : [
        {
          begin_time: day.begin_validity_time,
          end_time: day.end_validity_time,
          color_id: phenomenon_max_color_id,
        },
      ];
  return intervals.flatMap(({ begin_time: start, end_time: end, color_id }) => {
    const level = LEVELS_BY_COLOR_ID[color_id];
    return level && start < end ? { level, start, end } : [];
  });
}
