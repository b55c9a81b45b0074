import type { ReactNode } from "react";
import { View } from "react-native";
import type { Phrase } from "@/i18n";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";

interface StateCardProps {
  /** Such as a `WeatherIcon`, an `IconBadge` or a `ProgressRing`. */
  illustration: ReactNode;
  title: Phrase | string;
  message: Phrase | string;
  action?: { label: string; onPress(): void };
}

/** An empty, offline or error state: what happened, and the one thing to do about it. */
export function StateCard({ illustration, title, message, action }: StateCardProps): ReactNode {
  return (
    <Card>
      <View className="w-full max-w-md items-center gap-1 self-center py-3">
        <View className="mb-2">{illustration}</View>
        <AppText
          variant="headline"
          accessibilityRole="header"
          phrase={title}
          className="self-stretch text-center"
        />
        <AppText variant="secondary" phrase={message} className="self-stretch text-center" />
        {action && <Button {...action} className="mt-3 min-w-40 max-w-full" />}
      </View>
    </Card>
  );
}
