import { createLocalization } from "./createLocalization";
import { describeByteCount } from "./describeByteCount";

const UNITS = { tempUnit: "C", windUnit: "kmh", rainUnit: "mm", pressureUnit: "hPa" } as const;

test.each([
  [0, "en", "0\u00a0kB", "0 kilobytes"],
  [12, "en", "1\u00a0kB", "1 kilobyte"],
  [999_001, "en", "1\u00a0MB", "1 megabyte"],
  [2_440_000, "fr", "2,4\u00a0Mo", "2,4 mégaoctets"],
] as const)("%d bytes in %s is shown as %s and spoken as %s", (byteCount, language, text, spoken) => {
  const localization = createLocalization(
    { ...UNITS, language },
    { uses24HourClock: true, regionCode: null },
  );

  expect(describeByteCount(byteCount, localization)).toEqual({ text, spoken });
});
