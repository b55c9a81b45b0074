import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { LayerLegend, Timeline } from "@/components/map";
import { AppText, Button, CreditLink, GlassPanel, SpokenGroup } from "@/components/ui";
import { useLayout, useLocalization, useNow, useServices } from "@/contexts";
import { isTileLayer, type MapLayer } from "@/domain/map";
import type { MapLayerState } from "@/hooks/map";
import { convertToPhrase, joinSentences } from "@/i18n";
import { describeError } from "@/services";
import { getSourceDomain } from "@/services/providers/tiles";
import { colors } from "@/theme";

/** Cached data arrives sooner than this, so that it shows no spinner. */
const SPINNER_ANIMATION = FadeIn.delay(300);

interface LayerPanelProps {
  layer: MapLayer;
  state: MapLayerState;
  timezone: string;
}

/** What the layer shows and when, its legend, its timeline and its credit; or why it did not load. */
export function LayerPanel({ layer, state, timezone }: LayerPanelProps): ReactNode {
  const { t } = useLocalization();
  if (state.error) {
    return (
      <GlassPanel className="gap-1 bg-scrim p-4">
        <AppText variant="cardTitle" accessibilityRole="alert" phrase={t("map.layerFailed")} />
        <AppText variant="secondary" phrase={describeError(state.error, t)} />
        <Button label={t("common.retry")} onPress={state.retryLoad} className="mt-2" />
      </GlassPanel>
    );
  }
  const hasTimeline = state.frameTimes.length > 1;
  return (
    <GlassPanel className="gap-1.5 bg-scrim px-4 pt-3">
      <LayerHeading layer={layer} state={state} timezone={timezone} />
      <LayerLegend layer={layer} />
      {hasTimeline && (
        <Timeline
          frameTimes={state.frameTimes}
          frameIndex={state.frameIndex}
          timezone={timezone}
          isPlaying={state.isPlaying}
          onTogglePlayback={state.togglePlayback}
          onSelectTime={state.selectTime}
        />
      )}
      <View className={`-mb-1 ${hasTimeline ? "-mt-3" : "-mt-1.5"}`}>
        <LayerCredit layer={layer} />
      </View>
    </GlassPanel>
  );
}

function LayerHeading({
  layer,
  state: { validTime, summary, isLoading },
  timezone,
}: LayerPanelProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  const now = useNow();
  const title = t(`map.layers.${layer}`);
  const description = convertToPhrase(summary ?? t("common.loading"));
  const time = buildPhrase(({ formatDayAndTime }) =>
    validTime === null
      ? ""
      : t(isTileLayer(layer) ? "map.observedAt" : "map.modelledFor", {
          time: formatDayAndTime(validTime, now, timezone),
        }),
  );
  return (
    <SpokenGroup label={joinSentences([title, time.spoken, description.spoken])} aria-busy={isLoading}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-2">
          <AppText variant="cardTitle" phrase={title} />
          {isLoading && (
            <Animated.View entering={SPINNER_ANIMATION}>
              <ActivityIndicator color={colors.secondary} />
            </Animated.View>
          )}
        </View>
        <AppText variant="label" color={colors.cyan} phrase={time} />
      </View>
      {/* At large text sizes the sentence would cover the map, so it is only spoken. */}
      {!isCompact && <AppText variant="secondary" phrase={description} />}
    </SpokenGroup>
  );
}

function LayerCredit({ layer }: Pick<LayerPanelProps, "layer">): ReactNode {
  const { t } = useLocalization();
  const { isNarrow } = useLayout();
  const { endpoints } = useServices().adapters.network;
  const endpoint = isTileLayer(layer) && endpoints[layer];
  if (!endpoint) return <CreditLink label={isNarrow ? t("map.shortCredit") : undefined} />;
  const domain = getSourceDomain(endpoint);
  return <CreditLink label={t("map.tileCredit", { domain })} url={`https://${domain}`} />;
}
