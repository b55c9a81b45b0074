import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import {
  DAYS_PER_WEEK,
  getPeriodRange,
  summarizePeriod,
  type HistoryDay,
  type Normals,
  type PeriodSummary,
} from "@/domain/climate";
import { capitalizeText, joinSentences, type Localization, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import type { SceneKind } from "@/types";
import { describeAnomaly } from "../../history";
import { AppText, Grid } from "../../ui";
import { describeDateRange } from "../describeDateRange";
import { PosterCalendar } from "./PosterCalendar";
import { PosterFrame } from "./PosterFrame";
import { PosterWeek } from "./PosterWeek";

/** A period that is at least this far from normal gets the warm or the cold scene. */
const SCENE_ANOMALY_C = 1;

interface SummaryPosterProps {
  placeName: string;
  /** Consecutive, and not empty. */
  days: HistoryDay[];
  normals: Normals;
}

export function SummaryPoster({ placeName, days, normals }: SummaryPosterProps): ReactNode {
  const localization = useLocalization();
  const { t, display, spoken } = localization;
  const summary = summarizePeriod(days, normals);
  const figures = [
    { name: "highest", quantity: "temperature", value: summary.hottestDay?.tMax, color: colors.coral },
    { name: "lowest", quantity: "temperature", value: summary.coldestDay?.tMin, color: colors.blue },
    { name: "rain", quantity: "rain", value: summary.precipMm, color: colors.cyan },
  ] as const;
  return (
    <PosterFrame
      sceneKind={selectScene(summary)}
      placeName={placeName}
      subject={describePeriod(days, localization)}
      headline={summary.anomalyC === null ? null : describeAnomaly(summary.anomalyC, localization)}
      isProvisional={summary.hasProvisionalDays}
      spokenDetails={joinSentences(
        figures.map(({ name, quantity, value }) =>
          t("useful.point", {
            name: t(`useful.share.${name}`),
            value: spoken.formatQuantity(quantity, value),
          }),
        ),
      )}
    >
      <View className="grow justify-center rounded-card border border-outline bg-card/90 p-2">
        {days.length <= DAYS_PER_WEEK ? (
          <PosterWeek days={days} />
        ) : (
          <PosterCalendar days={days} normals={normals} />
        )}
      </View>
      <Grid columnCount={figures.length} gap={0}>
        {figures.map(({ name, quantity, value, color }) => (
          <View key={name} className="items-center">
            <AppText variant="valueSmall" color={color}>
              {display.formatQuantity(quantity, value)}
            </AppText>
            <AppText variant="caption" color={colors.secondary}>
              {t(`useful.share.${name}`)}
            </AppText>
          </View>
        ))}
      </Grid>
    </PosterFrame>
  );
}

function selectScene({ anomalyC }: PeriodSummary): SceneKind {
  if (anomalyC === null || Math.abs(anomalyC) < SCENE_ANOMALY_C) return "day";
  return anomalyC > 0 ? "twilight" : "snow";
}

/** Only a complete month goes by its name. */
function describePeriod(days: HistoryDay[], localization: Localization): Phrase {
  const startDate = days[0].date;
  const endDate = days[days.length - 1].date;
  const month = getPeriodRange("month", startDate);
  return startDate === month.startDate && endDate === month.endDate
    ? localization.buildPhrase((formatter) => capitalizeText(formatter.formatDate(startDate, "monthYear")))
    : describeDateRange({ startDate, endDate }, localization, "dateShort");
}
