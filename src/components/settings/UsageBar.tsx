import type { ReactNode } from "react";
import { View } from "react-native";
import type { Usage } from "@/services/user-data";
import { colors } from "@/theme";

export const USAGE_SEGMENTS = [
  { name: "own", field: "ownByteCount", color: colors.green },
  { name: "downloaded", field: "downloadedByteCount", color: colors.blue },
] as const;

interface UsageBarProps {
  usage: Usage;
  /** The size that fills the bar. */
  maxByteCount: number;
  height: number;
}

export function UsageBar({ usage, maxByteCount, height }: UsageBarProps): ReactNode {
  return (
    <View className="flex-row gap-0.5 overflow-hidden rounded-full bg-track" style={{ height }}>
      {USAGE_SEGMENTS.filter(({ field }) => usage[field] > 0).map(({ field, color }) => (
        <View
          key={field}
          className="shrink rounded-full"
          style={{
            width: `${(100 * usage[field]) / maxByteCount}%`,
            minWidth: height,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
}
