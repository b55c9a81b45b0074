import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** A translucent surface over a scene or a map. Its fill is legible alone, because Android does not blur. */
export function GlassPanel({ className = "", children, ...viewProps }: ViewProps): ReactNode {
  return (
    <View {...viewProps} className={`overflow-hidden rounded-glass border border-outline ${className}`}>
      <BlurView intensity={16} tint="dark" style={StyleSheet.absoluteFill} />
      <View className="absolute inset-0 bg-glass" />
      {children}
    </View>
  );
}
