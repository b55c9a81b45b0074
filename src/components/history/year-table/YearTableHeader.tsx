import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { buildYearMonth, FIRST_HISTORY_YEAR } from "@/domain/climate";
import { colors } from "@/theme";
import { AppText, Icon, Touchable } from "../../ui";
import type { TableLayout } from "./computeTableLayout";
import { TableLine } from "./TableLine";

interface YearTableHeaderProps {
  layout: TableLayout;
  onOpenYearPicker(): void;
}

/** The month initials. The whole header opens the year picker, so a jump is at hand while scrolling. */
export function YearTableHeader({ layout, onOpenYearPicker }: YearTableHeaderProps): ReactNode {
  const { t, display } = useLocalization();
  const jumpLabel = (
    <View className="flex-row items-center gap-2">
      <Icon name="calendar-search" color={colors.amber} />
      {layout.isStacked && (
        <AppText variant="secondary" color={colors.amber}>
          {t("history.table.jump")}
        </AppText>
      )}
    </View>
  );
  return (
    <View className="bg-canvas">
      <Touchable
        accessibilityLabel={t("history.table.jump")}
        onPress={() => onOpenYearPicker()}
        className="rounded-t-card border border-b-0 border-line bg-card pt-2"
        style={{ height: layout.headerHeight }}
      >
        <TableLine layout={layout} year={jumpLabel}>
          {range(12).map((monthIndex) => (
            <View key={monthIndex} className="flex-1 items-center justify-center">
              <AppText variant="caption">
                {display
                  .formatDate(`${buildYearMonth(FIRST_HISTORY_YEAR, monthIndex)}-01`, "month")[0]
                  .toUpperCase()}
              </AppText>
            </View>
          ))}
        </TableLine>
      </Touchable>
    </View>
  );
}
