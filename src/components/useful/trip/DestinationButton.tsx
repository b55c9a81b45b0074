import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { AppText, Icon, IconBadge, Touchable } from "../../ui";

interface DestinationButtonProps {
  name: string;
  onPress(): void;
}

export function DestinationButton({ name, onPress }: DestinationButtonProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  return (
    <Touchable
      accessibilityLabel={`${name}, ${t("useful.trip.chooseDestination")}`}
      onPress={() => onPress()}
      className="min-h-[66px] flex-row items-center gap-3 rounded-card border border-outline bg-card py-2 pl-4 pr-5"
    >
      {!isCompact && <IconBadge name="map-marker-outline" color={colors.violet} />}
      <AppText variant="cardTitle" phrase={name} className="flex-1" />
      <Icon name="magnify" color={colors.secondary} />
    </Touchable>
  );
}
