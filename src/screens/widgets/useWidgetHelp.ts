import { useLocalization } from "@/contexts";
import { WIDGET_STALE_AGE_MS } from "@/domain/widgets";
import type { Phrase } from "@/i18n";

export function useWidgetHelp(): Phrase {
  const { t, buildPhrase } = useLocalization();
  return buildPhrase(({ formatDuration }) =>
    t("widgets.help", { staleAge: formatDuration(WIDGET_STALE_AGE_MS) }),
  );
}
