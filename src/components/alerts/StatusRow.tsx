import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Icon, SpokenGroup, Touchable, type IconName } from "../ui";

const ROW_CLASS_NAME = "flex-row items-center gap-3 rounded-card border border-line bg-card px-4 py-3";

interface StatusRowProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  detail?: Phrase | string;
  /** Names what a press does. */
  actionLabel?: string;
  onPress?(): void;
  isBusy?: boolean;
}

/** A slim card that reports a state, and offers at most one action. */
export function StatusRow({
  icon,
  iconColor = colors.secondary,
  title,
  detail,
  actionLabel,
  onPress,
  isBusy,
}: StatusRowProps): ReactNode {
  const { isCompact } = useLayout();
  const label = joinSentences([title, detail && convertToPhrase(detail).spoken, actionLabel]);
  const content = (
    <>
      {!isCompact && <Icon name={icon} size={26} color={iconColor} />}
      <View className="flex-1">
        <AppText variant="secondary" weight="medium" color={colors.primary} phrase={title} />
        {detail ? <AppText variant="label" phrase={detail} /> : null}
        {actionLabel ? (
          <AppText
            variant="label"
            weight="medium"
            color={colors.blue}
            phrase={actionLabel}
            className={detail ? "mt-1" : undefined}
          />
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <SpokenGroup label={label} aria-busy={isBusy} className={ROW_CLASS_NAME}>
        {content}
      </SpokenGroup>
    );
  }
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
      {!(isCompact && actionLabel) && <Icon name="chevron-right" color={colors.caption} />}
    </Touchable>
  );
}
