import {
  computeSpellThresholds,
  findSpells,
  type DailySeries,
  type Spell,
  type SpellKind,
} from "@/domain/climate";
import type { IsoDate } from "@/types";
import { yieldToEventLoop } from "@/utils";
import type { ClimateContext } from "./ClimateContext";
import { spellsTable, type StoredSpells } from "./tables";

async function findSpellsInTasks(series: DailySeries, kind: SpellKind): Promise<Spell[]> {
  await yieldToEventLoop();
  const thresholds = computeSpellThresholds(series, kind);
  await yieldToEventLoop();
  return findSpells(series, kind, thresholds);
}

/**
 * Recomputes the stored spells if the archive has changed. It reads every decade, so it runs when a screen
 * shows spells and not with the daily update. Returns null until every year is stored.
 */
export async function refreshSpells(
  { store, repository }: ClimateContext,
  siteId: string,
  today: IsoDate,
): Promise<StoredSpells | null> {
  const chunks = await repository.listDatasetChunks(siteId, "core", today);
  const states = (await repository.getManifest(siteId)).chunks;
  if (!chunks.every(({ id }) => states[id])) return null;

  const ref = spellsTable.getRef({ siteId });
  const revision = chunks.map(({ id }) => states[id]?.updatedDate).join();
  const stored = await store.read(ref);
  if (stored?.revision === revision) return stored;

  const series = await repository.getSeries(siteId, chunks);
  if (!series) return null;
  const spells = {
    revision,
    heatWave: await findSpellsInTasks(series, "heatWave"),
    coldWave: await findSpellsInTasks(series, "coldWave"),
    drySpell: await findSpellsInTasks(series, "drySpell"),
  };
  await store.write(ref, spells);
  return spells;
}
