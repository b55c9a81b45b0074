import { useState, type ReactNode } from "react";
import { Banner, Grid, ScreenLayout, Sheet, SkeletonCard } from "@/components/ui";
import { WidgetGuideCard, WidgetKindCard } from "@/components/widgets";
import { useLayout, useLocalization, useServices, useSettings, useShowToast } from "@/contexts";
import { useAction } from "@/hooks";
import { useWidgets } from "@/hooks/widgets";
import { WIDGET_KINDS, type WidgetInstance, type WidgetKind } from "@/types/widgets";
import { LoadFailureCard } from "../shared";
import { useWidgetHelp } from "./useWidgetHelp";
import { WidgetPlacePicker } from "./WidgetPlacePicker";

export function WidgetSettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const { isTablet } = useLayout();
  const { backgroundDownloadOn } = useSettings();
  const { platform, requestPin } = useServices().adapters.widgets;
  const showToast = useShowToast();
  const help = useWidgetHelp();
  const { data: widgets, error, isPending, refetch } = useWidgets();
  const [editedWidget, setEditedWidget] = useState<WidgetInstance | null>(null);
  const { runAction: addWidget } = useAction(async (kind: WidgetKind) => {
    if (!(await requestPin?.(kind))) showToast(t("widgets.addUnsupported"));
  });

  return (
    <ScreenLayout title={t("widgets.title")} help={help}>
      {!backgroundDownloadOn && <Banner icon="sync-off" message={t("widgets.backgroundOff")} />}
      {isPending && <SkeletonCard height={280} />}
      {error && (
        <LoadFailureCard title={t("widgets.loadFailed")} error={error} onRetry={() => void refetch()} />
      )}
      {widgets && (
        <Grid columnCount={isTablet ? 2 : 1}>
          <WidgetGuideCard platform={platform} />
          {WIDGET_KINDS.map((kind) => (
            <WidgetKindCard
              key={kind}
              kind={kind}
              widgets={widgets.filter((widget) => widget.kind === kind)}
              onSelectWidget={setEditedWidget}
              onAddWidget={requestPin && (() => addWidget(kind))}
            />
          ))}
        </Grid>
      )}
      {editedWidget && (
        <Sheet isFullHeight title={t("widgets.choosePlace.title")} onClose={() => setEditedWidget(null)}>
          <WidgetPlacePicker widget={editedWidget} onLinked={() => setEditedWidget(null)} />
        </Sheet>
      )}
    </ScreenLayout>
  );
}
