import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { countRainOutcomes, MIN_SAMPLE_COUNT, type RainScore } from "@/domain/reliability";
import { joinSentences, type Translate } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Card, ProgressBar } from "../ui";
import { RainOutcomes } from "./RainOutcomes";
import { Tag } from "./Tag";
import { TaggedCard } from "./TaggedCard";
import { useRuleValues } from "./useRuleValues";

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
  const { basis, sampleCount, forecastCount, hitCount } = rain;

  if (sampleCount < MIN_SAMPLE_COUNT) {
    const progress = t("reliability.collecting.progress", { sampleCount, minDayCount: MIN_SAMPLE_COUNT });
    return (
      <Card title={t("reliability.rain.collecting")}>
        <ProgressBar fraction={sampleCount / MIN_SAMPLE_COUNT} color={colors.cyan} />
        <AppText variant="secondary">{joinSentences([progress, t("reliability.rain.delay")])}</AppText>
      </Card>
    );
  }
  const hitRateTag = forecastCount >= MIN_SAMPLE_COUNT && (
    <Tag
      label={buildPhrase((formatter) => formatter.formatPercent((100 * hitCount) / forecastCount))}
      color={colors.cyan}
    />
  );
  return (
    <TaggedCard title={describeHits(rain, t)} tag={hitRateTag}>
      <RainOutcomes dayCounts={countRainOutcomes(rain)} />
      <AppText
        variant="caption"
        phrase={buildPhrase((formatter) =>
          joinSentences([
            t("reliability.scope", { count: leadDays }),
            t(`reliability.rain.${basis}`, formatRuleValues(formatter)),
          ]),
        )}
      />
    </TaggedCard>
  );
}
