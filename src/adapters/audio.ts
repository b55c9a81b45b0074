import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import type { AudioAdapter } from "@/types";

export function createAudioAdapter(): AudioAdapter {
  let finishPlayback: (() => void) | null = null;

  return {
    async playWav(bytes) {
      // Screen-reader users often keep the ringer off, and their speech must go on during the tone.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
      finishPlayback?.();
      const file = new File(Paths.cache, "audio-graph.wav");
      file.create({ overwrite: true });
      file.write(bytes);

      const player = createAudioPlayer(file.uri);
      await new Promise<void>((resolve) => {
        const subscription = player.addListener("playbackStatusUpdate", (status) => {
          if (status.didJustFinish) finishPlayback?.();
        });
        finishPlayback = () => {
          finishPlayback = null;
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
          resolve();
        };
        player.play();
      });
    },
    stopPlayback: () => finishPlayback?.(),
  };
}
