import type { AudioAdapter } from "@/types";

export function createBrowserAudio(): AudioAdapter {
  let element: HTMLAudioElement | null = null;
  return {
    async playWav(bytes) {
      element?.pause();
      const url = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: "audio/wav" }));
      const audio = new Audio(url);
      element = audio;
      await audio.play();
      // The element also pauses when it reaches the end.
      await new Promise((resolve) => audio.addEventListener("pause", resolve));
      URL.revokeObjectURL(url);
    },
    stopPlayback: () => element?.pause(),
  };
}
