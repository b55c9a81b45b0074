import { groups } from "d3-array";
import { scaleLinear } from "d3-scale";
import { memo, useId, useMemo, type ReactNode } from "react";
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from "react-native-svg";
import { computeStarField, type BodyId, type Sky } from "@/domain/sky";
import { colors, scenePalettes, skyColors } from "@/theme";
import { buildDotPath, buildLinePath } from "./buildPaths";

const TWILIGHT_SUN_ALTITUDES_DEG = [-12, -3, 6];
const GRADIENT_OFFSETS = [0, 0.72, 1];

/** For the zenith, the middle and the horizon, a scale from the Sun's altitude to the sky's colour. */
const SKY_COLOR_SCALES = [
  [skyColors.zenith, skyColors.midSky, scenePalettes.day.sky[0]],
  [skyColors.midSky, scenePalettes.twilight.sky[0], scenePalettes.day.sky[0]],
  [skyColors.horizon, scenePalettes.twilight.sky[1], scenePalettes.day.sky[1]],
].map((range) => scaleLinear<string>(TWILIGHT_SUN_ALTITUDES_DEG, range).clamp(true));

const getStarOpacity = scaleLinear([-12, 0], [1, 0.3]).clamp(true);
const getStarDiameter = scaleLinear([-1, 1, 3, 5], [6.4, 4.4, 2.2, 1]).clamp(true);

interface SkyDomeProps {
  sky: Sky;
  radius: number;
  /** Highlights this body's lines, if it is a constellation. */
  selectedId: BodyId | undefined;
}

/** The sky's colour, stars and constellation lines, as SVG elements around the origin. */
export const SkyDome = memo(function SkyDome({
  sky: { coordinates, time, sunAltitudeDeg },
  radius,
  selectedId,
}: SkyDomeProps): ReactNode {
  const id = useId();
  const starField = useMemo(() => computeStarField(coordinates, time), [coordinates, time]);
  const selectedFigure = starField.figures.find(({ constellationId }) => constellationId === selectedId);
  return (
    <>
      <Defs>
        <RadialGradient id={`${id}sky`}>
          {GRADIENT_OFFSETS.map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={SKY_COLOR_SCALES[index](sunAltitudeDeg)} />
          ))}
        </RadialGradient>
        <ClipPath id={`${id}horizon`}>
          <Circle r={radius} />
        </ClipPath>
      </Defs>
      <Circle r={radius} fill={`url(#${id}sky)`} stroke={colors.outline} />
      <G
        clipPath={`url(#${id}horizon)`}
        opacity={getStarOpacity(sunAltitudeDeg)}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={buildLinePath(
            starField.figures.flatMap(({ lines }) => lines),
            radius,
          )}
          stroke={skyColors.constellation}
          strokeOpacity={0.4}
          strokeWidth={0.7}
        />
        {selectedFigure && (
          <Path d={buildLinePath(selectedFigure.lines, radius)} stroke={colors.amber} strokeWidth={1.3} />
        )}
        {groups(starField.stars, ({ magnitude }) => Math.round(magnitude)).map(([magnitude, stars]) => (
          <Path
            key={magnitude}
            d={buildDotPath(
              stars.map(({ point }) => point),
              radius,
            )}
            stroke={skyColors.star}
            strokeOpacity={magnitude > 3 ? 0.6 : 1}
            strokeWidth={getStarDiameter(magnitude)}
          />
        ))}
      </G>
    </>
  );
});
