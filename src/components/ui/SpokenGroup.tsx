import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useLocalization } from "@/contexts";

interface SpokenGroupProps extends ViewProps {
  /** The sentence that a screen reader says instead of the children. */
  label: string;
}

export function SpokenGroup({ label, ...viewProps }: SpokenGroupProps): ReactNode {
  return (
    <View
      accessible
      accessibilityLabel={label}
      accessibilityLanguage={useLocalization().language}
      {...viewProps}
    />
  );
}
