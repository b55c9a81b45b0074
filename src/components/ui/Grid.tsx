import { range } from "d3-array";
import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { spacing } from "@/theme";

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Rows of equally wide cells. */
export function Grid({ columnCount, gap = spacing.gap, children }: GridProps): ReactNode {
  const cells = Children.toArray(children);
  return (
    <View style={{ gap }}>
      {range(0, cells.length, columnCount).map((rowStart) => (
        <View key={rowStart} className="flex-row" style={{ gap }}>
          {range(rowStart, rowStart + columnCount).map((index) => (
            <View key={index} className="flex-1">
              {cells[index]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface TwoPaneLayoutProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two stacks of cards: side by side on a tablet, and one after the other on a phone. */
export function TwoPaneLayout({ primary, secondary }: TwoPaneLayoutProps): ReactNode {
  const { isTablet } = useLayout();
  const paneClassName = isTablet ? "flex-1 gap-3" : "gap-3";
  return (
    <View className={isTablet ? "flex-row items-start gap-3" : "gap-3"}>
      <View className={paneClassName}>{primary}</View>
      <View className={paneClassName}>{secondary}</View>
    </View>
  );
}
