import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { FIRST_HISTORY_YEAR, getRecordsOfDate, type DateRecords } from "@/domain/climate";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { getYear } from "@/utils";
import { AppText, Card, Grid, Touchable } from "../../ui";

const RECORD_STYLES = [
  { kind: "hottest", quantity: "temperature", color: colors.coral, options: { decimalCount: 1 } },
  { kind: "coldest", quantity: "temperature", color: colors.blue, options: { decimalCount: 1 } },
  { kind: "wettest", quantity: "rain", color: colors.cyan, options: {} },
] as const;

interface DateRecordsCardProps {
  date: IsoDate;
  records: DateRecords;
  onSelectDate(date: IsoDate): void;
}

/** The records for the month and day of `date`. Each opens its own day. */
export function DateRecordsCard({ date, records, onSelectDate }: DateRecordsCardProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const { isCompact } = useLayout();
  const recordSet = getRecordsOfDate(records, date);
  return (
    <Card
      title={t("history.records.title", {
        date: display.formatDate(date, "dayMonth"),
        year: FIRST_HISTORY_YEAR,
      })}
    >
      <Grid columnCount={isCompact ? 1 : 3} gap={6}>
        {RECORD_STYLES.map(({ kind, quantity, color, options }) => {
          const record = recordSet[kind];
          // A date on which it has never rained has no wettest year.
          if (!record || (kind === "wettest" && record.value === 0)) return null;
          const label = t(`history.records.${kind}`);
          return (
            <Touchable
              key={kind}
              accessibilityLabel={`${label}: ${spoken.formatQuantity(quantity, record.value, options)}, ${spoken.formatDate(record.date, "date")}`}
              onPress={() => onSelectDate(record.date)}
              className="grow items-center rounded-xl bg-raised py-2.5"
            >
              <AppText variant="caption" color={colors.secondary} className="text-center">
                {label}
              </AppText>
              <AppText variant="cardTitle" color={color}>
                {display.formatQuantity(quantity, record.value, options)}
              </AppText>
              <AppText variant="secondary" color={colors.primary}>
                {getYear(record.date)}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
    </Card>
  );
}
