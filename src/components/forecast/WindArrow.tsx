import type { ReactNode } from "react";
import { View } from "react-native";
import { getDownwindBearing } from "@/domain/forecast";
import { Icon } from "../ui";

interface WindArrowProps {
  /** The direction that the wind comes from. */
  windDirectionDeg: number;
  size: number;
  color: string;
}

/** Points where the wind blows to, with north at the top. */
export function WindArrow({ windDirectionDeg, size, color }: WindArrowProps): ReactNode {
  return (
    <View style={{ transform: [{ rotate: `${getDownwindBearing(windDirectionDeg)}deg` }] }}>
      <Icon name="navigation" size={size} color={color} />
    </View>
  );
}
