import type { ReactNode } from "react";
import { View } from "react-native";

interface ColorDotProps {
  color: string;
}

export function ColorDot({ color }: ColorDotProps): ReactNode {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />;
}
