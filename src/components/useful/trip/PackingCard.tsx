import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { PackingList } from "@/domain/trip-planner";
import { GarmentRow } from "../../clothing";
import { AppText, Card } from "../../ui";

interface PackingCardProps {
  packingList: PackingList;
}

export function PackingCard({ packingList: { garments, needsLayers } }: PackingCardProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Card isStretched title={t("useful.trip.pack.title")}>
      <AppText variant="secondary" className="-mt-2">
        {t(needsLayers ? "useful.trip.pack.layers" : "useful.trip.pack.oneOutfit")}
      </AppText>
      <GarmentRow garments={garments} />
    </Card>
  );
}
