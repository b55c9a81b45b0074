import type { Guidance, HorizonCrossing, SkyBody } from "@/domain/sky";
import { convertToPhrase, type Formatter, type Localization, type Phrase } from "@/i18n";
import { joinPhrases } from "@/i18n/joinPhrases";
import type { Instant } from "@/types";
import { DAY_MS, normalizeDegrees } from "@/utils";

/** Formats "east, 92°". The display formatter as `directionFormatter` gives "E, 92°". */
export function formatAzimuth(
  azimuthDeg: number,
  formatter: Formatter,
  directionFormatter: Formatter,
): string {
  const angle = formatter.formatQuantity("angle", normalizeDegrees(Math.round(azimuthDeg)));
  return `${directionFormatter.formatDirection(azimuthDeg)},\u00a0${angle}`;
}

export function describePosition(
  body: SkyBody,
  { t, spoken, buildPhrase }: Localization,
  { isAbbreviated = false } = {},
): Phrase {
  return joinPhrases([
    body.visibility === "belowHorizon"
      ? t("sky.visibility.belowHorizon")
      : buildPhrase(({ formatQuantity }) =>
          t("sky.altitude", { angle: formatQuantity("angle", body.altitudeDeg) }),
        ),
    buildPhrase((formatter) => formatAzimuth(body.azimuthDeg, formatter, isAbbreviated ? formatter : spoken)),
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
  { t, buildPhrase }: Localization,
): Phrase {
  if (crossings.length === 0) {
    return convertToPhrase(
      t(body.visibility === "belowHorizon" ? "sky.crossing.alwaysDown" : "sky.crossing.alwaysUp"),
    );
  }
  const describeCrossing = (crossing: HorizonCrossing): Phrase =>
    buildPhrase((formatter) =>
      t(`sky.crossing.${crossing.direction}`, {
        time:
          crossing.time - time < DAY_MS
            ? formatter.formatTime(crossing.time, timezone)
            : formatter.formatDayAndTime(crossing.time, now, timezone),
      }),
    );
  return joinPhrases(crossings.map(describeCrossing));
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
