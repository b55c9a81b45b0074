import { WaveFile } from "wavefile";
import { synthesizeAudioGraph } from "./synthesizeAudioGraph";

/** Decodes the audio graph and returns the frequency in the second half of each value's time. */
function measurePitchesHz(values) {
  const wavFile = new WaveFile(synthesizeAudioGraph(values));
  const { sampleRate } = wavFile.fmt;
  const samplesPerValue = sampleRate / values.length;
  return values.map((_, index) => {
    const samples = wavFile
      .getSamples()
      .slice((index + 0.5) * samplesPerValue, (index + 1) * samplesPerValue);
    const cycleCount = samples.filter(
      (sample, sampleIndex) => sample > 0 && samples[sampleIndex - 1] <= 0,
    ).length;
    return (cycleCount * sampleRate) / samples.length;
  });
}

test("pitch rises by two octaves from the lowest value to the highest", () => {
  const [lowHz, middleHz, highHz] = measurePitchesHz([-5, 5, 15]);

  expect([middleHz / lowHz, highHz / lowHz]).toEqual([expect.closeTo(2, 0), expect.closeTo(4, 0)]);
});

test("a null value is silent", () => {
  expect(measurePitchesHz([10, null, 12])[1]).toBe(0);
});

test("a constant series plays the middle pitch", () => {
  expect(measurePitchesHz([7, 7])).toEqual([expect.closeTo(520, -1), expect.closeTo(520, -1)]);
});
