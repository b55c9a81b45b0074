import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { applyOpacity } from "@/utils";
import { ScaleBar } from "../../ui";
import { QuantityTile, type WeatherTileProps } from "./Tile";

const GRADIENT_COLORS = [applyOpacity(colors.cyan, 0.2), colors.cyan] as const;

export function HumidityTile({ present: { humidityPercent, dewPointC } }: WeatherTileProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const dewPoint = buildPhrase(({ formatTemperature }) =>
    t("today.tiles.humidity.dewPoint", { temperature: formatTemperature(dewPointC) }),
  );
  return (
    <QuantityTile
      icon="water-percent"
      title={t("today.tiles.humidity.title")}
      kind="percent"
      value={humidityPercent}
      caption={dewPointC === null ? null : dewPoint}
      renderDrawing={() => (
        <ScaleBar
          fraction={humidityPercent === null ? null : humidityPercent / 100}
          gradientColors={GRADIENT_COLORS}
        />
      )}
    />
  );
}
