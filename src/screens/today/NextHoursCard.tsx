import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { HourStrip } from "@/components/forecast";
import { Card } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { listHoursBetween } from "@/domain/forecast";
import type { TodayWeather } from "@/hooks/today";
import { HOUR_MS } from "@/utils";

const SHOWN_DURATION_MS = 12 * HOUR_MS;

interface NextHoursCardProps {
  weather: TodayWeather;
}

export function NextHoursCard({ weather: { forecast, present, now } }: NextHoursCardProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const comingHours = listHoursBetween(forecast, now + 1, now + 1 + SHOWN_DURATION_MS);
  return (
    <Card
      title={t("today.nextHours")}
      onOpen={() => navigation.navigate("Tabs", { screen: "Forecast", params: { segment: "hourly" } })}
    >
      <HourStrip present={present} comingHours={comingHours} timezone={forecast.timezone} />
    </Card>
  );
}
