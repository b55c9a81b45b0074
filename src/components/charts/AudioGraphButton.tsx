import { useEffect, useRef, useState, type ReactNode } from "react";
import { useAudioAdapter, useLocalization, useShowToast } from "@/contexts";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import { IconButton } from "../ui";
import { synthesizeAudioGraph } from "./synthesizeAudioGraph";

interface AudioGraphButtonProps {
  values: Measurement[];
}

/** Plays `values` as a tone. `ChartCard` includes one; any other drawing of a series adds its own. */
export function AudioGraphButton({ values }: AudioGraphButtonProps): ReactNode {
  const { t } = useLocalization();
  const audio = useAudioAdapter();
  const showToast = useShowToast();
  const [isPlaying, setIsPlaying] = useState(false);
  const isPlayingRef = useRef(false);

  useEffect(
    () => () => {
      if (isPlayingRef.current) audio.stopPlayback();
    },
    [audio],
  );

  function setPlaybackState(isActive: boolean): void {
    isPlayingRef.current = isActive;
    setIsPlaying(isActive);
  }

  function startPlayback(): void {
    setPlaybackState(true);
    void audio
      .playWav(synthesizeAudioGraph(values))
      .catch(() => showToast(t("common.errors.unknown")))
      .finally(() => setPlaybackState(false));
  }

  return (
    <IconButton
      variant="plain"
      icon={isPlaying ? "stop-circle-outline" : "waveform"}
      color={isPlaying ? colors.blue : colors.secondary}
      label={t(isPlaying ? "common.chart.stop" : "common.chart.play")}
      onPress={isPlaying ? audio.stopPlayback : startPlayback}
    />
  );
}
