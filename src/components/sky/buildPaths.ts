import type { DomePoint } from "@/domain/sky";

function formatPoint({ x, y }: DomePoint, scale: number): string {
  return `${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`;
}

export function buildLinePath(lines: DomePoint[][], scale: number): string {
  return lines.map((line) => `M${line.map((point) => formatPoint(point, scale)).join("L")}`).join("");
}

/** With round line caps, each point is a dot as wide as the stroke. One path replaces hundreds of native views. */
export function buildDotPath(points: DomePoint[], scale: number): string {
  return points.map((point) => `M${formatPoint(point, scale)}h0.01`).join("");
}
