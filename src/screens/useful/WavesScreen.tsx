import { useState, type ReactNode } from "react";
import { HistoryCredit } from "@/components/history";
import { ChipGroup, SkeletonCard } from "@/components/ui";
import { LandscapePanes, SpellChartCard, SpellHighlights, SpellYearsCard } from "@/components/useful";
import { useLocalization } from "@/contexts";
import {
  buildAnnualReport,
  getHistoryYears,
  groupSpellsByYear,
  listAnnualSpellDays,
  SPELL_RULES,
  type Normals,
  type SpellKind,
} from "@/domain/climate";
import { useLocalDate, useMetricYears, useSpells } from "@/hooks/climate";
import type { Site } from "@/types";
import { HistoryBoundary, useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";
import { useOpenDay } from "./useOpenDay";

const SPELL_KINDS = Object.keys(SPELL_RULES) as SpellKind[];
const SKELETON = <SkeletonCard height={360} />;

export function WavesScreen(): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("useful.waves.help");
  const [kind, setKind] = useState<SpellKind>("heatWave");
  return (
    <PlaceScreenLayout title={t("useful.entries.Waves.title")} help={help}>
      {({ site }) => (
        <>
          <ChipGroup<SpellKind>
            isScrollable
            options={SPELL_KINDS.map((value) => ({ value, label: t(`useful.waves.${value}.title`) }))}
            selectedValue={kind}
            onSelect={setKind}
          />
          <HistoryBoundary site={site} requirement={{}} skeleton={SKELETON}>
            {({ normals }) => <SpellCards site={site} kind={kind} normals={normals} />}
          </HistoryBoundary>
        </>
      )}
    </PlaceScreenLayout>
  );
}

interface SpellCardsProps {
  site: Site;
  kind: SpellKind;
  normals: Normals;
}

function SpellCards({ site, kind, normals }: SpellCardsProps): ReactNode {
  const openDay = useOpenDay();
  const today = useLocalDate(site);
  const spells = useSpells(site)?.[kind];
  const metricYears = useMetricYears(site, kind === "drySpell" ? "rain" : "meanTemperature");
  if (!spells || !metricYears) return SKELETON;

  const years = groupSpellsByYear(spells, getHistoryYears(today));
  const report = buildAnnualReport(listAnnualSpellDays(years, metricYears));
  return (
    <>
      <LandscapePanes
        primary={
          <>
            <SpellChartCard kind={kind} spellCount={spells.length} report={report} />
            <SpellHighlights kind={kind} spells={spells} />
          </>
        }
        secondary={
          spells.length > 0 && (
            <SpellYearsCard kind={kind} years={years} normals={normals} onSelectDate={openDay} />
          )
        }
      />
      <HistoryCredit />
    </>
  );
}
