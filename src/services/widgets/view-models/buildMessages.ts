import { computeDownloadProgress, type HistoryRequirement } from "@/domain/climate";
import { convertToPhrase, joinSentences, type Localization, type Phrase } from "@/i18n";
import type { MessageContent, WidgetHeader, WidgetViewModel } from "@/types/widgetViewModels";
import { buildDeepLink, getLocalDate } from "@/utils";
import { buildDefaults, CARD_PALETTE, type ViewModelContext } from "./sharedParts";

/** The summary is computed after the last chunk, so a widget that still waits never says 100 %. */
const MAX_SHOWN_PROGRESS = 0.99;

interface Message extends Pick<MessageContent, "state" | "title" | "progress"> {
  detail: Phrase;
  deepLink: string;
  placeName?: string;
}

function buildMessage({ detail, deepLink, placeName, ...content }: Message): WidgetViewModel {
  const header: WidgetHeader | null = placeName
    ? { title: placeName, caption: "", truncatedText: "title" }
    : null;
  return {
    deepLink,
    spokenLabel: joinSentences([placeName, content.title, detail.spoken]),
    palette: CARD_PALETTE,
    headers: header && { small: header, medium: header },
    content: { type: "message", detail: detail.text, ...content },
    lockScreen: { title: content.title, lines: placeName ? [placeName, detail.text] : [detail.text] },
    credit: null,
  };
}

export function buildChoosePlace({ t }: Localization): WidgetViewModel {
  return buildMessage({
    state: "choosePlace",
    title: t("widgets.choosePlace.title"),
    detail: convertToPhrase(t("widgets.choosePlace.detail")),
    deepLink: buildDeepLink({ screen: "WidgetSettings" }),
  });
}

export function buildNoData(context: ViewModelContext): WidgetViewModel {
  const { t } = context.localization;
  return buildMessage({
    state: "noData",
    title: t("widgets.noData.title"),
    detail: convertToPhrase(t("widgets.noData.detail")),
    deepLink: buildDefaults(context).deepLink,
    placeName: context.data.place.name,
  });
}

export function buildDownloading(
  context: ViewModelContext,
  requirement: HistoryRequirement,
): WidgetViewModel {
  const { t, buildPhrase } = context.localization;
  const { place, chunkStates = {} } = context.data;
  const today = getLocalDate(context.now, place.site.timezone);
  const progress = Math.min(
    MAX_SHOWN_PROGRESS,
    computeDownloadProgress(chunkStates, requirement, today).fraction,
  );
  return buildMessage({
    state: "downloading",
    title: t("history.download.title"),
    detail: buildPhrase(({ formatPercent }) =>
      t("widgets.downloadProgress", { percent: formatPercent(progress * 100) }),
    ),
    progress,
    deepLink: buildDefaults(context).deepLink,
    placeName: place.name,
  });
}
