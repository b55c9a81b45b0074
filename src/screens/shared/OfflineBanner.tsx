import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { useForecast, useIsOnline, useRefreshTask } from "@/hooks";
import { joinSentences } from "@/i18n";
import type { Site } from "@/types";

interface OfflineBannerProps {
  site: Site;
  className?: string;
}

/** Says when the stored forecast was last updated, while the phone is offline or the last refresh failed. */
export function OfflineBanner({ site, className }: OfflineBannerProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const isOnline = useIsOnline();
  const forecast = useForecast(site.id);
  const { error } = useRefreshTask("forecast", site);
  if (isOnline && !(error && forecast)) return null;

  const offlineText = !isOnline && t("common.banner.offline");
  const lastUpdated =
    forecast &&
    buildPhrase((formatter) =>
      t("common.banner.lastUpdated", {
        time: formatter.formatDayAndTime(forecast.fetchedAt, now, site.timezone),
      }),
    );
  return (
    <View className={className}>
      <Banner
        icon={isOnline ? "cloud-alert-outline" : "cloud-off-outline"}
        message={{
          text: [offlineText, lastUpdated?.text].filter(Boolean).join(" · "),
          spoken: joinSentences([offlineText, lastUpdated?.spoken]),
        }}
      />
    </View>
  );
}
