import { groups } from "d3-array";
import { useState, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { Normals, SpellKind, SpellYear } from "@/domain/climate";
import type { IsoDate } from "@/types";
import { Card, ChipGroup, RowList } from "../../ui";
import { SpellRow } from "./SpellRow";
import { SPELL_COLORS } from "./spellColors";
import { MonthScale, SpellYearRow } from "./SpellYearRow";

function getDecade(year: number): number {
  return year - (year % 10);
}

interface SpellYearsCardProps {
  kind: SpellKind;
  /** Oldest first, and not empty. */
  years: SpellYear[];
  normals: Normals;
  onSelectDate(date: IsoDate): void;
}

/** A decade of years, newest first. A year expands to its spells. */
export function SpellYearsCard({ kind, years, normals, onSelectDate }: SpellYearsCardProps): ReactNode {
  const { t } = useLocalization();
  const newestFirst = [...years].reverse();
  const [decade, setDecade] = useState(getDecade(newestFirst[0].year));
  const [expandedYear, setExpandedYear] = useState<number | null>(null);
  const decadeOptions = groups(newestFirst, ({ year }) => getDecade(year)).map(([value]) => ({
    value,
    label: t("useful.waves.decade", { year: value }),
  }));
  return (
    <Card title={t("useful.waves.yearByYear")}>
      <ChipGroup<number> isScrollable options={decadeOptions} selectedValue={decade} onSelect={setDecade} />
      <MonthScale />
      <RowList>
        {newestFirst
          .filter(({ year }) => getDecade(year) === decade)
          .map(({ year, spells }) => (
            <SpellYearRow
              key={year}
              year={year}
              spells={spells}
              spokenLabel={t(`useful.waves.${kind}.inYear`, { count: spells.length, year })}
              color={SPELL_COLORS[kind]}
              isExpanded={year === expandedYear}
              onPress={() => setExpandedYear(year === expandedYear ? null : year)}
            >
              {spells.map((spell) => (
                <SpellRow
                  key={spell.startDate}
                  kind={kind}
                  spell={spell}
                  normals={normals}
                  onPress={() => onSelectDate(spell.startDate)}
                />
              ))}
            </SpellYearRow>
          ))}
      </RowList>
    </Card>
  );
}
