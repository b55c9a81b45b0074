import type { ReactNode } from "react";
import { View } from "react-native";
import { HistoryCredit } from "@/components/history";
import { AppText, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import {
  DestinationButton,
  LandscapePanes,
  PackingCard,
  PortraitRow,
  TripWeekStepper,
  UsualRainCard,
  UsualTemperatures,
  WeeksChartCard,
} from "@/components/useful";
import { useLocalization, useNow, useServices, useSettings } from "@/contexts";
import { NORMAL_PERIOD } from "@/domain/climate";
import { buildPackingList, listTripWeeks, type TripWeek } from "@/domain/trip-planner";
import { useAction } from "@/hooks";
import { useWeekNormals } from "@/hooks/useful";
import type { NamedLocation } from "@/types";
import { getLocalDate } from "@/utils";
import { LoadFailureCard } from "../shared";

interface TripContentProps {
  destination: NamedLocation;
  /** Null stands for the current week. */
  week: number | null;
  onOpenPicker(): void;
}

export function TripContent({ destination, week, onOpenPicker }: TripContentProps): ReactNode {
  const chooseWeek = useAction(useServices().tripPlanner.chooseWeek).runAction;
  const weeks = listTripWeeks(getLocalDate(useNow(), destination.timezone));
  const selectedWeek = weeks.find((tripWeek) => tripWeek.week === week) ?? weeks[0];
  return (
    <>
      <TwoPaneLayout
        primary={<DestinationButton name={destination.name} onPress={onOpenPicker} />}
        secondary={<TripWeekStepper weeks={weeks} selectedWeek={selectedWeek} onSelect={chooseWeek} />}
      />
      <UsualWeather destination={destination} weeks={weeks} selectedWeek={selectedWeek} />
    </>
  );
}

interface UsualWeatherProps {
  destination: NamedLocation;
  weeks: TripWeek[];
  selectedWeek: TripWeek;
}

function UsualWeather({ destination, weeks, selectedWeek }: UsualWeatherProps): ReactNode {
  const { t } = useLocalization();
  const { comfortOffsetC } = useSettings();
  const { normals, error, retryDownload } = useWeekNormals(destination);
  if (error) return <LoadFailureCard title={t("useful.trip.failed")} error={error} onRetry={retryDownload} />;
  if (!normals) {
    return (
      <>
        <SkeletonCard height={237} />
        <AppText variant="secondary" className="text-center">
          {t("useful.trip.loading", NORMAL_PERIOD)}
        </AppText>
      </>
    );
  }

  const normal = normals[selectedWeek.week - 1];
  const packingList = buildPackingList(normal, comfortOffsetC);
  return (
    <>
      <LandscapePanes
        primary={
          <PortraitRow>
            <View className="grow gap-3">
              <UsualTemperatures normal={normal} />
              <UsualRainCard normal={normal} />
            </View>
            {packingList && <PackingCard packingList={packingList} />}
          </PortraitRow>
        }
        secondary={<WeeksChartCard weeks={weeks} selectedWeek={selectedWeek} normals={normals} />}
      />
      <HistoryCredit />
    </>
  );
}
