import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { findLongestSpell, getSpellEndDate, type Spell, type SpellKind } from "@/domain/climate";
import { Grid, ValueTile } from "../../ui";
import { describeDateRange } from "../describeDateRange";
import { SPELL_COLORS } from "./spellColors";

interface SpellHighlightsProps {
  kind: SpellKind;
  /** Oldest first. */
  spells: Spell[];
}

export function SpellHighlights({ kind, spells }: SpellHighlightsProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const isStacked = useLayout().isNarrow;
  const longest = findLongestSpell(spells);
  const latest = spells.at(-1);
  if (!longest || !latest) return null;

  function renderTile(title: string, spell: Spell): ReactNode {
    return (
      <ValueTile
        title={title}
        value={t("history.dayCount", { count: spell.dayCount })}
        detail={describeDateRange(
          { startDate: spell.startDate, endDate: getSpellEndDate(spell) },
          localization,
          "dateShort",
        )}
        detailColor={SPELL_COLORS[kind]}
      />
    );
  }

  return (
    <Grid columnCount={isStacked ? 1 : 2}>
      {renderTile(t("useful.waves.longest"), longest)}
      {renderTile(t("useful.waves.latest"), latest)}
    </Grid>
  );
}
