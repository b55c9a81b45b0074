import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Svg, Text } from "react-native-svg";
import { useLayout, useLocalization } from "@/contexts";
import { isSolarSystemBodyId, projectPosition, type BodyId, type Sky, type SkyBody } from "@/domain/sky";
import { colors, fonts, skyColors, textStyles } from "@/theme";
import { SpokenGroup, useMeasuredWidth } from "../ui";
import { BodyIcon } from "./BodyIcon";
import { layoutLabels } from "./layoutLabels";
import { SkyDome } from "./SkyDome";
import { usePaneWidth } from "./usePaneWidth";

const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];
const CARDINAL_MARGIN = 20;
const MAX_LABEL_SCALE = 1.2;
const MAX_WINDOW_HEIGHT_RATIO = 0.75;
const SELECTION_RING_GAP = 4;

/** Native SVG text is drawn glyph by glyph, so it could show this character. */
const SOFT_HYPHEN = "\u00ad";

interface SkyChartProps {
  sky: Sky;
  /** The bodies to name, in order of priority. */
  bodies: SkyBody[];
  selectedId: BodyId | undefined;
}

/** Stars and constellations are part of the dome, so their size only keeps a label clear of them. */
function getMarkerSize({ id, kind }: SkyBody): number {
  return id === "sun" ? 40 : { sunOrMoon: 28, planet: 18, star: 6, constellation: 12 }[kind];
}

/** The whole sky as seen lying on the ground: the zenith in the centre, north at the top and east on the left. */
export function SkyChart({ sky, bodies, selectedId }: SkyChartProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const { windowHeight, textScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(usePaneWidth());
  const size = Math.min(width, windowHeight * MAX_WINDOW_HEIGHT_RATIO);
  const radius = size / 2 - CARDINAL_MARGIN;
  const fontSize = textStyles.caption.fontSize * Math.min(textScale, MAX_LABEL_SCALE);

  const markers = bodies.map((body) => {
    const { x, y } = projectPosition(body);
    const isSelected = body.id === selectedId;
    const markerRadius = getMarkerSize(body) / 2 + (isSelected ? SELECTION_RING_GAP : 0);
    return {
      body,
      isSelected,
      isPoint: body.kind !== "constellation",
      x: x * radius,
      y: y * radius,
      radius: markerRadius,
      text: t(`sky.bodies.${body.id}`).replace(SOFT_HYPHEN, ""),
    };
  });
  const ringedMarker = markers.find(({ isSelected, isPoint }) => isSelected && isPoint);
  const names = spoken.formatList(markers.map(({ text }) => text));

  return (
    <SpokenGroup
      accessibilityRole="image"
      label={markers.length > 0 ? t("sky.chart.summary", { names }) : t("sky.chart.empty")}
      onLayout={handleLayout}
      className="items-center"
    >
      <View aria-hidden>
        <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          <SkyDome sky={sky} radius={radius} selectedId={selectedId} />
          {ringedMarker && (
            <Circle
              cx={ringedMarker.x}
              cy={ringedMarker.y}
              r={ringedMarker.radius}
              fill="none"
              stroke={colors.amber}
            />
          )}
          {CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) => {
            const { x, y } = projectPosition({ altitudeDeg: 0, azimuthDeg });
            const distance = radius + CARDINAL_MARGIN / 2 + 1;
            return (
              <Text
                key={azimuthDeg}
                x={x * distance}
                y={y * distance + fontSize / 3}
                textAnchor="middle"
                fontSize={fontSize}
                fontFamily={fonts.semiBold}
                fill={colors.primary}
              >
                {display.formatDirection(azimuthDeg)}
              </Text>
            );
          })}
          {layoutLabels(markers, fontSize, radius).map(({ x, y, marker: { text, isSelected } }) => (
            <ChartLabel key={text} x={x} y={y} fontSize={fontSize} isSelected={isSelected} text={text} />
          ))}
        </Svg>
        {markers
          .filter(({ body }) => isSolarSystemBodyId(body.id))
          .map(({ body, x, y }) => {
            const iconOffset = (size - getMarkerSize(body)) / 2;
            return (
              <View key={body.id} className="absolute" style={{ left: iconOffset + x, top: iconOffset + y }}>
                <BodyIcon bodyId={body.id} moonPhase={sky.moonPhase} size={getMarkerSize(body)} />
              </View>
            );
          })}
      </View>
    </SpokenGroup>
  );
}

interface ChartLabelProps {
  x: number;
  y: number;
  fontSize: number;
  isSelected: boolean;
  text: string;
}

/** An outline in the sky's colour is drawn first, which keeps the text legible over stars and lines. */
function ChartLabel({ x, y, fontSize, isSelected, text }: ChartLabelProps): ReactNode {
  const fontFamily = isSelected ? fonts.medium : fonts.regular;
  const textProps = { x, y: y + fontSize / 3, textAnchor: "middle", fontSize, fontFamily } as const;
  return (
    <>
      <Text
        {...textProps}
        fill="none"
        stroke={skyColors.midSky}
        strokeOpacity={0.85}
        strokeWidth={4}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...textProps} fill={isSelected ? colors.amber : colors.selected}>
        {text}
      </Text>
    </>
  );
}
