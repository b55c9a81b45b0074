import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { AnnualAirReport } from "@/domain/air-quality";
import { colors } from "@/theme";
import { ValueTile } from "../ui";
import { formatAnnualAirValue } from "./formatAnnualAirValue";

interface AnnualAirExtremesProps {
  metric: AnnualAirReport["metric"];
  extremes: NonNullable<AnnualAirReport["extremes"]>;
}

export function AnnualAirExtremes({ metric, extremes }: AnnualAirExtremesProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  return (
    <View className={isCompact ? "gap-3" : "grow flex-row gap-3"}>
      {(["lowest", "highest"] as const).map((rank) => (
        <View key={rank} className={isCompact ? undefined : "flex-1"}>
          <ValueTile
            title={t(`airQuality.annual.${rank}`)}
            value={String(extremes[rank].year)}
            detail={buildPhrase((formatter) =>
              formatAnnualAirValue(metric, extremes[rank].value, formatter, t),
            )}
            detailColor={rank === "lowest" ? colors.green : colors.coral}
          />
        </View>
      ))}
    </View>
  );
}
