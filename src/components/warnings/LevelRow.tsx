import type { ReactNode } from "react";
import { View } from "react-native";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import type { WarningLevel } from "@/types/warnings";
import { AppText, SpokenGroup } from "../ui";
import { LEVEL_COLORS } from "./appearance";

interface LevelRowProps {
  level: WarningLevel;
  title: Phrase | string;
  detail: string;
}

/** Two lines of text beside a stripe in the level's colour. */
export function LevelRow({ level, title, detail }: LevelRowProps): ReactNode {
  return (
    <SpokenGroup label={joinSentences([convertToPhrase(title).spoken, detail])} className="flex-row gap-3">
      <View className="w-1 rounded-full" style={{ backgroundColor: LEVEL_COLORS[level] }} />
      <View className="flex-1">
        <AppText weight="medium" phrase={title} />
        <AppText variant="label" phrase={detail} />
      </View>
    </SpokenGroup>
  );
}
