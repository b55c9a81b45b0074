import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { mapPair, type Pair } from "@/domain/compare";
import { colors } from "@/theme";
import { AppText, Icon, IconButton, Touchable } from "../ui";
import { SERIES_STYLES } from "./comparedPlace";

/** The width of a row without its two names: margins, the swap button, and each button's dot and chevron. */
const CONTROLS_WIDTH = 236;
const CHARACTER_WIDTH = 8.5;

interface PlacePairPickerProps {
  options: Pair<{ name: string; onPress(): void }>;
  onSwap(): void;
}

export function PlacePairPicker({ options, onSwap }: PlacePairPickerProps): ReactNode {
  const { t } = useLocalization();
  const { windowWidth, textScale } = useLayout();
  const nameWidth = Math.max(...options.map(({ name }) => name.length)) * CHARACTER_WIDTH * textScale;
  const isStacked = windowWidth < CONTROLS_WIDTH + 2 * nameWidth;
  const [firstButton, secondButton] = mapPair(options, ({ name, onPress }, index) => {
    const { color, isHollow } = SERIES_STYLES[index];
    return (
      <Touchable
        accessibilityLabel={t("places.switcher.open", { name })}
        onPress={() => onPress()}
        className="flex-row items-center gap-2 rounded-full border border-outline bg-card py-1 pl-3.5 pr-2.5"
      >
        <View
          className="h-3 w-3 rounded-full border-2"
          style={{ borderColor: color, backgroundColor: isHollow ? colors.transparent : color }}
        />
        <AppText weight="medium" numberOfLines={1} phrase={name} className="flex-1" />
        <Icon name="chevron-down" size={18} color={colors.secondary} />
      </Touchable>
    );
  });
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-2">
        {firstButton}
        {isStacked && secondButton}
      </View>
      <IconButton
        icon={isStacked ? "swap-vertical" : "swap-horizontal"}
        label={t("compare.swap")}
        onPress={onSwap}
      />
      {!isStacked && <View className="flex-1">{secondButton}</View>}
    </View>
  );
}
