import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import type { AnnualMetric, AnnualReport } from "@/domain/climate";
import { colors } from "@/theme";
import { isPresent } from "@/utils";
import { Grid, ValueTile } from "../../ui";
import { ANNUAL_METRIC_STYLES } from "./annualMetrics";
import { describeAnnualValue } from "./annualUnits";

interface AnnualExtremesProps {
  metric: AnnualMetric;
  report: AnnualReport;
}

export function AnnualExtremes({ metric, report }: AnnualExtremesProps): ReactNode {
  const localization = useLocalization();
  const { isCompact } = useLayout();
  const { unit, color, belowColor = colors.secondary } = ANNUAL_METRIC_STYLES[metric];
  return (
    <Grid columnCount={isCompact ? 1 : 2}>
      {(["highest", "lowest"] as const).map((rank) => {
        const extreme = report[rank];
        if (!isPresent(extreme?.value)) return null;
        return (
          <ValueTile
            key={rank}
            title={localization.t(`useful.annual.${rank}.${unit}`)}
            value={String(extreme.year)}
            detail={describeAnnualValue(unit, extreme.value, localization)}
            detailColor={rank === "highest" ? color : belowColor}
          />
        );
      })}
    </Grid>
  );
}
