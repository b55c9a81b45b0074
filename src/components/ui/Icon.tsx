import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { colors } from "@/theme";
import { applyOpacity } from "@/utils";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the text or the label beside it carries the meaning. */
export function Icon({ name, size = 22, color = colors.primary }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}

interface IconBadgeProps {
  name: IconName;
  color: string;
}

export function IconBadge({ name, color }: IconBadgeProps): ReactNode {
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: applyOpacity(color, 0.14) }}
    >
      <Icon name={name} color={color} />
    </View>
  );
}
