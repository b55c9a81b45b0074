import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import type { YearRange } from "@/domain/climate";
import { Grid } from "../../ui";
import { PickerTile } from "./PickerTile";

interface YearPickerProps extends YearRange {
  selectedYear?: number;
  onSelect(year: number): void;
}

/** Every year as one tap, in blocks of a decade from the newest. */
export function YearPicker({ startYear, endYear, selectedYear, onSelect }: YearPickerProps): ReactNode {
  const { isCompact } = useLayout();
  const decadeStarts = range(startYear - (startYear % 10), endYear + 1, 10).reverse();
  return (
    <View className="gap-3">
      {decadeStarts.map((decadeStart) => (
        <Grid key={decadeStart} columnCount={isCompact ? 3 : 5} gap={4}>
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
