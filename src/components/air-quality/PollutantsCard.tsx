import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { getUsAveragingHours, type AirConditions, type PollutantReading } from "@/domain/air-quality";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import { HOUR_MS } from "@/utils";
import { AppText, Card, ProgressBar, RichText, SpokenGroup } from "../ui";
import { getRatingColor } from "./bandColors";
import { formatCategory } from "./formatRating";

/** Keeps the colour of a very low value visible. */
const MIN_BAR_FRACTION = 0.03;

/** Below this concentration a decimal can decide the band, so it is shown. */
const MIN_ROUNDED_CONCENTRATION = 10;

interface PollutantsCardProps {
  conditions: AirConditions;
}

export function PollutantsCard({ conditions }: PollutantsCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { overall, pollutants, dominantPollutant } = conditions;
  return (
    <Card title={t("airQuality.pollutants.title")} isStretched>
      {dominantPollutant && (
        <RichText
          variant="secondary"
          textKey="airQuality.pollutants.dominant"
          getValues={() => ({ name: t(`airQuality.metrics.${dominantPollutant}`) })}
        />
      )}
      {pollutants.map((reading) => (
        <PollutantRow key={reading.pollutant} reading={reading} />
      ))}
      {overall.scale === "usIndex" && (
        <AppText
          variant="caption"
          phrase={buildPhrase((formatter) =>
            t("airQuality.pollutants.averaging", {
              particlePeriod: formatter.formatDuration(getUsAveragingHours("pm25") * HOUR_MS),
              gasPeriod: formatter.formatDuration(getUsAveragingHours("o3") * HOUR_MS),
            }),
          )}
        />
      )}
    </Card>
  );
}

interface PollutantRowProps {
  reading: PollutantReading;
}

function PollutantRow({ reading: { pollutant, concentration, rating } }: PollutantRowProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  const name = t(`airQuality.metrics.${pollutant}`);
  const decimalCount = concentration !== null && concentration < MIN_ROUNDED_CONCENTRATION ? 1 : 0;
  const value = buildPhrase((formatter) =>
    formatter.formatQuantity("concentration", concentration, { decimalCount }),
  );
  const category = rating && formatCategory(rating, t);
  return (
    <SpokenGroup
      className="grow justify-center gap-1.5"
      label={joinSentences([t("airQuality.namedValue", { name, value: value.spoken }), category])}
    >
      <View>
        <AppText weight="medium">{name}</AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="label" className={isCompact ? "shrink" : "flex-1"}>
            {category}
          </AppText>
          <AppText variant="secondary">{value.text}</AppText>
        </View>
      </View>
      <ProgressBar
        fraction={rating ? Math.max(MIN_BAR_FRACTION, rating.fraction) : 0}
        color={rating ? getRatingColor(rating) : colors.track}
      />
    </SpokenGroup>
  );
}
