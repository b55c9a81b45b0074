import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import type { AnnualAirReport } from "@/domain/air-quality";
import { colors } from "@/theme";
import { Grid, ValueTile } from "../ui";
import { formatAnnualAirValue } from "./formatAnnualAirValue";

interface AnnualAirExtremesProps {
  report: AnnualAirReport;
}

export function AnnualAirExtremes({ report: { metric, extremes } }: AnnualAirExtremesProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  if (!extremes) return null;
  return (
    <Grid columnCount={isCompact ? 1 : 2}>
      {(["lowest", "highest"] as const).map((rank) => (
        <ValueTile
          key={rank}
          title={t(`airQuality.annual.${rank}`)}
          value={String(extremes[rank].year)}
          detail={buildPhrase((formatter) =>
            formatAnnualAirValue(metric, extremes[rank].value, formatter, t),
          )}
          detailColor={rank === "lowest" ? colors.green : colors.coral}
        />
      ))}
    </Grid>
  );
}
