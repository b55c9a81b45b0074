import { clampValue } from "@/utils";

/** The mean width of a Poppins character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const LABEL_GAP = 2;

/** A drawn body, in points from the centre of the chart. */
interface Marker {
  x: number;
  y: number;
  radius: number;
  /** False for an area, such as a constellation, which other labels may cover. */
  isPoint: boolean;
  text: string;
}

interface Box {
  x: number;
  y: number;
  halfWidth: number;
  halfHeight: number;
}

function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < first.halfWidth + second.halfWidth &&
    Math.abs(first.y - second.y) < first.halfHeight + second.halfHeight
  );
}

/**
 * Centres each marker's label below it, or else above it, within `chartRadius` of the vertical axis. `markers` are
 * in order of priority: a label that would cover a marker or an earlier label is left out.
 */
export function layoutLabels<T extends Marker>(
  markers: T[],
  fontSize: number,
  chartRadius: number,
): (Box & { marker: T })[] {
  const occupiedBoxes: Box[] = markers
    .filter(({ isPoint }) => isPoint)
    .map(({ x, y, radius }) => ({ x, y, halfWidth: radius, halfHeight: radius }));
  return markers.flatMap((marker) => {
    const halfWidth = (marker.text.length * fontSize * CHARACTER_WIDTH_RATIO) / 2;
    const halfHeight = fontSize / 2 + 1;
    const x = clampValue(marker.x, halfWidth - chartRadius, chartRadius - halfWidth);
    const offset = marker.radius + LABEL_GAP + halfHeight;
    const farOffset = offset + marker.radius;
    const box = [offset, -offset, farOffset, -farOffset]
      .map((offsetY) => ({ x, y: marker.y + offsetY, halfWidth, halfHeight }))
      .find(
        (candidate) =>
          Math.abs(candidate.y) + halfHeight <= chartRadius &&
          !occupiedBoxes.some((occupied) => areOverlapping(candidate, occupied)),
      );
    if (!box) return [];
    occupiedBoxes.push(box);
    return [{ ...box, marker }];
  });
}
