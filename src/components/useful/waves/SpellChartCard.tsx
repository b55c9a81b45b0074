import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import {
  DAY_THRESHOLDS,
  FIRST_HISTORY_YEAR,
  SPELL_RULES,
  type AnnualReport,
  type SpellKind,
} from "@/domain/climate";
import { colors } from "@/theme";
import { ChartCard } from "../../charts";
import { AppText } from "../../ui";
import { buildAnnualChart } from "../annual/buildAnnualChart";
import { describeTrend } from "../annual/describeTrend";
import { useChartHeight } from "../useChartHeight";
import { SPELL_COLORS } from "./spellColors";

interface SpellChartCardProps {
  kind: SpellKind;
  spellCount: number;
  /** The number of days that each year's spells lasted. */
  report: AnnualReport;
}

export function SpellChartCard({ kind, spellCount, report }: SpellChartCardProps): ReactNode {
  const localization = useLocalization();
  const { t, buildPhrase } = localization;
  const height = useChartHeight();
  const definition = buildPhrase((formatter) =>
    t(`useful.waves.${kind}.definition`, {
      dayCount: SPELL_RULES[kind].minDayCount,
      rain: formatter.formatRain(DAY_THRESHOLDS.rainyMm),
    }),
  );
  const style = { unit: "days", color: SPELL_COLORS[kind], label: t("useful.waves.daysPerYear") } as const;
  return (
    <ChartCard
      title={t(`useful.waves.${kind}.total`, { count: spellCount, year: FIRST_HISTORY_YEAR })}
      subtitle={definition}
      chart={{ ...buildAnnualChart(report, style, localization), height }}
    >
      {spellCount > 0 && (
        <AppText
          variant="secondary"
          color={colors.primary}
          phrase={describeTrend(report, "days", localization)}
        />
      )}
    </ChartCard>
  );
}
