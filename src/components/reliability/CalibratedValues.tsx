import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { TEMPERATURE_VARIABLES } from "@/domain/reliability";
import { capitalizeText, joinSentences, type Formatter, type TranslationValues } from "@/i18n";
import { colors } from "@/theme";
import type { ForecastDay } from "@/types";
import type { CalibratedDay, CalibratedValue, TemperatureVariable } from "@/types/reliability";
import { AppText, Icon, SpokenGroup } from "../ui";
import { VARIABLE_STYLES } from "./presentation";

export function formatCalibratedValue(
  formatter: Formatter,
  { value, lower, upper }: CalibratedValue,
): TranslationValues {
  return {
    value: formatter.formatTemperature(value),
    lower: formatter.formatTemperature(lower),
    upper: formatter.formatTemperature(upper),
  };
}

/** The column headings above `CalibratedValues`. */
export function CalibratedValuesHeader(): ReactNode {
  const { t } = useLocalization();
  return (
    <View aria-hidden className="flex-row gap-2">
      {TEMPERATURE_VARIABLES.map((variable) => (
        <AppText key={variable} variant="caption" className="flex-1">
          {t(VARIABLE_STYLES[variable].labelKey)}
        </AppText>
      ))}
    </View>
  );
}

interface CalibratedValuesProps {
  day: CalibratedDay;
  /** The provider's forecast of the same date, if one is stored. */
  providerDay: ForecastDay | null;
}

/** One day's high and low: the provider's value, then the calibrated one with its range. */
export function CalibratedValues({ day, providerDay }: CalibratedValuesProps): ReactNode {
  const { t, spoken } = useLocalization();
  const sentences = TEMPERATURE_VARIABLES.flatMap((variable) => [
    t(`reliability.calibration.standard.${variable}`, {
      value: spoken.formatTemperature(providerDay?.[variable]),
    }),
    day[variable] && t("reliability.calibration.corrected", formatCalibratedValue(spoken, day[variable])),
  ]);
  return (
    <SpokenGroup
      label={joinSentences([capitalizeText(spoken.formatDate(day.date, "weekdayDayMonth")), ...sentences])}
      className="flex-row gap-2"
    >
      {TEMPERATURE_VARIABLES.map((variable) => (
        <ValueCell key={variable} variable={variable} day={day} providerDay={providerDay} />
      ))}
    </SpokenGroup>
  );
}

interface ValueCellProps extends CalibratedValuesProps {
  variable: TemperatureVariable;
}

function ValueCell({ variable, day, providerDay }: ValueCellProps): ReactNode {
  const { t, display } = useLocalization();
  const calibrated = day[variable];
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center gap-x-1">
        <AppText color={colors.secondary}>{display.formatTemperature(providerDay?.[variable])}</AppText>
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
    </View>
  );
}
