import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Icon, IconButton, Touchable } from "../ui";

interface StepAction {
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

interface PeriodStepperProps {
  title: Phrase | string;
  /** Says what pressing the title opens. */
  pickerLabel: string;
  onOpenPicker(): void;
  previous: StepAction;
  next: StepAction;
}

/** A day, month or year between buttons for the one before and the one after. */
export function PeriodStepper({
  title,
  pickerLabel,
  onOpenPicker,
  previous,
  next,
}: PeriodStepperProps): ReactNode {
  const { text, spoken } = convertToPhrase(title);
  // A title that wraps would push its arrow against the next button, so its colour marks it as a control.
  const { isCompact } = useLayout();
  return (
    <View className="-m-2 flex-row items-center">
      <IconButton icon="chevron-left" variant="plain" {...previous} />
      <Touchable
        accessibilityLabel={`${spoken}, ${pickerLabel}`}
        onPress={() => onOpenPicker()}
        className="flex-1 flex-row items-center justify-center"
      >
        <AppText
          variant="cardTitle"
          color={isCompact ? colors.amber : colors.primary}
          className="shrink text-center"
        >
          {text}
        </AppText>
        {!isCompact && <Icon name="menu-down" color={colors.caption} />}
      </Touchable>
      <IconButton icon="chevron-right" variant="plain" {...next} />
    </View>
  );
}
