import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { MoonSummary } from "@/components/sky";
import { Card } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { computeMoonPhase, findPlanetHighlight } from "@/domain/sky";
import type { Instant, Place } from "@/types";

interface SkyCardProps {
  place: Place;
}

export function SkyCard({ place: { site } }: SkyCardProps): ReactNode {
  const { t, display } = useLocalization();
  const navigation = useNavigation();
  const now = useNow();
  // Null on the first render, so that the planets are computed after Today's first frame.
  const deferredNow = useDeferredValue<Instant | null>(now, null);
  const highlight = useMemo(
    () => (deferredNow === null ? null : findPlanetHighlight(site, deferredNow)),
    [site, deferredNow],
  );
  const detail = highlight
    ? t(`sky.card.${highlight.period}`, {
        count: highlight.planetIds.length,
        names: display.formatList(highlight.planetIds.map((id) => t(`sky.bodies.${id}`))),
      })
    : undefined;
  return (
    <Card isStretched title={t("sky.title")} onOpen={() => navigation.navigate("SkyNow")}>
      <MoonSummary phase={computeMoonPhase(site, now)} discSize={56} detail={detail} />
    </Card>
  );
}
