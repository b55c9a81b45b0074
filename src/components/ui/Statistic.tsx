import type { ReactNode } from "react";
import { convertToPhrase, type Phrase } from "@/i18n";
import { AppText } from "./AppText";
import { SpokenGroup } from "./SpokenGroup";

interface StatisticProps {
  value: Phrase | string;
  /** Continues the value as a sentence: "113 mm", "of rain". */
  caption: Phrase | string;
  color?: string;
}

export function Statistic({ value, caption, color }: StatisticProps): ReactNode {
  return (
    <SpokenGroup
      label={`${convertToPhrase(value).spoken} ${convertToPhrase(caption).spoken}`}
      className="max-w-full"
    >
      <AppText variant="valueSmall" color={color} phrase={value} />
      <AppText variant="caption" phrase={caption} />
    </SpokenGroup>
  );
}
