import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { rateLead, type LeadRating } from "@/domain/reliability";
import { capitalizeText } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import type { LeadScore, ReliabilityVerdict } from "@/types/reliability";
import { addDays } from "@/utils";
import { AppText, Grid } from "../ui";
import { Legend } from "./Legend";
import { useRuleValues } from "./useRuleValues";

const RATING_COLORS: Record<LeadRating, string> = {
  good: colors.green,
  poor: colors.amber,
  unscored: colors.outline,
};

const COMPACT_COLUMN_COUNT = 4;

interface WeekRatingsProps {
  /** Leads 1 to 7, in order. */
  leads: LeadScore[];
  verdict: ReliabilityVerdict;
  today: IsoDate;
}

/** Draws the verdict on the coming week: which days of today's forecast can be relied on. */
export function WeekRatings({ leads, verdict, today }: WeekRatingsProps): ReactNode {
  const { t, display } = useLocalization();
  const { isCompact } = useLayout();
  const formatRuleValues = useRuleValues();
  const ratings = leads.map((lead) => rateLead(lead, verdict));
  return (
    <View aria-hidden className="gap-2.5">
      <Grid columnCount={isCompact ? COMPACT_COLUMN_COUNT : ratings.length} gap={3}>
        {ratings.map((rating, index) => (
          <View key={index} className="gap-1 pt-1">
            <AppText
              variant="caption"
              color={rating === "good" ? colors.primary : undefined}
              className="text-center"
            >
              {capitalizeText(display.formatDate(addDays(today, index + 1), "weekdayShort"))}
            </AppText>
            <RatingBar rating={rating} />
          </View>
        ))}
      </Grid>
      <Legend
        entries={[...new Set(ratings)].map((rating) => ({
          label: t(`reliability.ratings.${rating}`, formatRuleValues(display)),
          swatch: <RatingBar rating={rating} />,
        }))}
      />
    </View>
  );
}

interface RatingBarProps {
  rating: LeadRating;
}

/** A poor rating is hollow, so that it differs from a good one by more than colour. */
function RatingBar({ rating }: RatingBarProps): ReactNode {
  const color = RATING_COLORS[rating];
  return (
    <View
      className="h-2 min-w-3.5 rounded-full"
      style={rating === "poor" ? { borderWidth: 1.5, borderColor: color } : { backgroundColor: color }}
    />
  );
}
