import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../ui";

interface LegendProps {
  entries: { label: string; swatch: ReactNode }[];
}

/** Explains the marks of a drawing that screen readers skip. */
export function Legend({ entries }: LegendProps): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {entries.map(({ label, swatch }) => (
        <View key={label} className="max-w-full flex-row items-center gap-1.5">
          {swatch}
          <AppText variant="caption" phrase={label} className="shrink" />
        </View>
      ))}
    </View>
  );
}
