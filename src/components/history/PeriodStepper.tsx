import type { ReactNode } from "react";
import { View } from "react-native";
import { colors } from "@/theme";
import { AppText, Icon, IconButton, Touchable } from "../ui";

interface StepAction {
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

interface PeriodStepperProps {
  title: string;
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
  return (
    <View className="-m-2 flex-row items-center">
      <IconButton icon="chevron-left" variant="plain" {...previous} />
      <Touchable
        accessibilityLabel={`${title}, ${pickerLabel}`}
        onPress={() => onOpenPicker()}
        className="flex-1 flex-row items-center justify-center"
      >
        <AppText variant="cardTitle" className="shrink text-center">
          {title}
        </AppText>
        <Icon name="menu-down" color={colors.caption} />
      </Touchable>
      <IconButton icon="chevron-right" variant="plain" {...next} />
    </View>
  );
}
