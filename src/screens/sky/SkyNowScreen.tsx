import type { ReactNode } from "react";
import { useIsPaneNarrow } from "@/components/sky";
import { AppText } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { getPresentWeather } from "@/domain/forecast";
import { useForecast, useSelectedPlace } from "@/hooks";
import { describeSkyState } from "@/i18n";
import { joinPhrases } from "@/i18n/joinPhrases";
import type { Place } from "@/types";
import { PlaceScreenLayout } from "../shared";
import { SkyOverview } from "./SkyOverview";

export function SkyNowScreen(): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const place = useSelectedPlace();
  const help = buildPhrase(({ formatQuantity }) =>
    t("sky.help", { rightAngle: formatQuantity("angle", 90), fistAngle: formatQuantity("angle", 10) }),
  );
  return (
    <PlaceScreenLayout title={t("sky.title")} subtitle={place && <SkySubtitle place={place} />} help={help}>
      {({ site }) => <SkyOverview site={site} />}
    </PlaceScreenLayout>
  );
}

interface SkySubtitleProps {
  place: Place;
}

function SkySubtitle({ place: { name, site } }: SkySubtitleProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const isPaneNarrow = useIsPaneNarrow();
  const now = useNow();
  const forecast = useForecast(site.id);
  const weather = forecast && getPresentWeather(forecast, now);
  const time = buildPhrase(({ formatTime }) => formatTime(now, site.timezone));
  const conditions = weather?.skyState && describeSkyState(weather.skyState, weather.isDay, t);
  return (
    <AppText
      variant="secondary"
      phrase={joinPhrases(isPaneNarrow ? [name, time] : [name, time, conditions])}
    />
  );
}
