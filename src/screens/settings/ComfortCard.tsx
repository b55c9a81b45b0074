import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Button, Card, ScaleBar } from "@/components/ui";
import { useLocalization, useServices, useSettings } from "@/contexts";
import { useAction } from "@/hooks";
import { describeComfortOffset } from "@/i18n/describeComfortOffset";
import { colors } from "@/theme";
import { MAX_COMFORT_OFFSET_C } from "@/types";

const SCALE_COLORS = [colors.cyan, colors.green, colors.coral] as const;

/** What the clothing feedback has taught the app. */
export function ComfortCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { comfortOffsetC } = useSettings();
  const reset = useAction(useServices().clothing.resetComfortOffset);
  return (
    <Card title={t("settings.comfort.title")}>
      <AppText variant="secondary" phrase={describeComfortOffset(comfortOffsetC, localization)} />
      <View aria-hidden className="gap-1">
        <ScaleBar fraction={(1 + comfortOffsetC / MAX_COMFORT_OFFSET_C) / 2} gradientColors={SCALE_COLORS} />
        <View className="flex-row gap-3">
          <AppText variant="caption" className="flex-1">
            {t("settings.comfort.lighter")}
          </AppText>
          <AppText variant="caption" className="flex-1 text-right">
            {t("settings.comfort.warmer")}
          </AppText>
        </View>
      </View>
      {comfortOffsetC !== 0 && (
        <Button
          variant="secondary"
          icon="restore"
          label={t("settings.comfort.reset")}
          onPress={reset.runAction}
        />
      )}
    </Card>
  );
}
