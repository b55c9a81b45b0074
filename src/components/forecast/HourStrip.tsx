import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useLocalization } from "@/contexts";
import { getSkyState } from "@/domain/forecast";
import { joinSentences } from "@/i18n";
import { describeHour } from "@/i18n/describeForecast";
import { colors } from "@/theme";
import type { ForecastHour } from "@/types";
import { AppText, SpokenGroup } from "../ui";
import { SkyAndRainChance } from "./SkyAndRainChance";

interface HourStripProps {
  present: ForecastHour;
  comingHours: ForecastHour[];
  timezone: string;
}

/** Now and the coming hours, in one row that scrolls to the edges of its card. */
export function HourStrip({ present, comingHours, timezone }: HourStripProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="list"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mb-1"
      contentContainerClassName="grow px-3"
    >
      <HourCell isCurrent hour={present} timezone={timezone} />
      {comingHours.map((hour) => (
        <HourCell key={hour.time} hour={hour} timezone={timezone} />
      ))}
    </ScrollView>
  );
}

interface HourCellProps {
  hour: ForecastHour;
  timezone: string;
  isCurrent?: boolean;
}

function HourCell({ hour, timezone, isCurrent = false }: HourCellProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const time = isCurrent ? t("common.now") : display.formatTime(hour.time, timezone);
  return (
    <SpokenGroup
      label={joinSentences([time, describeHour(hour, localization)])}
      className={`grow items-center rounded-control px-2 py-2 ${isCurrent ? "bg-raised" : ""}`}
    >
      <AppText variant="label" color={isCurrent ? colors.primary : colors.secondary}>
        {time}
      </AppText>
      <SkyAndRainChance skyState={getSkyState(hour)} isDay={hour.isDay} precipProb={hour.precipProb} />
      <AppText variant="headline">{display.formatTemperature(hour.tempC)}</AppText>
    </SpokenGroup>
  );
}
