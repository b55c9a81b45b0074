import type { SpellKind } from "@/domain/climate";
import { colors } from "@/theme";

export const SPELL_COLORS: Record<SpellKind, string> = {
  heatWave: colors.coral,
  coldWave: colors.blue,
  drySpell: colors.amber,
};
