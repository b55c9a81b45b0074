import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { applyOpacity } from "@/utils";
import { AppText } from "../ui";

interface HeroCardProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Tints the top of the card. */
  color: string;
  children?: ReactNode;
}

/** The opening statement of a screen. */
export function HeroCard({ illustration, title, message, color, children }: HeroCardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-line bg-card">
      <LinearGradient
        colors={[applyOpacity(color, 0.24), applyOpacity(color, 0)]}
        style={StyleSheet.absoluteFill}
      />
      <View className="w-full max-w-xl gap-1 self-center px-4 py-6">
        <View className="mb-2 items-center">{illustration}</View>
        <AppText variant="detailTitle" accessibilityRole="header" className="text-center">
          {title}
        </AppText>
        <AppText variant="secondary" className="text-center">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
