import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Icon, SpokenGroup, Touchable, type IconName } from "../ui";

interface StatusRowProps {
  icon: IconName;
  iconColor?: string;
  title: string;
  detail?: Phrase | string;
  /** Names what a press does. */
  actionLabel?: string;
  onPress?(): void;
  isBusy?: boolean;
  /** Draws the row as a panel inside another card. */
  isNested?: boolean;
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
  isNested,
}: StatusRowProps): ReactNode {
  const { isCompact } = useLayout();
  const label = joinSentences([title, detail && convertToPhrase(detail).spoken, actionLabel]);
  const surfaceClassName = isNested
    ? "rounded-control bg-raised px-3.5"
    : "rounded-card border border-line bg-card px-4";
  const className = `flex-row items-center gap-3 py-3 ${surfaceClassName}`;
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
      <SpokenGroup label={label} aria-busy={isBusy} className={className}>
        {content}
      </SpokenGroup>
    );
  }
  return (
    <Touchable accessibilityLabel={label} onPress={() => onPress()} className={className}>
      {content}
      {!(isCompact && actionLabel) && <Icon name="chevron-right" color={colors.caption} />}
    </Touchable>
  );
}
