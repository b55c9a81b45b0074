import type { AudioAdapter } from "@/types";

export interface FakeAudio extends AudioAdapter {
  playedFiles: Uint8Array[];
}

/** Records each file, which then plays until it is stopped. */
export function createFakeAudio(): FakeAudio {
  const playedFiles: Uint8Array[] = [];
  let finishPlayback: (() => void) | null = null;
  return {
    playedFiles,
    playWav(bytes) {
      finishPlayback?.();
      playedFiles.push(bytes);
      return new Promise((resolve) => (finishPlayback = resolve));
    },
    stopPlayback: () => finishPlayback?.(),
  };
}
