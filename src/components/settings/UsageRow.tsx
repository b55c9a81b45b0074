import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { joinSentences, type Phrase } from "@/i18n";
import { describeByteCount } from "@/i18n/describeByteCount";
import type { Usage } from "@/services/user-data";
import { AppText, SpokenGroup } from "../ui";
import { UsageBar } from "./UsageBar";

interface UsageRowProps {
  name: string;
  detail?: Phrase | null;
  usage: Usage;
  /** The size of the largest row. */
  maxByteCount: number;
  button: ReactNode;
}

export function UsageRow({ name, detail, usage, maxByteCount, button }: UsageRowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { isCompact } = useLayout();
  const size = describeByteCount(usage.totalByteCount, localization);
  const sentence = usage.isMeasured
    ? t("settings.storage.placeUsage", { name, size: size.spoken })
    : joinSentences([name, t("common.loading")]);
  return (
    <View className="flex-row items-center gap-4 py-3">
      <SpokenGroup label={joinSentences([sentence, detail?.spoken])} className="flex-1 gap-1.5">
        <View className={isCompact ? "" : "flex-row items-center justify-between gap-3"}>
          <AppText weight="medium" className="shrink">
            {name}
          </AppText>
          <AppText variant="secondary" phrase={usage.isMeasured ? size : "…"} />
        </View>
        <UsageBar usage={usage} maxByteCount={maxByteCount} height={6} />
        {detail && <AppText variant="caption" phrase={detail} />}
      </SpokenGroup>
      {button}
    </View>
  );
}
