import { useServices } from "@/contexts";
import type { Spell, SpellKind } from "@/domain/climate";
import { manifestTable, spellsTable } from "@/services/climate";
import type { Site } from "@/types";
import { useRecord } from "../useStoredQuery";
import { useClimateQuery } from "./useClimateQuery";

/** Returns the stored spells at once and adds the latest days to them. Null until every year is stored. */
export function useSpells(site: Site): Record<SpellKind, Spell[]> | null | undefined {
  const { climate } = useServices();
  const stored = useRecord(spellsTable.getRef({ siteId: site.id }));
  const refreshed = useClimateQuery({
    key: ["spells"],
    siteId: site.id,
    tables: [manifestTable],
    loadData: () => climate.refreshSpells(site),
  });
  return stored ?? refreshed;
}
