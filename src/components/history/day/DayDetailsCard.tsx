import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { DATASET_VARIABLES, HistoryDay } from "@/domain/climate";
import type { QuantityKind } from "@/domain/units";
import { colors } from "@/theme";
import { HOUR_MS } from "@/utils";
import { AppText, Card, Grid, IconBadge, SpokenGroup, type IconName } from "../../ui";

type DetailVariable = (typeof DATASET_VARIABLES.extended)[number];

const DETAIL_STYLES: Record<DetailVariable, { icon: IconName; color: string; kind: QuantityKind | "hours" }> =
  {
    sunshineHours: { icon: "white-balance-sunny", color: colors.amber, kind: "hours" },
    cloudCoverPercent: { icon: "cloud-outline", color: colors.secondary, kind: "percent" },
    windMaxKmh: { icon: "weather-windy", color: colors.green, kind: "wind" },
    gustMaxKmh: { icon: "windsock", color: colors.green, kind: "wind" },
    snowfallCm: { icon: "snowflake", color: colors.violet, kind: "snow" },
    soilMoisturePercent: { icon: "sprout-outline", color: colors.lime, kind: "percent" },
  };

interface DayDetailsCardProps {
  day: HistoryDay;
}

export function DayDetailsCard({ day }: DayDetailsCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const isStacked = useLayout().isNarrow;
  return (
    <Card isStretched title={t("history.details.title")}>
      <Grid columnCount={isStacked ? 1 : 2}>
        {(Object.keys(DETAIL_STYLES) as DetailVariable[]).map((variable) => {
          const { icon, color, kind } = DETAIL_STYLES[variable];
          const value = day[variable];
          const label = t(`history.details.${variable}`);
          const { text, spoken } = buildPhrase((formatter) => {
            if (value === null) return formatter.formatNumber(null);
            return kind === "hours"
              ? formatter.formatDuration(value * HOUR_MS)
              : formatter.formatQuantity(kind, value);
          });
          return (
            <SpokenGroup
              key={variable}
              label={`${label}: ${spoken}`}
              className="flex-row items-center gap-2.5"
            >
              <IconBadge name={icon} color={color} />
              <View className="flex-1">
                <AppText variant="caption">{label}</AppText>
                <AppText weight="medium">{text}</AppText>
              </View>
            </SpokenGroup>
          );
        })}
      </Grid>
    </Card>
  );
}
