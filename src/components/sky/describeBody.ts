import type { Guidance, HorizonCrossing, SkyBody } from "@/domain/sky";
import { joinSentences, type Formatter, type Localization, type Phrase } from "@/i18n";
import type { Instant } from "@/types";
import { DAY_MS, normalizeDegrees } from "@/utils";

/** Shows the parts separated by dots, and speaks them as sentences. */
export function buildDottedPhrase(
  { display, spoken }: Localization,
  buildParts: (formatter: Formatter) => string[],
): Phrase {
  return { text: buildParts(display).join(" · "), spoken: joinSentences(buildParts(spoken)) };
}

/** Formats "east, 92°". The direction is written in full for the eye too. */
export function formatAzimuth(azimuthDeg: number, formatter: Formatter, { spoken }: Localization): string {
  const angle = formatter.formatQuantity("angle", normalizeDegrees(Math.round(azimuthDeg)));
  return `${spoken.formatDirection(azimuthDeg)},\u00a0${angle}`;
}

export function describePosition(body: SkyBody, localization: Localization): Phrase {
  const { t } = localization;
  return buildDottedPhrase(localization, (formatter) => [
    body.visibility === "belowHorizon"
      ? t("sky.visibility.belowHorizon")
      : t("sky.altitude", { angle: formatter.formatQuantity("angle", body.altitudeDeg) }),
    formatAzimuth(body.azimuthDeg, formatter, localization),
  ]);
}

interface CrossingContext {
  body: SkyBody;
  /** The instant from which `crossings` were searched. */
  time: Instant;
  now: Instant;
  timezone: string;
}

export function describeCrossings(
  crossings: HorizonCrossing[],
  { body, time, now, timezone }: CrossingContext,
  localization: Localization,
): Phrase {
  const { t } = localization;
  return buildDottedPhrase(localization, (formatter) => {
    if (crossings.length === 0)
      return [t(body.visibility === "belowHorizon" ? "sky.crossing.alwaysDown" : "sky.crossing.alwaysUp")];
    return crossings.map((crossing) =>
      t(`sky.crossing.${crossing.direction}`, {
        time:
          crossing.time - time < DAY_MS
            ? formatter.formatTime(crossing.time, timezone)
            : formatter.formatDayAndTime(crossing.time, now, timezone),
      }),
    );
  });
}

export function describeGuidance({ turnDeg, tiltDeg }: Guidance, { t, buildPhrase }: Localization): Phrase {
  return buildPhrase(({ formatQuantity }) => {
    const side = turnDeg < 0 ? "left" : "right";
    const turn = formatQuantity("angle", Math.abs(turnDeg));
    if (tiltDeg === null || tiltDeg === 0) {
      if (turnDeg !== 0) return t(`sky.guidance.${side}.level`, { turn });
      return t(tiltDeg === null ? "sky.guidance.facing" : "sky.guidance.found");
    }
    const tilt = formatQuantity("angle", Math.abs(tiltDeg));
    return t(`sky.guidance.${turnDeg === 0 ? "ahead" : side}.${tiltDeg > 0 ? "up" : "down"}`, { turn, tilt });
  });
}
