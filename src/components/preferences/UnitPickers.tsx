import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { PRESSURE_UNITS, RAIN_UNITS, TEMPERATURE_UNITS, WIND_UNITS, type Units } from "@/types";
import { AppText, Grid } from "../ui";
import { RadioGrid } from "./RadioGrid";

/** Wide enough that two pickers in one row do not read as one. */
const PICKER_GAP = 24;

interface UnitPickersProps {
  units: Units;
  onChange(patch: Partial<Units>): void;
}

export function UnitPickers({ units, onChange }: UnitPickersProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();

  function renderPicker(settingName: keyof Units, choices: readonly Units[keyof Units][]): ReactNode {
    return (
      <View className="gap-1">
        <AppText variant="secondary">{t(`onboarding.units.${settingName}`)}</AppText>
        <RadioGrid
          options={choices.map((unit) => ({
            value: unit,
            label: { text: t(`format.units.${unit}.symbol`), spoken: t(`format.units.${unit}.name`) },
          }))}
          columnCount={isCompact ? 2 : choices.length}
          selectedValue={units[settingName]}
          onSelect={(unit) => onChange({ [settingName]: unit })}
        />
      </View>
    );
  }

  return (
    <>
      <Grid columnCount={isCompact ? 1 : 2} gap={isCompact ? undefined : PICKER_GAP}>
        {renderPicker("tempUnit", TEMPERATURE_UNITS)}
        {renderPicker("rainUnit", RAIN_UNITS)}
      </Grid>
      {renderPicker("windUnit", WIND_UNITS)}
      {renderPicker("pressureUnit", PRESSURE_UNITS)}
    </>
  );
}
