import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { TEMPERATURE_VARIABLES } from "@/domain/reliability";
import type { TemperatureVariable } from "@/types/reliability";
import { ChipGroup } from "../ui";
import { VARIABLE_STYLES } from "./presentation";

interface VariableChipsProps {
  selectedVariable: TemperatureVariable;
  onSelect(variable: TemperatureVariable): void;
}

export function VariableChips({ selectedVariable, onSelect }: VariableChipsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ChipGroup
      options={TEMPERATURE_VARIABLES.map((value) => ({ value, label: t(VARIABLE_STYLES[value].labelKey) }))}
      selectedValue={selectedVariable}
      onSelect={onSelect}
    />
  );
}
