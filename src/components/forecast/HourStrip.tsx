import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { getSkyState } from "@/domain/forecast";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { describeHour } from "@/i18n/describeForecast";
import { colors, spacing } from "@/theme";
import type { ForecastHour } from "@/types";
import { AppText, SpokenGroup, useMeasuredWidth } from "../ui";
import { SkyAndRainChance } from "./SkyAndRainChance";

const TYPICAL_STRIP_WIDTH = 356;

/** At text size 1. */
const MIN_CELL_WIDTH = 52;

interface HourStripProps {
  present: ForecastHour;
  comingHours: ForecastHour[];
  timezone: string;
}

/** Now and the coming hours, in one row that scrolls to the edges of its card. */
export function HourStrip({ present, comingHours, timezone }: HourStripProps): ReactNode {
  const { t, display } = useLocalization();
  const { textScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(TYPICAL_STRIP_WIDTH);
  const cellWidth = computeCellWidth(width - spacing.gap, MIN_CELL_WIDTH * textScale);
  const nowLabel = { text: t("forecast.hourly.nowShort"), spoken: t("common.now") };
  return (
    <ScrollView
      horizontal
      role="list"
      showsHorizontalScrollIndicator={false}
      onLayout={handleLayout}
      className="-mx-4 -mb-1"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: spacing.gap }}
    >
      <HourCell isCurrent hour={present} label={nowLabel} width={cellWidth} />
      {comingHours.map((hour) => (
        <HourCell
          key={hour.time}
          hour={hour}
          label={shortenTime(display.formatTime(hour.time, timezone))}
          width={cellWidth}
        />
      ))}
    </ScrollView>
  );
}

/** Lets the edge of the strip cut a cell in half, which shows that it scrolls. */
function computeCellWidth(visibleWidth: number, minCellWidth: number): number {
  const wholeCellCount = Math.floor(visibleWidth / minCellWidth - 0.5);
  return visibleWidth / (wholeCellCount + 0.5);
}

/** Shortens "3:00 PM" to "3 PM". Keeps "15:00", because "15" would look like a temperature. */
function shortenTime(timeText: string): string {
  return timeText.replace(/:00(?=\s)/, "");
}

interface HourCellProps {
  hour: ForecastHour;
  label: Phrase | string;
  width: number;
  isCurrent?: boolean;
}

function HourCell({ hour, label, width, isCurrent = false }: HourCellProps): ReactNode {
  const localization = useLocalization();
  const { text, spoken } = convertToPhrase(label);
  return (
    <SpokenGroup
      label={joinSentences([spoken, describeHour(hour, localization)])}
      className={`grow items-center rounded-control px-1 py-2 ${isCurrent ? "bg-raised" : ""}`}
      style={{ minWidth: width }}
    >
      <AppText variant="label" color={isCurrent ? colors.primary : colors.secondary}>
        {text}
      </AppText>
      <SkyAndRainChance skyState={getSkyState(hour)} isDay={hour.isDay} precipProb={hour.precipProb} />
      <AppText variant="headline">{localization.display.formatTemperature(hour.tempC)}</AppText>
    </SpokenGroup>
  );
}
