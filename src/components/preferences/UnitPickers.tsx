import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { PRESSURE_UNITS, RAIN_UNITS, TEMPERATURE_UNITS, WIND_UNITS, type Units } from "@/types";
import { AppText, ChipGroup } from "../ui";

const UNIT_CHOICES: [keyof Units, readonly Units[keyof Units][]][] = [
  ["tempUnit", TEMPERATURE_UNITS],
  ["windUnit", WIND_UNITS],
  ["rainUnit", RAIN_UNITS],
  ["pressureUnit", PRESSURE_UNITS],
];

interface UnitPickersProps {
  units: Units;
  onChange(patch: Partial<Units>): void;
}

export function UnitPickers({ units, onChange }: UnitPickersProps): ReactNode {
  const { t } = useLocalization();
  return UNIT_CHOICES.map(([settingName, choices]) => (
    <View key={settingName}>
      <AppText variant="secondary">{t(`onboarding.units.${settingName}`)}</AppText>
      <ChipGroup
        options={choices.map((unit) => ({
          value: unit,
          label: { text: t(`format.units.${unit}.symbol`), spoken: t(`format.units.${unit}.name`) },
        }))}
        selectedValue={units[settingName]}
        onSelect={(unit) => onChange({ [settingName]: unit })}
      />
    </View>
  ));
}
