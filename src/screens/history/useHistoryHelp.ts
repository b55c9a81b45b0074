import { useLocalization } from "@/contexts";
import { DAY_THRESHOLDS, MODEL_OFFSET_DAY_COUNT, NORMAL_PERIOD } from "@/domain/climate";
import type { Phrase, TranslationKey } from "@/i18n";

const REANALYSIS_CELL_KM = 25;

/** Returns a screen's own help topics, followed by those about the data. */
export function useHistoryHelp(screenKey: TranslationKey): Phrase {
  const { t, buildPhrase } = useLocalization();
  return buildPhrase((formatter) => {
    const values = {
      ...NORMAL_PERIOD,
      rain: formatter.formatRain(DAY_THRESHOLDS.rainyMm),
      distance: formatter.formatDistance(REANALYSIS_CELL_KM),
      dayCount: MODEL_OFFSET_DAY_COUNT,
    };
    return `${t(screenKey, values)}\n\n${t("history.data.help", values)}`;
  });
}
