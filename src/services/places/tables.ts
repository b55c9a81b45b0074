import { z } from "zod";
import { placeSchema, siteSchema } from "@/types";
import { isKnownTimeZone } from "@/utils";
import { defineTable } from "../storage";

/** A fixed id, so that a widget linked to the current location follows it. */
export const CURRENT_LOCATION_PLACE_ID = "current";

/** One record per site. */
export const siteTable = defineTable({
  name: "site",
  category: "user",
  schema: siteSchema.refine((site) => isKnownTimeZone(site.timezone), "timezone must be an IANA name"),
});

/** One record per place id, so that a corrupt value costs one place. */
export const placeTable = defineTable({ name: "place", category: "user", schema: placeSchema });

export const selectedPlaceIdTable = defineTable({
  name: "selectedPlaceId",
  category: "device",
  schema: z.string(),
});
