import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { createDayScale, DayList } from "@/components/forecast";
import { AppText, Card } from "@/components/ui";
import { useLocalization } from "@/contexts";
import {
  getDifferenceDirection,
  isLateNight,
  listDayOutlooks,
  subtractDisplayedTemperatures,
  type DayOutlook,
} from "@/domain/forecast";
import { useReliabilitySummary } from "@/hooks/reliability";
import type { TodayWeather } from "@/hooks/today";
import { capitalizeText, describeSkyState, type Localization, type Phrase } from "@/i18n";

const DAY_COUNT = 5;

interface NextDaysCardProps {
  siteId: string;
  weather: TodayWeather;
}

export function NextDaysCard({ siteId, weather }: NextDaysCardProps): ReactNode {
  const { forecast, present, now } = weather;
  const localization = useLocalization();
  const navigation = useNavigation();
  const leadScores = useReliabilitySummary(siteId)?.leads ?? [];
  const { t } = localization;
  const days = listDayOutlooks(forecast, now).slice(0, DAY_COUNT);
  const tomorrow = days.find((day) => day.leadDays === 1);
  return (
    <Card
      isStretched
      title={t("today.nextDays.title")}
      onOpen={() => navigation.navigate("Tabs", { screen: "Forecast", params: { segment: "days" } })}
    >
      <AppText
        variant="secondary"
        phrase={tomorrow ? describeTomorrow(tomorrow, weather, localization) : t("common.noData")}
      />
      <DayList
        days={days}
        scale={createDayScale(days)}
        leadScores={leadScores}
        currentC={present.tempC}
        timezone={forecast.timezone}
      />
    </Card>
  );
}

function describeTomorrow(
  tomorrow: DayOutlook,
  { forecast, today, now }: TodayWeather,
  { t, display, units, buildPhrase }: Localization,
): Phrase | string {
  const sky = describeSkyState(tomorrow.skyState, tomorrow.hasDaylight, t);
  const day = isLateNight(now, forecast.timezone)
    ? t("today.nextDays.onWeekday", { weekday: display.formatDate(tomorrow.date, "weekday") })
    : t("format.tomorrow");
  const differenceC = subtractDisplayedTemperatures(tomorrow.tMax, today?.tMax, units);
  if (differenceC === null) return capitalizeText(t("today.nextDays.tomorrow.skyOnly", { sky, day }));
  return buildPhrase((formatter) =>
    capitalizeText(
      t(`today.nextDays.tomorrow.${getDifferenceDirection(differenceC, units)}`, {
        sky,
        day,
        difference: formatter.formatTemperatureDifference(Math.abs(differenceC)),
      }),
    ),
  );
}
