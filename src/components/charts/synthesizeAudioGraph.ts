import { extent } from "d3-array";
import { WaveFile } from "wavefile";
import type { Measurement } from "@/types";
import { clampValue, isPresent } from "@/utils";

const SAMPLE_RATE_HZ = 8_000;
const LOWEST_PITCH_HZ = 260;
const OCTAVE_COUNT = 2;
const SECONDS_PER_POINT = 0.2;
const DURATION_RANGE_SECONDS = { min: 1, max: 3 };
const PEAK_AMPLITUDE = 16_000;

/** The share of the remaining distance that the volume moves per sample. Easing it avoids clicks. */
const VOLUME_EASING = 0.02;
const RELEASE_SAMPLE_COUNT = 400;

/** Returns a WAV file in which pitch follows `values` from first to last. Null is silence. */
export function synthesizeAudioGraph(values: Measurement[]): Uint8Array {
  const [low = 0, high = 0] = extent(values.filter(isPresent));
  const durationSeconds = clampValue(
    values.length * SECONDS_PER_POINT,
    DURATION_RANGE_SECONDS.min,
    DURATION_RANGE_SECONDS.max,
  );
  const toneSampleCount = Math.round(durationSeconds * SAMPLE_RATE_HZ);
  const pitchesHz = values.map((value) =>
    value === null
      ? null
      : LOWEST_PITCH_HZ * 2 ** (OCTAVE_COUNT * (high === low ? 0.5 : (value - low) / (high - low))),
  );

  const samples = new Int16Array(toneSampleCount + RELEASE_SAMPLE_COUNT);
  let phase = 0;
  let volume = 0;
  let lastPitchHz = LOWEST_PITCH_HZ;
  for (let index = 0; index < samples.length; index++) {
    const pitchHz = pitchesHz[Math.floor((index / toneSampleCount) * values.length)];
    lastPitchHz = pitchHz ?? lastPitchHz;
    phase += (2 * Math.PI * lastPitchHz) / SAMPLE_RATE_HZ;
    volume += ((pitchHz ? 1 : 0) - volume) * VOLUME_EASING;
    samples[index] = PEAK_AMPLITUDE * volume * Math.sin(phase);
  }

  const wavFile = new WaveFile();
  wavFile.fromScratch(1, SAMPLE_RATE_HZ, "16", samples);
  return wavFile.toBuffer();
}
