import { range, sum } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { RainOutcome } from "@/domain/reliability";
import { colors } from "@/theme";
import { AppText, Icon, SpokenGroup, type IconName } from "../ui";

/** More days than this do not fit a small phone as one drop each, and are drawn as a bar. */
const MAX_DROP_COUNT = 10;

/** The days on which rain was forecast or fell. */
const DRAWN_OUTCOMES = ["hit", "falseAlarm", "miss"] as const;

const OUTCOME_ICONS: Record<RainOutcome, { name: IconName; color: string }> = {
  hit: { name: "water", color: colors.cyan },
  falseAlarm: { name: "water-off-outline", color: colors.caption },
  miss: { name: "water-alert", color: colors.amber },
  correctNegative: { name: "check", color: colors.green },
};

interface RainOutcomesProps {
  dayCounts: Record<RainOutcome, number>;
}

export function RainOutcomes({ dayCounts }: RainOutcomesProps): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <RainDrawing dayCounts={dayCounts} />
      <View className="gap-1.5 rounded-control bg-raised p-3">
        {[...DRAWN_OUTCOMES, "correctNegative" as const].map((outcome) => {
          const name = t(`reliability.rain.outcomes.${outcome}`);
          return (
            <SpokenGroup
              key={outcome}
              label={`${name}, ${t("reliability.days", { count: dayCounts[outcome] })}`}
              className="flex-row items-center gap-2"
            >
              <Icon {...OUTCOME_ICONS[outcome]} size={18} />
              <AppText variant="secondary" phrase={name} className="flex-1" />
              <AppText weight="medium">{dayCounts[outcome]}</AppText>
            </SpokenGroup>
          );
        })}
      </View>
    </>
  );
}

function RainDrawing({ dayCounts }: RainOutcomesProps): ReactNode {
  const outcomes = DRAWN_OUTCOMES.filter((outcome) => dayCounts[outcome] > 0);
  const dayCount = sum(outcomes, (outcome) => dayCounts[outcome]);
  if (dayCount <= 1) return null;

  if (dayCount > MAX_DROP_COUNT) {
    return (
      <View className="my-1 h-2.5 flex-row gap-[3px]">
        {outcomes.map((outcome) => (
          <View
            key={outcome}
            className="rounded-full"
            style={{ flexGrow: dayCounts[outcome], backgroundColor: OUTCOME_ICONS[outcome].color }}
          />
        ))}
      </View>
    );
  }
  return (
    <View className="flex-row">
      {outcomes.flatMap((outcome) =>
        range(dayCounts[outcome]).map((index) => (
          <View key={`${outcome}${index}`} className="max-w-8 grow">
            <Icon {...OUTCOME_ICONS[outcome]} size={25} />
          </View>
        )),
      )}
    </View>
  );
}
