import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { findDay } from "@/domain/forecast";
import { capitalizeText, joinSentences } from "@/i18n";
import type { Forecast } from "@/types";
import type { CalibratedDay, TemperatureVariable } from "@/types/reliability";
import { AudioGraphButton } from "../charts";
import { AppText, SpokenGroup } from "../ui";
import { CalibratedPair, describeCalibratedPair } from "./CalibratedPair";
import { IntervalBar, IntervalBarLegend } from "./IntervalBar";
import { VARIABLE_STYLES } from "./presentation";

/** Widths at text size 1. */
const DATE_COLUMN_WIDTH = 76;
const PAIR_COLUMN_WIDTH = 102;

interface CalibratedWeekProps {
  days: CalibratedDay[];
  variable: TemperatureVariable;
  forecast: Forecast | null;
}

/** One row per day, with the provider's and the calibrated value on a scale that all rows share. */
export function CalibratedWeek({ days, variable, forecast }: CalibratedWeekProps): ReactNode {
  const localization = useLocalization();
  const { display, spoken } = localization;
  const { isCompact, textScale } = useLayout();
  const { color } = VARIABLE_STYLES[variable];
  const rows = days.flatMap(({ date, [variable]: calibrated }) => {
    const providerC = (forecast && findDay(forecast, date)?.[variable]) ?? null;
    return calibrated ? { date, variable, providerC, calibrated } : [];
  });
  const [minC = 0, maxC = 0] = extent(
    rows.flatMap(({ providerC, calibrated }) => [providerC, ...Object.values(calibrated)]),
    (valueC) => valueC,
  );
  const getPercent = scaleLinear([minC, maxC], [0, 100]);

  return (
    <>
      <View>
        {rows.map(({ date, ...pair }) => (
          <SpokenGroup
            key={date}
            label={joinSentences([
              capitalizeText(spoken.formatDate(date, "weekdayDayMonth")),
              describeCalibratedPair(pair, localization),
            ])}
            className="flex-row flex-wrap items-center border-t border-line py-1.5"
          >
            <AppText weight="medium" style={{ width: isCompact ? "40%" : DATE_COLUMN_WIDTH * textScale }}>
              {capitalizeText(display.formatDate(date, "weekdayAndDay"))}
            </AppText>
            <View style={{ width: isCompact ? "60%" : PAIR_COLUMN_WIDTH * textScale }}>
              <CalibratedPair {...pair} />
            </View>
            <View className={isCompact ? "w-full py-1.5" : "flex-1"}>
              <IntervalBar
                providerC={pair.providerC}
                calibrated={pair.calibrated}
                color={color}
                getPercent={getPercent}
              />
            </View>
          </SpokenGroup>
        ))}
      </View>
      <View className="-my-2 -mr-2.5 flex-row items-center">
        <View className="flex-1 py-2">
          <IntervalBarLegend color={color} />
        </View>
        <AudioGraphButton values={rows.map(({ calibrated }) => calibrated.value)} />
      </View>
    </>
  );
}
