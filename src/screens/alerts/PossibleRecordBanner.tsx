import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AlertRow } from "@/components/alerts";
import { useLocalization, useNow } from "@/contexts";
import { listRecordAlerts } from "@/domain/alerts";
import { useForecast } from "@/hooks";
import { useClimateSummary } from "@/hooks/climate";
import { describeRecord } from "@/services/alerts";
import { colors } from "@/theme";
import type { Place } from "@/types";
import { getLocalDate } from "@/utils";

interface PossibleRecordBannerProps {
  place: Place;
}

/** Shows today's possible record, or else tomorrow's. */
export function PossibleRecordBanner({ place: { site } }: PossibleRecordBannerProps): ReactNode {
  const { t, display, buildPhrase } = useLocalization();
  const navigation = useNavigation();
  const now = useNow();
  const forecast = useForecast(site.id);
  const summary = useClimateSummary(site.id);
  const alert = forecast && summary && listRecordAlerts(forecast, summary, now).at(0);
  if (!alert) return null;
  return (
    <AlertRow
      icon={alert.type === "hottest" ? "thermometer-chevron-up" : "thermometer-chevron-down"}
      color={alert.type === "hottest" ? colors.coral : colors.blue}
      title={t(`alerts.record.${alert.type}.title`, {
        day: display.formatRelativeDate(alert.date, getLocalDate(now, site.timezone)),
      })}
      lines={[buildPhrase((formatter) => describeRecord(alert, t, formatter))]}
      onPress={() => navigation.navigate("Records")}
    />
  );
}
