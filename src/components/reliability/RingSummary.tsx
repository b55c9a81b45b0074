import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import type { Phrase } from "@/i18n";
import { AppText } from "../ui";

interface RingSummaryProps {
  ring: ReactNode;
  title: string;
  message: Phrase;
  children?: ReactNode;
}

/** A progress ring beside its headline and sentence. */
export function RingSummary({ ring, title, message, children }: RingSummaryProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View className={isCompact ? "gap-3" : "flex-row items-center gap-4"}>
      {ring}
      <View className={isCompact ? undefined : "flex-1"}>
        <AppText variant="headline" accessibilityRole="header" phrase={title} />
        <AppText variant="secondary" phrase={message} />
        {children}
      </View>
    </View>
  );
}
