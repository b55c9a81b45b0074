import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import type { YearRange } from "@/domain/climate";
import { Grid, useMeasuredWidth } from "../../ui";
import { PickerTile } from "./PickerTile";

/** The width at text size 1 from which a decade fits one row. */
const SINGLE_ROW_MIN_WIDTH = 520;

interface YearPickerProps extends YearRange {
  selectedYear?: number;
  onSelect(year: number): void;
}

/** Every year as one tap, in blocks of a decade from the newest. */
export function YearPicker({ startYear, endYear, selectedYear, onSelect }: YearPickerProps): ReactNode {
  const { isCompact, windowWidth, textScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(windowWidth);
  const narrowColumnCount = isCompact ? 2 : 5;
  const columnCount = width / textScale >= SINGLE_ROW_MIN_WIDTH ? 10 : narrowColumnCount;
  const decadeStarts = range(startYear - (startYear % 10), endYear + 1, 10).reverse();
  return (
    <View onLayout={handleLayout} className="gap-3">
      {decadeStarts.map((decadeStart) => (
        <Grid key={decadeStart} columnCount={columnCount} gap={4}>
          {range(Math.max(startYear, decadeStart), Math.min(endYear + 1, decadeStart + 10)).map((year) => (
            <PickerTile
              key={year}
              label={String(year)}
              isSelected={year === selectedYear}
              onPress={() => onSelect(year)}
            />
          ))}
        </Grid>
      ))}
    </View>
  );
}
