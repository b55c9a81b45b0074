import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { MetricYear } from "@/domain/climate";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import { AppText, Touchable } from "../../ui";
import type { TableLayout } from "./computeTableLayout";
import { TableLine } from "./TableLine";
import type { YearTableModel } from "./yearTableModel";

interface YearTableRowProps {
  row: MetricYear;
  model: YearTableModel;
  layout: TableLayout;
  isHighlighted: boolean;
  onPress(row: MetricYear): void;
}

export const YearTableRow = memo(function YearTableRow({
  row,
  model,
  layout,
  isHighlighted,
  onPress,
}: YearTableRowProps): ReactNode {
  const { t, display } = useLocalization();
  const { year, months, value } = row;
  const textColor = isHighlighted ? colors.amber : colors.primary;
  const formatTotal = (total: number): string =>
    layout.isStacked ? model.describeValue(total).text : model.formatCell(total);

  function renderCell(monthValue: Measurement, monthIndex: number): ReactNode {
    if (monthValue === null)
      return <View key={monthIndex} className="flex-1 rounded-[5px] border border-raised" />;
    const cellColors = model.getCellColors(monthValue);
    return (
      <View
        key={monthIndex}
        className="flex-1 items-center justify-center rounded-[5px]"
        style={{ backgroundColor: cellColors.color }}
      >
        {layout.hasCellText && (
          <AppText variant="caption" color={cellColors.textColor}>
            {model.formatCell(monthValue)}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View className="border-x border-line bg-card" style={{ height: layout.rowHeight }}>
      <Touchable
        accessibilityLabel={`${year}, ${value === null ? t("history.table.incompleteYear") : model.describeYear(value).spoken}`}
        onPress={() => onPress(row)}
        className="flex-1"
      >
        <TableLine
          layout={layout}
          year={
            <AppText variant="label" weight={isHighlighted ? "semiBold" : "medium"} color={textColor}>
              {year}
            </AppText>
          }
          total={
            <AppText variant="label" weight="medium" color={value === null ? colors.caption : textColor}>
              {value === null ? display.formatNumber(null) : formatTotal(value)}
            </AppText>
          }
        >
          {months.map(renderCell)}
        </TableLine>
      </Touchable>
    </View>
  );
});
