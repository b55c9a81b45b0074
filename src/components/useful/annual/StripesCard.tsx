import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { AnnualValue } from "@/domain/climate";
import { colors } from "@/theme";
import { AppText, Card, IconButton } from "../../ui";
import { WarmingStripes } from "./WarmingStripes";

interface StripesCardProps {
  /** Not empty. */
  years: AnnualValue[];
  onShare(): void;
}

export function StripesCard({ years, onShare }: StripesCardProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Card
      isStretched
      title={t("useful.stripes.title", { year: years[0].year })}
      accessory={
        <IconButton
          icon="share-variant-outline"
          variant="plain"
          color={colors.secondary}
          label={t("useful.stripes.share")}
          onPress={onShare}
        />
      }
    >
      <WarmingStripes years={years} minHeight={72} hasYearLabels />
      <AppText variant="secondary">{t("useful.stripes.caption")}</AppText>
    </Card>
  );
}
