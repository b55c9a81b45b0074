import type { ReactNode } from "react";
import { ChartCard } from "@/components/charts";
import { buildHourlyChart } from "@/components/forecast";
import { TileGrid } from "@/components/today";
import { CreditLink, Grid, SkeletonCard } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { listSurroundingHours } from "@/domain/forecast";
import type { TodayWeather } from "@/hooks/today";
import type { Place } from "@/types";
import { AirQualityCard } from "../air-quality";
import { WarningKeyPrompt } from "../alerts";
import { ReliabilityCard } from "../reliability";
import { IncrementalList } from "../shared";
import { SkyCard } from "../sky";
import { StationCard } from "../stations";
import { NextDaysCard } from "./NextDaysCard";
import { NextHoursCard } from "./NextHoursCard";

const HOURS_CARD_HEIGHT = 174;
const CHART_CARD_HEIGHT = 282;

interface TodayDetailsProps {
  place: Place;
  /** Null leaves out the forecast's cards. The others have their own sources. */
  weather: TodayWeather | null;
  /** The first forecast is downloading. */
  isLoading: boolean;
  hasTwoColumns: boolean;
}

/**
 * Mounts one section per frame, after Today's first. A deferred render would instead restart at each storage
 * change of the start-up refresh, which leaves a slow phone without these cards for seconds.
 */
export function TodayDetails({ place, weather, isLoading, hasTwoColumns }: TodayDetailsProps): ReactNode {
  const narrowTileColumnCount = useLayout().isCompact ? 1 : 2;
  const tileColumnCount = hasTwoColumns ? 3 : narrowTileColumnCount;
  const sections = [
    weather && !weather.isEmpty && <NextHoursCard key="hours" weather={weather} />,
    weather && <SurroundingHoursCard key="chart" weather={weather} />,
    <CardPair key="days" isSideBySide={hasTwoColumns && weather !== null}>
      <ReliabilityCard place={place} />
      {weather && <NextDaysCard siteId={place.siteId} weather={weather} />}
    </CardPair>,
    weather && <TileGrid key="tiles" {...weather} coordinates={place.site} columnCount={tileColumnCount} />,
    <WarningKeyPrompt key="keyPrompt" place={place} />,
    <StationCard key="station" place={place} />,
    <CardPair key="airAndSky" isSideBySide={hasTwoColumns}>
      <AirQualityCard place={place} />
      <SkyCard place={place} />
    </CardPair>,
  ];
  return (
    <IncrementalList items={sections} initialItemCount={0}>
      {(mountedSections) => (
        <>
          {isLoading && <SkeletonCard height={HOURS_CARD_HEIGHT} />}
          {isLoading && <SkeletonCard height={CHART_CARD_HEIGHT} />}
          {mountedSections}
          {mountedSections.length < sections.length ? (
            <SkeletonCard height={CHART_CARD_HEIGHT} />
          ) : (
            <CreditLink />
          )}
        </>
      )}
    </IncrementalList>
  );
}

interface CardPairProps {
  isSideBySide: boolean;
  children: ReactNode;
}

function CardPair({ isSideBySide, children }: CardPairProps): ReactNode {
  return isSideBySide ? <Grid columnCount={2}>{children}</Grid> : children;
}

interface SurroundingHoursCardProps {
  weather: TodayWeather;
}

function SurroundingHoursCard({ weather: { forecast, now } }: SurroundingHoursCardProps): ReactNode {
  const localization = useLocalization();
  const hours = listSurroundingHours(forecast, now);
  return (
    <ChartCard
      title={localization.t("today.chartTitle")}
      chart={buildHourlyChart({ hours, now, timezone: forecast.timezone }, "twoDays", localization)}
    />
  );
}
