import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { findDay } from "@/domain/forecast";
import { RECENT_DAY_COUNT } from "@/domain/reliability";
import { capitalizeText } from "@/i18n";
import type { Forecast, IsoDate } from "@/types";
import type { Calibration, ReferenceStation } from "@/types/reliability";
import { addDays } from "@/utils";
import { AppText, Card, RichText } from "../ui";
import { CalibratedValues, CalibratedValuesHeader, formatCalibratedValue } from "./CalibratedValues";
import { ErrorReductionTag } from "./ErrorReductionTag";
import { formatErrorSize } from "./presentation";
import { useRuleValues } from "./useRuleValues";

interface CalibrationCardProps {
  calibration: Calibration | null;
  station: ReferenceStation | null;
  forecast: Forecast | null;
  today: IsoDate;
}

/** The app's own forecast for the station beside the provider's, or the reason that there is none. */
export function CalibrationCard({ calibration, station, forecast, today }: CalibrationCardProps): ReactNode {
  const { t, display, buildPhrase } = useLocalization();
  const formatRuleValues = useRuleValues();
  const title = t("reliability.calibration.title");

  if (!station || !calibration) {
    const reasonKey = station ? "reliability.calibration.notCloser" : "reliability.calibration.noStation";
    return (
      <Card title={title}>
        <AppText
          variant="secondary"
          phrase={buildPhrase((formatter) => t(reasonKey, formatRuleValues(formatter)))}
        />
      </Card>
    );
  }

  const tomorrowHigh = calibration.days.find((day) => day.date === addDays(today, 1))?.tMax;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText variant="cardTitle" accessibilityRole="header" phrase={title} className="shrink" />
        <ErrorReductionTag calibration={calibration} />
      </View>
      {tomorrowHigh && (
        <RichText
          variant="secondary"
          textKey="reliability.calibration.expectation"
          getValues={(formatter) => ({
            ...formatCalibratedValue(formatter, tomorrowHigh),
            station: station.name,
          })}
        />
      )}
      <View>
        <DayRow>
          <CalibratedValuesHeader />
        </DayRow>
        {calibration.days.map((day) => (
          <DayRow key={day.date} label={capitalizeText(display.formatDate(day.date, "weekdayAndDay"))}>
            <CalibratedValues day={day} providerDay={forecast && findDay(forecast, day.date)} />
          </DayRow>
        ))}
      </View>
      <AppText
        variant="caption"
        phrase={buildPhrase((formatter) =>
          t("reliability.calibration.record", {
            station: station.name,
            dayCount: RECENT_DAY_COUNT,
            corrected: formatErrorSize(formatter, calibration.calibratedErrorC),
            standard: formatErrorSize(formatter, calibration.providerErrorC),
          }),
        )}
      />
    </Card>
  );
}

interface DayRowProps {
  label?: string;
  children: ReactNode;
}

function DayRow({ label, children }: DayRowProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className={`border-b border-line py-1.5 ${isCompact ? "" : "flex-row items-center"}`}>
      <View aria-hidden className={isCompact ? undefined : "w-[28%]"}>
        {label !== undefined && <AppText weight="medium">{label}</AppText>}
      </View>
      <View className={isCompact ? undefined : "flex-1"}>{children}</View>
    </View>
  );
}
