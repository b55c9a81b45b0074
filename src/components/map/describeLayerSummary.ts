import type { GridLayer, LayerSummary } from "@/domain/map";
import type { Localization, Phrase } from "@/i18n";
import { LAYER_SCALES } from "./layerScales";

/** Says in one sentence what a grid layer shows. */
export function describeLayerSummary(
  layer: GridLayer,
  summary: LayerSummary | null,
  { t, spoken, buildPhrase }: Localization,
): Phrase {
  return buildPhrase(({ formatQuantity, formatPercent }) => {
    if (!summary) return t("map.summary.missing");
    const { kind } = LAYER_SCALES[layer];
    const min = formatQuantity(kind, summary.min);
    const max = formatQuantity(kind, summary.max);
    switch (layer) {
      case "rain":
        return summary.max > 0
          ? t("map.summary.rain", { share: formatPercent(summary.coveragePercent), max })
          : t("map.summary.dry");
      case "clouds":
        return t("map.summary.clouds", { share: formatPercent(summary.mean) });
      case "wind":
        return summary.windDirectionDeg === null
          ? t("map.summary.variableWind", { max })
          : t("map.summary.wind", { direction: spoken.formatDirection(summary.windDirectionDeg), max });
      default:
        return min === max ? t("map.summary.uniform", { max }) : t("map.summary.range", { min, max });
    }
  });
}
