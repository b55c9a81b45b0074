import type { ReactNode } from "react";
import { FlexWidget, type FlexWidgetStyle } from "react-native-android-widget";

interface ContainerProps {
  style?: FlexWidgetStyle;
  children?: ReactNode;
}

/** A full-width row with vertically centred children. */
export function Row({ style, children }: ContainerProps): ReactNode {
  return (
    <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center", ...style }}>
      {children}
    </FlexWidget>
  );
}

/** A column that takes an equal share of the width that is left in its row. */
export function Cell({ style, children }: ContainerProps): ReactNode {
  return <FlexWidget style={{ width: 0, flex: 1, ...style }}>{children}</FlexWidget>;
}
