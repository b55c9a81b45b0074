import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, HelpButton, Icon, IconButton } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { COMFORT_STEP_C, NOW_PERIOD_MS, RAINCOAT_GUST_KMH, WET_HOUR_AMOUNT_MM } from "@/domain/clothing";
import { RAIN_PROBABILITY_THRESHOLD } from "@/domain/forecast";
import type { Place } from "@/types";
import { PlaceSwitcherButton } from "../shared";

interface TodayHeaderProps {
  place: Place | null;
}

export function TodayHeader({ place }: TodayHeaderProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  const navigation = useNavigation();
  const help = buildPhrase((formatter) =>
    t("today.help", {
      nowDuration: formatter.formatDuration(NOW_PERIOD_MS),
      rainChance: formatter.formatPercent(RAIN_PROBABILITY_THRESHOLD),
      rainAmount: formatter.formatRain(WET_HOUR_AMOUNT_MM),
      gust: formatter.formatWind(RAINCOAT_GUST_KMH),
      comfortStep: formatter.formatTemperatureDifference(COMFORT_STEP_C, { decimalCount: 1 }),
    }),
  );
  return (
    <View className="mb-2 flex-row flex-wrap items-center justify-end gap-2">
      <View className={`flex-row ${isCompact ? "max-w-full grow" : "flex-1"}`}>
        {place && (
          <PlaceSwitcherButton
            placeName={place.name}
            className="shrink flex-row items-center gap-1.5 rounded-full border border-outline bg-glass pl-3.5 pr-2.5"
          >
            <Icon name={place.isCurrentLocation ? "near-me" : "map-marker"} size={16} />
            <AppText variant="headline" numberOfLines={1} className="shrink">
              {place.name}
            </AppText>
            <Icon name="chevron-down" />
          </PlaceSwitcherButton>
        )}
      </View>
      <View className="flex-row gap-2">
        <HelpButton variant="glass" help={help} />
        <IconButton
          icon="cog-outline"
          variant="glass"
          label={t("today.openSettings")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
}
