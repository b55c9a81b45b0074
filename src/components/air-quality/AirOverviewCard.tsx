import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { AirConditions, AqiRating } from "@/domain/air-quality";
import type { IndexScale } from "@/types/airQuality";
import { AppText, Card, Divider, Grid, Icon, SpokenGroup, type IconName } from "../ui";
import { AqiGauge } from "./AqiGauge";
import { getRatingColor } from "./bandColors";
import { describeOverallRating, formatCategory, formatRating } from "./formatRating";

/** The longest category that fits inside the gauge at the default text size. */
const MAX_GAUGE_LABEL_LENGTH = 10;

const ADVICE_ICONS: Record<AirConditions["advice"], IconName> = {
  ideal: "run",
  fine: "run",
  acceptable: "walk",
  caution: "lungs",
  reduceExertion: "lungs",
  avoidExertion: "face-mask-outline",
  stayIndoors: "home-alert-outline",
};

interface AirOverviewCardProps {
  conditions: AirConditions;
}

/** The overall category with its health advice, and both indices. */
export function AirOverviewCard({
  conditions: { overall, advice, ratings },
}: AirOverviewCardProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact, textScale } = useLayout();
  const category = formatCategory(overall, t);
  const isLabelInGauge = category.length * textScale <= MAX_GAUGE_LABEL_LENGTH;
  const categoryLabel = (
    <AppText variant="value" className="self-stretch text-center">
      {category}
    </AppText>
  );
  return (
    <Card>
      <SpokenGroup label={describeOverallRating(overall, t)} className="gap-1 pt-1">
        <AqiGauge rating={overall}>
          <Icon name={ADVICE_ICONS[advice]} size={isLabelInGauge ? 32 : 64} color={getRatingColor(overall)} />
          {isLabelInGauge && categoryLabel}
        </AqiGauge>
        {!isLabelInGauge && categoryLabel}
      </SpokenGroup>
      <View className="gap-0.5">
        <AppText weight="medium" className="text-center">
          {t(`airQuality.advice.${advice}.general`)}
        </AppText>
        <AppText variant="secondary" className="text-center">
          {t(`airQuality.advice.${advice}.sensitive`)}
        </AppText>
      </View>
      <Divider />
      <Grid columnCount={isCompact ? 1 : 2}>
        <IndexValue scale="europeanIndex" rating={ratings.europeanIndex} />
        <IndexValue scale="usIndex" rating={ratings.usIndex} />
      </Grid>
    </Card>
  );
}

interface IndexValueProps {
  scale: IndexScale;
  rating: AqiRating | null;
}

function IndexValue({ scale, rating }: IndexValueProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const name = t(`airQuality.metrics.${scale}`);
  return (
    <SpokenGroup label={t("airQuality.namedValue", { name, value: formatRating(rating, spoken, t) })}>
      <AppText variant="label" className="text-center">
        {name}
      </AppText>
      <View className="flex-row items-center justify-center gap-2">
        {rating && (
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: getRatingColor(rating) }} />
        )}
        <AppText variant="valueSmall">{display.formatNumber(rating?.aqi)}</AppText>
      </View>
      {rating && (
        <AppText variant="caption" className="text-center">
          {formatCategory(rating, t)}
        </AppText>
      )}
    </SpokenGroup>
  );
}
