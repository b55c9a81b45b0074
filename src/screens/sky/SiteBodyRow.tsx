import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";
import { BodyRow, describeCrossings, useIsPaneNarrow } from "@/components/sky";
import { useLocalization, useNow } from "@/contexts";
import { listNextCrossings, type BodyId, type Sky, type SkyBody } from "@/domain/sky";
import type { Site } from "@/types";

interface SiteBodyRowProps {
  site: Site;
  sky: Sky;
  body: SkyBody;
  isSelected?: boolean;
  /** Makes the row selectable and adds the button that opens the compass. */
  onSelect?(bodyId: BodyId): void;
}

/** Each row searches for its own rise and set, so that bodies outside the list cost nothing. */
export function SiteBodyRow({
  site,
  sky: { time, moonPhase },
  body,
  isSelected = false,
  onSelect,
}: SiteBodyRowProps): ReactNode {
  const localization = useLocalization();
  const navigation = useNavigation();
  const now = useNow();
  const crossings = useMemo(() => listNextCrossings(body, site, time), [body, site, time]);
  const shownCrossings = useIsPaneNarrow() && onSelect ? crossings.slice(0, 1) : crossings;
  return (
    <BodyRow
      body={body}
      moonPhase={moonPhase}
      crossings={describeCrossings(
        shownCrossings,
        { body, time, now, timezone: site.timezone },
        localization,
      )}
      actions={
        onSelect && {
          isSelected,
          onSelect: () => onSelect(body.id),
          onFind: () => navigation.navigate("SkyCompass", { bodyId: body.id }),
        }
      }
    />
  );
}
