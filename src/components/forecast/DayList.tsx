import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useLayout, useLocalization } from "@/contexts";
import type { DayOutlook } from "@/domain/forecast";
import { joinSentences } from "@/i18n";
import { describeDay } from "@/i18n/describeForecast";
import { motion } from "@/theme";
import type { Measurement } from "@/types";
import type { LeadScore } from "@/types/reliability";
import { formatErrorSize } from "../reliability";
import { RowList, Touchable } from "../ui";
import { findTypicalErrorC } from "./buildDaysChart";
import { DayDetails } from "./DayDetails";
import { DayRow } from "./DayRow";
import type { TemperatureScale } from "./temperatureScale";

interface DayListProps {
  days: DayOutlook[];
  scale: TemperatureScale;
  leadScores: LeadScore[];
  currentC: Measurement;
  timezone: string;
}

/** Days with range bars on a shared scale. A row expands to its details. */
export function DayList({ days, scale, leadScores, currentC, timezone }: DayListProps): ReactNode {
  const localization = useLocalization();
  const { isCompact } = useLayout();
  const { t, spoken } = localization;
  return (
    <RowList>
      {days.map((day) => {
        const typicalErrorC = findTypicalErrorC(leadScores, day, "tMax");
        const errorSentence =
          typicalErrorC !== null &&
          t("forecast.spoken.typicalError", { error: formatErrorSize(spoken, typicalErrorC) });
        return (
          <ExpandableRow
            key={day.date}
            label={joinSentences([describeDay(day, localization), errorSentence])}
            details={<DayDetails day={day} timezone={timezone} columnCount={isCompact ? 1 : 2} />}
          >
            <DayRow day={day} scale={scale} currentC={currentC} typicalErrorC={typicalErrorC} />
          </ExpandableRow>
        );
      })}
    </RowList>
  );
}

interface ExpandableRowProps {
  label: string;
  details: ReactNode;
  children: ReactNode;
}

function ExpandableRow({ label, details, children }: ExpandableRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        accessibilityLabel={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {children}
      </Touchable>
      {isExpanded && <Animated.View entering={FadeIn.duration(motion.transitionMs)}>{details}</Animated.View>}
    </View>
  );
}
