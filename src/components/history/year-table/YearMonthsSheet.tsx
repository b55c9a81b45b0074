import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { getMonthIndex, type MetricYear } from "@/domain/climate";
import { mapPhrase } from "@/i18n/mapPhrase";
import type { IsoDate } from "@/types";
import { AppText, Sheet } from "../../ui";
import { MonthPicker } from "../pickers/MonthPicker";
import type { TileAppearance } from "../pickers/PickerTile";
import type { YearTableModel } from "./yearTableModel";

interface YearMonthsSheetProps {
  row: MetricYear;
  model: YearTableModel;
  lastDate: IsoDate;
  onSelectMonth(yearMonth: string): void;
  onClose(): void;
}

/** A row of the table with its months large enough to read and to tap. */
export function YearMonthsSheet({
  row,
  model,
  lastDate,
  onSelectMonth,
  onClose,
}: YearMonthsSheetProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const total = row.value === null ? null : model.describeYear(row.value);

  function getAppearance(yearMonth: string): TileAppearance {
    const value = row.months[getMonthIndex(yearMonth)];
    return value === null
      ? { value: buildPhrase((formatter) => formatter.formatNumber(null)) }
      : { value: model.describeValue(value), ...model.getCellColors(value) };
  }

  return (
    <Sheet title={String(row.year)} onClose={onClose}>
      {total && (
        <AppText
          variant="secondary"
          className="-mt-2"
          phrase={mapPhrase(total, (value) => t("history.table.wholeYear", { value }))}
        />
      )}
      <MonthPicker
        year={row.year}
        lastDate={lastDate}
        getAppearance={getAppearance}
        onSelect={onSelectMonth}
      />
    </Sheet>
  );
}
