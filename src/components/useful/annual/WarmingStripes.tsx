import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { AnnualValue } from "@/domain/climate";
import { stripeColors } from "@/theme";
import { AppText } from "../../ui";

interface WarmingStripesProps {
  /** Without years, only the background is drawn. */
  years: AnnualValue[];
  /** The stripes grow to fill a stretched card. */
  minHeight: number;
  /** Labels the first and the last year. */
  hasYearLabels?: boolean;
}

/** One stripe per year, from blue for the coldest to red for the warmest. The text beside it says its message. */
export function WarmingStripes({ years, minHeight, hasYearLabels = false }: WarmingStripesProps): ReactNode {
  const [lowestC = 0, highestC = 0] = extent(years, ({ value }) => value);
  const stepC = (highestC - lowestC) / (stripeColors.length - 1);
  const getColor = scaleLinear<string>(
    stripeColors.map((_, index) => lowestC + index * stepC),
    stripeColors,
  );
  return (
    <View aria-hidden className="grow gap-1">
      <View className="grow flex-row overflow-hidden rounded-xl bg-raised" style={{ minHeight }}>
        {years.map(({ year, value }) => (
          <View
            key={year}
            style={{ flex: 1, backgroundColor: value === null ? undefined : getColor(value) }}
          />
        ))}
      </View>
      {hasYearLabels && (
        <View className="flex-row justify-between">
          <AppText variant="caption">{years.at(0)?.year}</AppText>
          <AppText variant="caption">{years.at(-1)?.year}</AppText>
        </View>
      )}
    </View>
  );
}
