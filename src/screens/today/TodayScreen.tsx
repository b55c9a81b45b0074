import type { ReactNode } from "react";
import { ConditionsPanel, TodayLayout } from "@/components/today";
import { CreditLink, SkeletonCard } from "@/components/ui";
import { useNow } from "@/contexts";
import { findToday, getPresentWeather } from "@/domain/forecast";
import { useSelectedPlace } from "@/hooks";
import { AirQualityCard } from "../air-quality";
import { PossibleRecordBanner, WarningList } from "../alerts";
import { ReliabilityCard } from "../reliability";
import { ForecastBoundary, NoPlaceCard, OfflineBanner, usePullToRefresh } from "../shared";
import { SkyCard } from "../sky";
import { StationCard } from "../stations";
import { TodayHeader } from "./TodayHeader";

export function TodayScreen(): ReactNode {
  const now = useNow();
  const place = useSelectedPlace();
  const refreshControl = usePullToRefresh(place);
  return (
    <TodayLayout
      scene={{ sceneKind: "day", skyState: "mostlyClear", sunAltitudeDeg: 30 }}
      refreshControl={refreshControl}
      hero={
        <>
          <TodayHeader place={place} />
          {place && <OfflineBanner site={place.site} />}
          {place ? (
            <ForecastBoundary site={place.site} skeleton={<SkeletonCard height={206} />}>
              {(forecast) => {
                const weather = getPresentWeather(forecast, now);
                return (
                  weather && (
                    <ConditionsPanel
                      weather={weather}
                      today={findToday(forecast, now)}
                      now={now}
                      timezone={forecast.timezone}
                    />
                  )
                );
              }}
            </ForecastBoundary>
          ) : (
            <NoPlaceCard />
          )}
        </>
      }
      renderDetails={() =>
        place && (
          <>
            <ReliabilityCard place={place} />
            <StationCard place={place} />
            <AirQualityCard place={place} />
            <SkyCard place={place} />
            <CreditLink />
          </>
        )
      }
    >
      {place && <WarningList place={place} />}
      {place && <PossibleRecordBanner place={place} />}
    </TodayLayout>
  );
}
