import type { ReactNode } from "react";
import { ChartCard } from "@/components/charts";
import { buildHourlyChart } from "@/components/forecast";
import { TileGrid } from "@/components/today";
import { CreditLink, Grid } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { listSurroundingHours } from "@/domain/forecast";
import type { TodayWeather } from "@/hooks/today";
import type { Place } from "@/types";
import { AirQualityCard } from "../air-quality";
import { ReliabilityCard } from "../reliability";
import { SkyCard } from "../sky";
import { StationCard } from "../stations";
import { NextDaysCard } from "./NextDaysCard";

interface TodayDetailsProps {
  place: Place;
  /** Null leaves out the forecast's cards. The others have their own sources. */
  weather: TodayWeather | null;
  hasTwoColumns: boolean;
}

export function TodayDetails({ place, weather, hasTwoColumns }: TodayDetailsProps): ReactNode {
  const narrowTileColumnCount = useLayout().isCompact ? 1 : 2;
  return (
    <>
      {weather && <SurroundingHoursCard weather={weather} />}
      <CardPair isSideBySide={hasTwoColumns && weather !== null}>
        <ReliabilityCard place={place} />
        {weather && <NextDaysCard siteId={place.siteId} weather={weather} />}
      </CardPair>
      {weather && (
        <TileGrid
          {...weather}
          coordinates={place.site}
          columnCount={hasTwoColumns ? 3 : narrowTileColumnCount}
        />
      )}
      <StationCard place={place} />
      <CardPair isSideBySide={hasTwoColumns}>
        <AirQualityCard place={place} />
        <SkyCard place={place} />
      </CardPair>
      <CreditLink />
    </>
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
      chart={buildHourlyChart({ hours, now, timezone: forecast.timezone, hourStep: 6 }, localization)}
    />
  );
}
