import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { FIRST_HISTORY_YEAR, getRecordsOfDate, type DateRecords } from "@/domain/climate";
import { describeRecords } from "@/i18n/describeRecords";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { getYear } from "@/utils";
import { AppText, Card, Touchable } from "../../ui";

interface DateRecordsCardProps {
  date: IsoDate;
  records: DateRecords;
  /** Fills the height of a `Grid` row. */
  isStretched?: boolean;
  onSelectDate(date: IsoDate): void;
}

/** The records for the month and day of `date`. Each opens its own day. */
export function DateRecordsCard({
  date,
  records,
  isStretched,
  onSelectDate,
}: DateRecordsCardProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const { isCompact } = useLayout();
  const recordSet = getRecordsOfDate(records, date);
  return (
    <Card
      isStretched={isStretched}
      title={t("history.records.title", {
        date: display.formatDate(date, "dayMonth"),
        year: FIRST_HISTORY_YEAR,
      })}
    >
      <View className={`grow gap-1.5 ${isCompact ? "" : "flex-row"}`}>
        {describeRecords(recordSet, localization).map((record) => (
          <Touchable
            key={record.kind}
            accessibilityLabel={record.spokenLabel}
            onPress={() => onSelectDate(record.date)}
            className={`items-center justify-center rounded-xl bg-raised py-2.5 ${isCompact ? "" : "flex-1"}`}
          >
            <AppText variant="caption" color={colors.secondary} className="text-center">
              {record.label}
            </AppText>
            <AppText variant="cardTitle" color={record.color}>
              {record.value}
            </AppText>
            <AppText variant="secondary" color={colors.primary}>
              {getYear(record.date)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
