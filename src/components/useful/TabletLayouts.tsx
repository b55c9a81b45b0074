import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { Grid } from "../ui";

interface LandscapePanesProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** Two stacks of cards that are side by side only on a tablet in landscape. In portrait, a chart gets the full width. */
export function LandscapePanes({ primary, secondary }: LandscapePanesProps): ReactNode {
  const isLandscape = useLayout().tabletOrientation === "landscape";
  const paneClassName = isLandscape ? "flex-1 gap-3" : "gap-3";
  return (
    <View className={isLandscape ? "flex-row gap-3" : "gap-3"}>
      <View className={paneClassName}>{primary}</View>
      {secondary && <View className={paneClassName}>{secondary}</View>}
    </View>
  );
}

interface PortraitRowProps {
  children: ReactNode;
}

/** Within `LandscapePanes`, cards that share a row on a tablet in portrait. */
export function PortraitRow({ children }: PortraitRowProps): ReactNode {
  const isPortrait = useLayout().tabletOrientation === "portrait";
  return isPortrait ? <Grid columnCount={Children.toArray(children).length}>{children}</Grid> : children;
}
