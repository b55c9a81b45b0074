import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { AppText, Icon, Touchable } from "../../ui";
import { listMonthInitials, listMonthNames } from "../describeHistory";
import type { TableLayout } from "./computeTableLayout";
import { TableLine } from "./TableLine";

interface YearTableHeaderProps {
  layout: TableLayout;
  onOpenYearPicker(): void;
}

/** The column titles. The whole header opens the year picker, so a jump is at hand while scrolling. */
export function YearTableHeader({ layout, onOpenYearPicker }: YearTableHeaderProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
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
  const monthLabels = layout.hasMonthNames ? listMonthNames(localization) : listMonthInitials(localization);
  const totalLabel = !layout.isStacked && <AppText variant="caption" phrase={t("history.table.year")} />;
  return (
    <View className="bg-canvas">
      <Touchable
        accessibilityLabel={t("history.table.jump")}
        onPress={() => onOpenYearPicker()}
        className="rounded-t-card border border-b-0 border-line bg-card pt-2"
        style={{ height: layout.headerHeight }}
      >
        <TableLine layout={layout} year={jumpLabel} total={totalLabel}>
          {monthLabels.map((label, monthIndex) => (
            <View key={monthIndex} className="flex-1 items-center justify-center">
              <AppText variant="caption">{label}</AppText>
            </View>
          ))}
        </TableLine>
      </Touchable>
    </View>
  );
}
