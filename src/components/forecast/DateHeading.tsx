import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { capitalizeText } from "@/i18n";
import type { IsoDate } from "@/types";
import { AppText } from "../ui";

interface DateHeadingProps {
  date: IsoDate;
  today: IsoDate;
  variant: "cardTitle" | "detailTitle";
  className: string;
}

/** "Tomorrow" or the weekday, followed by the date. */
export function DateHeading({ date, today, variant, className }: DateHeadingProps): ReactNode {
  const { display } = useLocalization();
  return (
    <View
      accessible
      accessibilityRole="header"
      className={`flex-row flex-wrap items-baseline gap-x-2.5 ${className}`}
    >
      <AppText variant={variant}>{capitalizeText(display.formatRelativeDate(date, today))}</AppText>
      <AppText variant="secondary">{display.formatDate(date, "dayMonth")}</AppText>
    </View>
  );
}
