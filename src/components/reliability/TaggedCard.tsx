import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Card } from "../ui";

interface TaggedCardProps {
  title: string;
  tag: ReactNode;
  children: ReactNode;
}

/** A card with a tag beside its title, or below it when both do not fit. */
export function TaggedCard({ title, tag, children }: TaggedCardProps): ReactNode {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText variant="cardTitle" accessibilityRole="header" phrase={title} className="shrink" />
        {tag}
      </View>
      {children}
    </Card>
  );
}
