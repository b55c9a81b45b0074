import type { ReactNode } from "react";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Touchable } from "../../ui";

export interface TileAppearance {
  /** Shown below the label. */
  value?: Phrase;
  color?: string;
  textColor?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

interface PickerTileProps extends TileAppearance {
  label: Phrase | string;
  onPress(): void;
}

export function PickerTile({
  label,
  value,
  color = colors.raised,
  textColor: unselectedTextColor = colors.primary,
  isSelected,
  isDisabled,
  onPress,
}: PickerTileProps): ReactNode {
  const { text, spoken } = convertToPhrase(label);
  const textColor = isSelected ? colors.canvas : unselectedTextColor;
  return (
    <Touchable
      accessibilityLabel={value ? `${spoken}, ${value.spoken}` : spoken}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="grow items-center justify-center rounded-xl py-2"
      style={{ backgroundColor: isSelected ? colors.selected : color }}
    >
      <AppText
        variant={value ? "label" : "body"}
        weight={isSelected ? "medium" : "regular"}
        color={textColor}
      >
        {text}
      </AppText>
      {value && (
        <AppText weight="semiBold" color={textColor} className="text-center">
          {value.text}
        </AppText>
      )}
    </Touchable>
  );
}
