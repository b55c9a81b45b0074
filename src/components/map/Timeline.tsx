import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { colors } from "@/theme";
import type { Instant } from "@/types";
import { AppText, IconButton, ValueSlider } from "../ui";

interface TimelineProps {
  frameTimes: Instant[];
  frameIndex: number;
  timezone: string;
  isPlaying: boolean;
  onTogglePlayback(): void;
  onSelectTime(time: Instant): void;
}

export function Timeline({
  frameTimes,
  frameIndex,
  timezone,
  isPlaying,
  onTogglePlayback,
  onSelectTime,
}: TimelineProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const { isCompact } = useLayout();
  const lastIndex = frameTimes.length - 1;
  const renderTime = (index: number): ReactNode =>
    !isCompact && (
      <AppText aria-hidden variant="caption" color={colors.secondary}>
        {display.formatTime(frameTimes[index], timezone)}
      </AppText>
    );
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        label={t(isPlaying ? "map.timeline.pause" : "map.timeline.play")}
        onPress={onTogglePlayback}
      />
      {renderTime(0)}
      <View className="flex-1">
        <ValueSlider
          label={t("map.timeline.label")}
          spokenValue={spoken.formatTime(frameTimes[frameIndex], timezone)}
          value={frameIndex}
          min={0}
          max={lastIndex}
          step={1}
          onChange={(index) => index !== frameIndex && onSelectTime(frameTimes[index])}
        />
      </View>
      {renderTime(lastIndex)}
    </View>
  );
}
