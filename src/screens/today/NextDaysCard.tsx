import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { DayList } from "@/components/forecast";
import { AppText, Card } from "@/components/ui";
import { useLocalization } from "@/contexts";
import {
  getDifferenceDirection,
  listDayOutlooks,
  subtractDisplayedTemperatures,
  type DayOutlook,
} from "@/domain/forecast";
import { useReliabilitySummary } from "@/hooks/reliability";
import type { TodayWeather } from "@/hooks/today";
import { describeSkyState, type Localization, type Phrase } from "@/i18n";
import type { ForecastDay } from "@/types";

const DAY_COUNT = 5;

interface NextDaysCardProps {
  siteId: string;
  weather: TodayWeather;
}

export function NextDaysCard({
  siteId,
  weather: { forecast, present, today, now },
}: NextDaysCardProps): ReactNode {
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
        phrase={tomorrow ? describeTomorrow(tomorrow, today, localization) : t("common.noData")}
      />
      <DayList days={days} leadScores={leadScores} currentC={present.tempC} timezone={forecast.timezone} />
    </Card>
  );
}

function describeTomorrow(
  tomorrow: DayOutlook,
  today: ForecastDay | null,
  { t, units, buildPhrase }: Localization,
): Phrase | string {
  const sky = describeSkyState(tomorrow.skyState, tomorrow.hasDaylight, t);
  const differenceC = subtractDisplayedTemperatures(tomorrow.tMax, today?.tMax, units);
  if (differenceC === null) return t("today.nextDays.tomorrow.skyOnly", { sky });
  return buildPhrase((formatter) =>
    t(`today.nextDays.tomorrow.${getDifferenceDirection(differenceC, units)}`, {
      sky,
      difference: formatter.formatTemperatureDifference(Math.abs(differenceC)),
    }),
  );
}
