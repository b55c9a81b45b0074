import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { joinSentences, type Localization } from "@/i18n";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import type { CalibratedValue, TemperatureVariable } from "@/types/reliability";
import { AppText, Icon } from "../ui";
import { formatCalibratedValue, VARIABLE_STYLES } from "./presentation";

interface CalibratedPairProps {
  variable: TemperatureVariable;
  providerC: Measurement;
  calibrated: CalibratedValue | null;
}

/** The provider's value, then the calibrated one with its range. */
export function CalibratedPair({ variable, providerC, calibrated }: CalibratedPairProps): ReactNode {
  const { t, display } = useLocalization();
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-1">
        <AppText color={colors.secondary}>{display.formatTemperature(providerC)}</AppText>
        {calibrated && (
          <>
            <Icon name="arrow-right" size={14} color={colors.caption} />
            <AppText variant="cardTitle" color={VARIABLE_STYLES[variable].color}>
              {display.formatTemperature(calibrated.value)}
            </AppText>
          </>
        )}
      </View>
      {calibrated && (
        <AppText variant="caption">
          {t("reliability.calibration.range", formatCalibratedValue(display, calibrated))}
        </AppText>
      )}
    </>
  );
}

/** Returns what a screen reader says in place of a `CalibratedPair`. */
export function describeCalibratedPair(
  { variable, providerC, calibrated }: CalibratedPairProps,
  { t, spoken }: Localization,
): string {
  return joinSentences([
    t(`reliability.calibration.standard.${variable}`, { value: spoken.formatTemperature(providerC) }),
    calibrated && t("reliability.calibration.corrected", formatCalibratedValue(spoken, calibrated)),
  ]);
}
