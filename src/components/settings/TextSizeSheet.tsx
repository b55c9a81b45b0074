import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { SettingsProvider, useLocalization, useSettings } from "@/contexts";
import { colors, radii, scenePalettes, spacing } from "@/theme";
import { TEXT_SCALE_RANGE } from "@/types";
import { AppText, Icon, Sheet, ValueSlider } from "../ui";
import { WeatherIcon } from "../weather";

const TEXT_SCALE_STEP = 0.1;
const SAMPLE_TEMPERATURE_C = 17;

interface TextSizeSheetProps {
  onChange(textScale: number): void;
  onClose(): void;
}

/** The preview follows the drag. The rest of the app follows its end, so that the slider stays under the finger. */
export function TextSizeSheet({ onChange, onClose }: TextSizeSheetProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const settings = useSettings();
  const [textScale, setTextScale] = useState(settings.textScale);
  const percentage = buildPhrase((formatter) => formatter.formatPercent(textScale * 100));
  return (
    <Sheet title={t("settings.textSize.title")} onClose={onClose}>
      <AppText variant="secondary">{t("settings.textSize.note")}</AppText>
      <SettingsProvider settings={{ ...settings, textScale }}>
        <TextSizePreview />
      </SettingsProvider>
      <View>
        <AppText variant="headline" phrase={percentage} className="text-center" />
        <View className="flex-row items-center gap-3">
          <Icon name="format-letter-case" size={18} color={colors.secondary} />
          <View className="flex-1">
            <ValueSlider
              {...TEXT_SCALE_RANGE}
              step={TEXT_SCALE_STEP}
              label={t("settings.textSize.title")}
              spokenValue={percentage.spoken}
              value={textScale}
              onChange={setTextScale}
              onCommit={onChange}
            />
          </View>
          <Icon name="format-letter-case" size={30} color={colors.secondary} />
        </View>
      </View>
    </Sheet>
  );
}

function TextSizePreview(): ReactNode {
  const { t, buildPhrase } = useLocalization();
  return (
    <LinearGradient
      colors={scenePalettes.day.sky}
      style={{ borderRadius: radii.glass, padding: spacing.gap }}
    >
      <View className="rounded-card border border-outline bg-glass p-4">
        <View className="flex-row items-center justify-between">
          <AppText
            variant="display"
            phrase={buildPhrase((formatter) => formatter.formatTemperature(SAMPLE_TEMPERATURE_C))}
          />
          <WeatherIcon skyState="partlyCloudy" size={56} />
        </View>
        <AppText variant="headline">{t("common.sky.partlyCloudy")}</AppText>
        <AppText>{t("settings.textSize.preview")}</AppText>
      </View>
    </LinearGradient>
  );
}
