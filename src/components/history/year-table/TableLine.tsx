import type { ReactNode } from "react";
import { View } from "react-native";
import { CELL_GAP, TABLE_PADDING, type TableLayout } from "./computeTableLayout";

interface TableLineProps {
  layout: TableLayout;
  year: ReactNode;
  total?: ReactNode;
  /** The twelve cells. */
  children: ReactNode;
}

/** The columns that the header and every row share. */
export function TableLine({ layout, year, total, children }: TableLineProps): ReactNode {
  const cells = (
    <View aria-hidden className="flex-1 flex-row" style={{ gap: CELL_GAP, paddingVertical: CELL_GAP / 2 }}>
      {children}
    </View>
  );
  if (layout.isStacked) {
    return (
      <View className="flex-1 pb-2.5" style={{ paddingHorizontal: TABLE_PADDING }}>
        <View className="flex-row items-center justify-between">
          {year}
          {total}
        </View>
        {cells}
      </View>
    );
  }
  return (
    <View className="flex-1 flex-row" style={{ paddingHorizontal: TABLE_PADDING }}>
      <View className="justify-center" style={{ width: layout.yearWidth }}>
        {year}
      </View>
      {cells}
      <View className="items-end justify-center" style={{ width: layout.totalWidth }}>
        {total}
      </View>
    </View>
  );
}
