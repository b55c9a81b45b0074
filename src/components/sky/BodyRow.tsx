import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { MoonPhase, SkyBody } from "@/domain/sky";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Icon, SpokenGroup, Touchable } from "../ui";
import { BodyIcon } from "./BodyIcon";
import { describePosition } from "./describeBody";
import { useIsPaneNarrow, usePaneWidth } from "./usePaneWidth";

const SUMMARY_CLASS_NAME = "flex-row items-center gap-3";

/** In a narrower pane at the default text size, the button's word would wrap the position beside it. */
const MIN_LABELLED_BUTTON_PANE_WIDTH = 350;

interface BodyRowProps {
  body: SkyBody;
  moonPhase: MoonPhase;
  crossings: Phrase;
  /** Omit it for a body that the chart does not show. */
  actions?: { isSelected: boolean; onSelect(): void; onFind(): void };
}

export function BodyRow({ body, moonPhase, crossings, actions }: BodyRowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { isCompact, textScale } = useLayout();
  const hasButtonText = usePaneWidth() / textScale >= MIN_LABELLED_BUTTON_PANE_WIDTH || isCompact;
  const isPaneNarrow = useIsPaneNarrow();
  const name = t(`sky.bodies.${body.id}`);
  const status =
    body.visibility === "visible"
      ? describePosition(body, localization, { isAbbreviated: isPaneNarrow })
      : convertToPhrase(t(`sky.visibility.${body.visibility}`));
  const label = joinSentences([name, status.spoken, crossings.spoken]);
  const summary = (
    <>
      <View className={isCompact ? "self-start" : undefined}>
        <BodyIcon bodyId={body.id} moonPhase={moonPhase} size={36} />
      </View>
      <View className="flex-1">
        <AppText weight="medium" color={actions?.isSelected ? colors.amber : colors.primary}>
          {name}
        </AppText>
        <AppText variant="label" phrase={status} />
        <AppText variant="caption" phrase={crossings} />
      </View>
    </>
  );

  if (!actions) {
    return (
      <SpokenGroup label={label} className={SUMMARY_CLASS_NAME}>
        {summary}
      </SpokenGroup>
    );
  }
  return (
    <View className={isCompact ? "gap-2" : "flex-row items-center gap-2"}>
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={t("sky.list.selectHint")}
        onPress={actions.onSelect}
        className={`${SUMMARY_CLASS_NAME} ${isCompact ? "" : "flex-1"}`}
      >
        {summary}
      </Touchable>
      <Touchable
        accessibilityLabel={t("sky.list.findBody", { name })}
        onPress={actions.onFind}
        className="flex-row items-center justify-center gap-1.5 rounded-control border border-outline bg-raised px-3"
      >
        <Icon name="compass-outline" size={18} color={colors.violet} />
        {hasButtonText && (
          <AppText variant="secondary" color={colors.primary}>
            {t("sky.list.find")}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}
