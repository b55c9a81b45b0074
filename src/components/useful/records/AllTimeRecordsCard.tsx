import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { FIRST_HISTORY_YEAR, type RecordKind, type RecordSet } from "@/domain/climate";
import { describeRecords } from "@/i18n/describeRecords";
import type { IsoDate } from "@/types";
import { AppText, Card, IconBadge, RowList, Touchable, type IconName } from "../../ui";

const RECORD_ICONS: Record<RecordKind, IconName> = {
  hottest: "thermometer-high",
  coldest: "snowflake",
  wettest: "weather-pouring",
};

interface AllTimeRecordsCardProps {
  records: RecordSet;
  onSelectDate(date: IsoDate): void;
}

/** The hottest, coldest and wettest day of the whole history. Each opens its own day. */
export function AllTimeRecordsCard({ records, onSelectDate }: AllTimeRecordsCardProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const { isCompact } = useLayout();
  const hasIcons = !useLayout().isNarrow;
  return (
    <Card isStretched title={t("useful.records.allTime", { year: FIRST_HISTORY_YEAR })}>
      <RowList>
        {describeRecords(records, localization).map(({ kind, date, value, color, spokenLabel }) => (
          <Touchable
            key={kind}
            accessibilityLabel={spokenLabel}
            onPress={() => onSelectDate(date)}
            className={isCompact ? "py-2.5" : "flex-row items-center gap-3 py-2.5"}
          >
            {hasIcons && <IconBadge name={RECORD_ICONS[kind]} color={color} />}
            <View className={isCompact ? undefined : "flex-1"}>
              <AppText weight="medium">{t(`useful.records.${kind}`)}</AppText>
              <AppText variant="label">{display.formatDate(date, "date")}</AppText>
            </View>
            <AppText variant="valueSmall" color={color}>
              {value}
            </AppText>
          </Touchable>
        ))}
      </RowList>
    </Card>
  );
}
