import { range } from "d3-array";
import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { buildYearMonth } from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import type { IsoDate } from "@/types";
import { getYearMonth } from "@/utils";
import { Grid } from "../../ui";
import { PickerTile, type TileAppearance } from "./PickerTile";

interface MonthPickerProps {
  year: number;
  /** Later months are disabled. */
  lastDate: IsoDate;
  /** `yearMonth` is `YYYY-MM`. */
  getAppearance(yearMonth: string): TileAppearance;
  onSelect(yearMonth: string): void;
}

export function MonthPicker({ year, lastDate, getAppearance, onSelect }: MonthPickerProps): ReactNode {
  const { display, spoken } = useLocalization();
  const { isCompact } = useLayout();
  return (
    <Grid columnCount={isCompact ? 2 : 3} gap={6}>
      {range(12).map((monthIndex) => {
        const yearMonth = buildYearMonth(year, monthIndex);
        const firstDate = `${yearMonth}-01`;
        return (
          <PickerTile
            key={yearMonth}
            label={{
              text: capitalizeText(display.formatDate(firstDate, "monthShort")),
              spoken: spoken.formatDate(firstDate, "monthYear"),
            }}
            isDisabled={yearMonth > getYearMonth(lastDate)}
            onPress={() => onSelect(yearMonth)}
            {...getAppearance(yearMonth)}
          />
        );
      })}
    </Grid>
  );
}
