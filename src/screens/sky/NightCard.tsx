import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { NightTimeline } from "@/components/sky";
import { AppText, Card } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { listHoursBetween } from "@/domain/forecast";
import { getCloudOutlook, listViewingWindows, type TimeInterval } from "@/domain/sky";
import { useForecast } from "@/hooks";
import { joinSentences } from "@/i18n";
import type { Instant, Site } from "@/types";
import { DAY_MS } from "@/utils";

interface NightCardProps {
  site: Site;
  /** Null when it does not get dark. */
  night: TimeInterval | null;
}

/** Says whether the night will be clear, and when the Moon and each planet are up. */
export function NightCard({ site, night }: NightCardProps): ReactNode {
  const { t, display } = useLocalization();
  const now = useNow();
  const forecast = useForecast(site.id);
  const windows = useMemo(() => (night ? listViewingWindows(site, night) : []), [site, night]);
  if (!night) {
    return (
      <Card title={t("sky.night.title")}>
        <AppText variant="secondary">{t("sky.night.neverDark")}</AppText>
      </Card>
    );
  }

  const formatTime = (time: Instant): string => display.formatTime(time, site.timezone);
  const hasBegun = night.start <= now;
  const outlook = forecast && getCloudOutlook(forecast, night);
  const darkness =
    night.end - night.start >= DAY_MS
      ? t("sky.night.alwaysDark")
      : t(hasBegun ? "sky.night.darkUntil" : "sky.night.darkBetween", {
          start: formatTime(night.start),
          end: formatTime(night.end),
        });
  return (
    <Card title={t(hasBegun ? "sky.night.remainderTitle" : "sky.night.title")}>
      <View>
        <AppText variant="headline">{t(`sky.night.clouds.${outlook?.category ?? "unknown"}`)}</AppText>
        <AppText variant="secondary">
          {joinSentences([
            darkness,
            outlook?.category === "partlyCloudy" &&
              t("sky.night.clearest", { time: formatTime(outlook.clearestTime) }),
            windows.length === 0 && t("sky.night.onlyStars"),
          ])}
        </AppText>
      </View>
      <NightTimeline
        night={night}
        hours={forecast ? listHoursBetween(forecast, night.start, night.end) : []}
        windows={windows}
        timezone={site.timezone}
      />
    </Card>
  );
}
