import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { CreditLink, useBottomClearance } from "@/components/ui";
import type { Place } from "@/types";
import { usePullToRefresh } from "../shared";

interface SegmentScrollViewProps {
  place: Place;
  children: ReactNode;
}

/** Scrolls a segment's cards below the pinned chips, with pull to refresh and the data credit. */
export function SegmentScrollView({ place, children }: SegmentScrollViewProps): ReactNode {
  const refreshControl = usePullToRefresh(place);
  const paddingBottom = useBottomClearance(true);
  return (
    <ScrollView showsVerticalScrollIndicator={false} refreshControl={refreshControl}>
      <View className="gap-3" style={{ paddingBottom }}>
        {children}
        <CreditLink />
      </View>
    </ScrollView>
  );
}
