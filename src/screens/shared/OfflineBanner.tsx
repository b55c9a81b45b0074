import type { ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { useForecast, useIsOnline, useOldestForecastTime, useRefreshTask, useSelectedPlace } from "@/hooks";
import { joinSentences, type Phrase } from "@/i18n";
import { joinPhrases } from "@/i18n/joinPhrases";
import { mapPhrase } from "@/i18n/mapPhrase";
import type { Instant, Site } from "@/types";

function useLastUpdatedPhrase(fetchedAt: Instant | undefined, site: Site | undefined): Phrase | null {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  if (fetchedAt === undefined || !site) return null;
  return buildPhrase((formatter) =>
    t("common.banner.lastUpdated", { time: formatter.formatDayAndTime(fetchedAt, now, site.timezone) }),
  );
}

interface OfflineBannerProps {
  site: Site;
  className?: string;
}

/** Says when the stored forecast was last updated, while the phone is offline or the last refresh failed. */
export function OfflineBanner({ site, className }: OfflineBannerProps): ReactNode {
  const { t } = useLocalization();
  const isOnline = useIsOnline();
  const lastUpdated = useLastUpdatedPhrase(useForecast(site.id)?.fetchedAt, site);
  const { error } = useRefreshTask("forecast", site);
  if (!lastUpdated || (isOnline && !error)) return null;

  return (
    <View className={className}>
      <Banner
        icon={isOnline ? "cloud-alert-outline" : "cloud-off-outline"}
        message={joinPhrases([!isOnline && t("common.banner.offline"), lastUpdated])}
      />
    </View>
  );
}

/** The banner above a searchable list of places. It gives the oldest forecast's time, in the selected place's zone. */
export function PlacesOfflineBanner(): ReactNode {
  const { t } = useLocalization();
  const lastUpdated = useLastUpdatedPhrase(useOldestForecastTime(), useSelectedPlace()?.site);
  const status = joinPhrases([t("common.banner.offline"), lastUpdated]);
  return (
    <Banner
      icon="cloud-off-outline"
      message={mapPhrase(status, (text) => joinSentences([text, t("places.search.offline")]))}
    />
  );
}
