import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import type { AqiRating } from "@/domain/air-quality";
import { AppText, SpokenGroup } from "../ui";
import { getRatingColor } from "./bandColors";

interface RatingRowProps {
  rating: AqiRating;
  title: string;
  value: string;
  subtitle?: string;
  spokenLabel: string;
}

/** A row below a chart, marked with the colour of its band. */
export function RatingRow({ rating, title, value, subtitle, spokenLabel }: RatingRowProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <SpokenGroup label={spokenLabel} className="flex-row gap-3 py-2">
      <View className="my-1 w-1 rounded-full" style={{ backgroundColor: getRatingColor(rating) }} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText weight="medium" className={isCompact ? "shrink" : "flex-1"}>
            {title}
          </AppText>
          <AppText variant="secondary">{value}</AppText>
        </View>
        {subtitle !== undefined && <AppText variant="label">{subtitle}</AppText>}
      </View>
    </SpokenGroup>
  );
}
