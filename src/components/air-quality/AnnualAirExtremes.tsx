import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import type { AnnualAirReport } from "@/domain/air-quality";
import type { AnnualValue } from "@/domain/climate";
import { colors } from "@/theme";
import type { AnnualAirMetric } from "@/types/airQuality";
import { AppText, Card, Grid, SpokenGroup } from "../ui";
import { formatAnnualAirValue } from "./formatAnnualAirValue";

interface AnnualAirExtremesProps {
  report: AnnualAirReport;
}

export function AnnualAirExtremes({ report: { metric, extremes } }: AnnualAirExtremesProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  if (!extremes) return null;
  return (
    <Grid columnCount={isCompact ? 1 : 2}>
      <YearTile
        title={t("airQuality.annual.lowest")}
        metric={metric}
        color={colors.green}
        {...extremes.lowest}
      />
      <YearTile
        title={t("airQuality.annual.highest")}
        metric={metric}
        color={colors.coral}
        {...extremes.highest}
      />
    </Grid>
  );
}

interface YearTileProps extends AnnualValue {
  title: string;
  metric: AnnualAirMetric;
  color: string;
}

function YearTile({ title, metric, color, year, value }: YearTileProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const formattedValue = buildPhrase((formatter) => formatAnnualAirValue(metric, value, formatter, t));
  return (
    <Card isStretched>
      <SpokenGroup
        label={t("airQuality.namedValue", { name: title, value: `${year}, ${formattedValue.spoken}` })}
      >
        <AppText variant="secondary">{title}</AppText>
        <AppText variant="value">{year}</AppText>
        <AppText color={color}>{formattedValue.text}</AppText>
      </SpokenGroup>
    </Card>
  );
}
