import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { findLongestSpell, type Spell, type SpellKind } from "@/domain/climate";
import { useIsRowStacked } from "../../forecast/useIsRowStacked";
import { Grid, ValueTile } from "../../ui";
import { SPELL_COLORS } from "./spellColors";

interface SpellHighlightsProps {
  kind: SpellKind;
  /** Oldest first. */
  spells: Spell[];
}

export function SpellHighlights({ kind, spells }: SpellHighlightsProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const isStacked = useIsRowStacked();
  const longest = findLongestSpell(spells);
  const latest = spells.at(-1);
  if (!longest || !latest) return null;

  function renderTile(title: string, { dayCount, startDate }: Spell): ReactNode {
    return (
      <ValueTile
        title={title}
        value={t("history.dayCount", { count: dayCount })}
        detail={buildPhrase((formatter) => formatter.formatDate(startDate, "dateShort"))}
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
