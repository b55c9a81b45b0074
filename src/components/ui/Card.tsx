import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors, motion } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const ENTER_ANIMATION = FadeInDown.duration(motion.enterMs);

interface CardProps {
  title?: Phrase | string;
  /** A 44-point control at the end of the title row. */
  accessory?: ReactNode;
  /** Adds a chevron and opens the detail on a press anywhere. Screen readers get the title as the button. */
  onOpen?(): void;
  /** Fills the height of a `Grid` row. */
  isStretched?: boolean;
  children?: ReactNode;
}

export function Card({ title, accessory, onOpen, isStretched = false, children }: CardProps): ReactNode {
  const content = (
    <View className="grow gap-3 rounded-card border border-line bg-card p-4">
      {title !== undefined && (
        <CardHeader title={convertToPhrase(title)} accessory={accessory} onOpen={onOpen} />
      )}
      {children}
    </View>
  );
  return (
    <Animated.View entering={ENTER_ANIMATION} style={{ flexGrow: isStretched ? 1 : 0 }}>
      {onOpen ? (
        <Touchable
          accessible={false}
          focusable={false}
          accessibilityRole="none"
          onPress={() => onOpen()}
          className="grow"
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Animated.View>
  );
}

interface CardHeaderProps extends Pick<CardProps, "accessory" | "onOpen"> {
  title: Phrase;
}

function CardHeader({ title, accessory, onOpen }: CardHeaderProps): ReactNode {
  const heading = (
    <AppText variant="cardTitle" accessibilityRole="header" phrase={title} className="flex-1 py-2.5" />
  );
  return (
    <View className="-my-2.5 flex-row items-center">
      {onOpen ? (
        <Touchable
          accessibilityLabel={title.spoken}
          onPress={() => onOpen()}
          className="flex-1 flex-row items-center gap-2"
        >
          {heading}
          <Icon name="chevron-right" color={colors.caption} />
        </Touchable>
      ) : (
        heading
      )}
      {accessory && <View className="-mr-2.5 flex-row self-start">{accessory}</View>}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-line" />;
}
