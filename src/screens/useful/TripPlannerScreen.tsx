import { useState, type ReactNode } from "react";
import { IconBadge, ScreenLayout, SkeletonCard, StateCard } from "@/components/ui";
import { useLocalization, useServices } from "@/contexts";
import { DAY_THRESHOLDS, NORMAL_PERIOD } from "@/domain/climate";
import { useAction, useSelectedPlace } from "@/hooks";
import { useTripPlan } from "@/hooks/useful";
import { colors } from "@/theme";
import { PlacePickerSheet } from "../shared";
import { TripContent } from "./TripContent";

export function TripPlannerScreen(): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const chooseDestination = useAction(useServices().tripPlanner.chooseDestination).runAction;
  const place = useSelectedPlace();
  const plan = useTripPlan();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const destination = plan?.destination ?? (place && { ...place.site, name: place.name });
  const openPicker = (): void => setIsPickerOpen(true);
  const help = buildPhrase((formatter) =>
    t("useful.trip.help", { ...NORMAL_PERIOD, rain: formatter.formatRain(DAY_THRESHOLDS.rainyMm) }),
  );

  function renderContent(): ReactNode {
    if (plan === undefined) return <SkeletonCard height={260} />;
    if (destination)
      return <TripContent destination={destination} week={plan?.week ?? null} onOpenPicker={openPicker} />;
    return (
      <StateCard
        illustration={<IconBadge name="bag-suitcase-outline" color={colors.violet} />}
        title={t("useful.trip.empty.title")}
        message={t("useful.trip.empty.message")}
        action={{ label: t("useful.trip.chooseDestination"), onPress: openPicker }}
      />
    );
  }

  return (
    <ScreenLayout title={t("useful.entries.TripPlanner.title")} help={help}>
      {renderContent()}
      {isPickerOpen && (
        <PlacePickerSheet
          title={t("useful.trip.chooseDestination")}
          onPick={chooseDestination}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
