import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { SCORED_LEADS } from "@/domain/reliability";
import { colors } from "@/theme";
import { AppText, Touchable } from "../ui";

interface LeadPickerProps {
  selectedLeadDays: number;
  onSelect(leadDays: number): void;
}

/** A segmented control of the leads, which keeps all seven in view where chips would scroll. */
export function LeadPicker({ selectedLeadDays, onSelect }: LeadPickerProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View className="gap-1.5">
      <AppText variant="label">{t("reliability.chart.daysAhead")}</AppText>
      <View accessibilityRole="radiogroup" className="flex-row rounded-control bg-raised">
        {SCORED_LEADS.map((leadDays) => {
          const isSelected = leadDays === selectedLeadDays;
          return (
            <Touchable
              key={leadDays}
              accessibilityRole="radio"
              accessibilityLabel={t("reliability.lead", { count: leadDays })}
              aria-checked={isSelected}
              onPress={() => onSelect(leadDays)}
              className="flex-1 p-1"
            >
              <View
                className={`grow items-center justify-center rounded-[10px] ${isSelected ? "bg-selected" : "bg-raised"}`}
              >
                <AppText weight="medium" color={isSelected ? colors.canvas : colors.primary}>
                  {leadDays}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
