import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useLayout } from "@/contexts";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const BUTTON_STYLES = {
  primary: { className: "bg-selected", color: colors.canvas },
  secondary: { className: "border border-outline bg-raised", color: colors.primary },
  destructive: { className: "border border-red/40 bg-red/10", color: colors.red },
  plain: { className: "", color: colors.secondary },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_STYLES;
  /** Left out when the layout is compact, to make room for the label. */
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  className = "",
}: ButtonProps): ReactNode {
  const { isCompact } = useLayout();
  const style = BUTTON_STYLES[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-5 py-3.5 ${style.className} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={style.color} />
      ) : (
        icon && !isCompact && <Icon name={icon} size={20} color={style.color} />
      )}
      <AppText
        weight={variant === "primary" ? "semiBold" : "medium"}
        color={style.color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const ICON_BUTTON_CLASSES = {
  card: "border border-outline bg-card",
  glass: "border border-outline bg-glass",
  plain: "",
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_BUTTON_CLASSES;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "card",
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${ICON_BUTTON_CLASSES[variant]}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
