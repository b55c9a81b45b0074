import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { MIN_SAMPLE_COUNT, type RainScore } from "@/domain/reliability";
import { joinSentences, type Translate } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Card, Icon, ProgressBar } from "../ui";
import { useRuleValues } from "./useRuleValues";

/** More forecasts of rain than this are drawn as a bar instead of one drop each. */
const MAX_DROP_COUNT = 20;

function describeHits({ forecastCount, hitCount }: RainScore, t: Translate): string {
  if (forecastCount === 0) return t("reliability.rain.noneForecast");
  if (forecastCount === 1)
    return t(hitCount === 1 ? "reliability.rain.singleHit" : "reliability.rain.singleMiss");
  return t("reliability.rain.hits", { forecastCount, hitCount });
}

interface RainCardProps {
  rain: RainScore;
  leadDays: number;
}

/** How often forecast rain came, and how often rain came without a forecast. */
export function RainCard({ rain, leadDays }: RainCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const formatRuleValues = useRuleValues();
  const { basis, sampleCount, forecastCount, unforecastCount } = rain;

  if (sampleCount < MIN_SAMPLE_COUNT) {
    const progress = t("reliability.collecting.progress", { sampleCount, minDayCount: MIN_SAMPLE_COUNT });
    return (
      <Card title={t("reliability.rain.collecting")}>
        <ProgressBar fraction={sampleCount / MIN_SAMPLE_COUNT} color={colors.cyan} />
        <AppText variant="secondary">{joinSentences([progress, t("reliability.rain.delay")])}</AppText>
      </Card>
    );
  }
  return (
    <Card title={describeHits(rain, t)}>
      {forecastCount > 0 && <RainOutcomes rain={rain} />}
      <View className="gap-1">
        <AppText variant="secondary">
          {unforecastCount === 0
            ? t("reliability.rain.noneMissed")
            : t("reliability.rain.missed", { count: unforecastCount })}
        </AppText>
        <AppText
          variant="caption"
          phrase={buildPhrase((formatter) =>
            joinSentences([
              t("reliability.scope", { count: leadDays }),
              t(`reliability.rain.${basis}`, formatRuleValues(formatter)),
            ]),
          )}
        />
      </View>
    </Card>
  );
}

interface RainOutcomesProps {
  rain: RainScore;
}

function RainOutcomes({ rain: { forecastCount, hitCount } }: RainOutcomesProps): ReactNode {
  const { display } = useLocalization();
  const hitShare = hitCount / forecastCount;
  return (
    <View aria-hidden className="flex-row items-center gap-3">
      {forecastCount > MAX_DROP_COUNT ? (
        <View className="flex-1">
          <ProgressBar fraction={hitShare} color={colors.cyan} />
        </View>
      ) : (
        <View className="flex-1 flex-row flex-wrap gap-0.5">
          {range(forecastCount).map((index) =>
            index < hitCount ? (
              <Icon key={index} name="water" size={26} color={colors.cyan} />
            ) : (
              <Icon key={index} name="water-off-outline" size={26} color={colors.caption} />
            ),
          )}
        </View>
      )}
      {forecastCount >= MIN_SAMPLE_COUNT && (
        <AppText variant="headline" color={colors.cyan}>
          {display.formatPercent(100 * hitShare)}
        </AppText>
      )}
    </View>
  );
}
