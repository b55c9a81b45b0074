import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement, useLayout, useLocalization } from "@/contexts";
import { VERDICTS, type Verdict } from "@/domain/clothing";
import { describeComfortOffset } from "@/i18n/describeComfortOffset";
import { colors } from "@/theme";
import { applyOpacity } from "@/utils";
import { AppText, Icon, Touchable, type IconName } from "../ui";

/** The window width, in units of scaled text, at which three buttons fit with the icon beside the label. */
const INLINE_ICON_MIN_WIDTH = 384;

const ICON_SIZE = 17;
const ICON_GAP = 4;

const VERDICT_ICONS: Record<Verdict, { name: IconName; color: string }> = {
  tooCold: { name: "snowflake", color: colors.blue },
  right: { name: "thumb-up-outline", color: colors.green },
  tooWarm: { name: "fire", color: colors.coral },
};

interface FeedbackPanelProps {
  selectedVerdict: Verdict | null;
  comfortOffsetC: number;
  onSelect(verdict: Verdict): void;
  onUndo(): void;
}

/** The three verdicts, what the app has learned from them, and undo. */
export function FeedbackPanel({
  selectedVerdict,
  comfortOffsetC,
  onSelect,
  onUndo,
}: FeedbackPanelProps): ReactNode {
  const localization = useLocalization();
  const { isCompact } = useLayout();
  const { t } = localization;
  useAnnouncement(selectedVerdict && t("clothing.feedback.thanks"));
  return (
    <View className="-mt-2.5">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <AppText variant="secondary" className="shrink py-2">
          {t(selectedVerdict ? "clothing.feedback.thanks" : "clothing.feedback.prompt")}
        </AppText>
        {selectedVerdict && (
          <Touchable onPress={() => onUndo()} className="min-w-11 items-end justify-center">
            <AppText variant="secondary" weight="medium" color={colors.blue}>
              {t("clothing.feedback.undo")}
            </AppText>
          </Touchable>
        )}
      </View>
      <View accessibilityRole="radiogroup" className={`gap-2 ${isCompact ? "" : "flex-row flex-wrap"}`}>
        {VERDICTS.map((verdict) => (
          <VerdictButton
            key={verdict}
            verdict={verdict}
            isSelected={verdict === selectedVerdict}
            onPress={() => onSelect(verdict)}
          />
        ))}
      </View>
      {(selectedVerdict !== null || comfortOffsetC !== 0) && (
        <AppText
          variant="label"
          phrase={describeComfortOffset(comfortOffsetC, localization)}
          className="mt-2.5"
        />
      )}
    </View>
  );
}

interface VerdictButtonProps {
  verdict: Verdict;
  isSelected: boolean;
  onPress(): void;
}

function VerdictButton({ verdict, isSelected, onPress }: VerdictButtonProps): ReactNode {
  const { t } = useLocalization();
  const { windowWidth, textScale, isCompact } = useLayout();
  const isIconAbove = !isCompact && windowWidth / textScale < INLINE_ICON_MIN_WIDTH;
  const icon = VERDICT_ICONS[verdict];
  const label = t(`clothing.feedback.${verdict}`);
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="grow"
    >
      <View
        className={`grow items-center justify-center rounded-control border px-1.5 py-2 ${isIconAbove ? "" : "flex-row"}`}
        style={{
          gap: ICON_GAP * textScale,
          borderColor: isSelected ? icon.color : colors.outline,
          backgroundColor: isSelected ? applyOpacity(icon.color, 0.18) : colors.raised,
        }}
      >
        <Icon {...icon} size={ICON_SIZE * textScale} />
        <AppText variant="label" color={colors.primary}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
