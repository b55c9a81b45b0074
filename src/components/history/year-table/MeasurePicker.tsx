import { useState, type ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { AppText, Icon, IconBadge, ListRow, RowList, Sheet, Touchable } from "../../ui";
import { COUNT_MEASURES, getMeasureStyle, type CountMeasure } from "./countMeasures";

interface MeasurePickerProps {
  selectedMeasure: CountMeasure;
  onSelect(measure: CountMeasure): void;
}

export function MeasurePicker({ selectedMeasure, onSelect }: MeasurePickerProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, color } = getMeasureStyle(selectedMeasure);
  const name = t(`history.measures.${selectedMeasure}.name`);

  function handleSelect(measure: CountMeasure): void {
    setIsOpen(false);
    onSelect(measure);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${name}, ${t("history.countTable.chooseMeasure")}`}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-3 rounded-card border border-outline bg-card px-4 py-2"
      >
        {!isCompact && <IconBadge name={icon} color={color} />}
        <AppText variant="headline" className="flex-1">
          {name}
        </AppText>
        <Icon name="chevron-down" color={colors.secondary} />
      </Touchable>
      {isOpen && (
        <Sheet title={t("history.countTable.chooseMeasure")} onClose={() => setIsOpen(false)}>
          <RowList>
            {COUNT_MEASURES.map((measure) => (
              <ListRow
                key={measure}
                title={t(`history.measures.${measure}.name`)}
                icon={getMeasureStyle(measure).icon}
                iconColor={getMeasureStyle(measure).color}
                trailing={measure === selectedMeasure && <Icon name="check" color={colors.amber} />}
                onPress={() => handleSelect(measure)}
              />
            ))}
          </RowList>
        </Sheet>
      )}
    </>
  );
}
