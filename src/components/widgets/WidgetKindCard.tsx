import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { LinkedWidget } from "@/services/widgets";
import { colors } from "@/theme";
import type { WidgetKind } from "@/types/widgets";
import { AppText, Button, Card, ListRow, RowList } from "../ui";
import { WidgetPreview } from "./WidgetPreview";

interface WidgetKindCardProps {
  kind: WidgetKind;
  /** The widgets or slots of `kind`. */
  widgets: LinkedWidget[];
  onSelectWidget(widget: LinkedWidget): void;
  /** Omitted where an app cannot add a widget. */
  onAddWidget?(): void;
}

export function WidgetKindCard({
  kind,
  widgets,
  onSelectWidget,
  onAddWidget,
}: WidgetKindCardProps): ReactNode {
  const { t } = useLocalization();
  const kindName = t(`widgets.kinds.${kind}.name`);

  function renderRow(widget: LinkedWidget, index: number): ReactNode {
    const { widgetId, slotNumber, place } = widget;
    const name = t(slotNumber ? "widgets.slotName" : "widgets.instanceName", {
      number: slotNumber ?? index + 1,
    });
    const placeName = place?.isCurrentLocation ? t("places.myLocation") : place?.name;
    return (
      <ListRow
        key={widgetId}
        icon={place ? "map-marker" : "map-marker-plus-outline"}
        iconColor={place ? colors.green : colors.caption}
        title={{ text: name, spoken: `${kindName}, ${name}` }}
        subtitle={placeName ?? t("widgets.choosePlace.title")}
        onPress={() => onSelectWidget(widget)}
      />
    );
  }

  return (
    <Card isStretched title={kindName}>
      <WidgetPreview kind={kind} />
      <AppText variant="secondary">{t(`widgets.kinds.${kind}.description`)}</AppText>
      {widgets.length > 0 && <RowList>{widgets.map(renderRow)}</RowList>}
      {onAddWidget && (
        <Button
          variant="secondary"
          icon="plus"
          label={t("widgets.add")}
          accessibilityLabel={`${t("widgets.add")}: ${kindName}`}
          onPress={onAddWidget}
          className="mt-auto"
        />
      )}
    </Card>
  );
}
