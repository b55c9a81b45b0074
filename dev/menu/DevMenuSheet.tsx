import { useSyncExternalStore, type ReactNode } from "react";
import { View } from "react-native";
import { AppText, Banner, ChipGroup, RowList, Sheet, SwitchRow } from "@/components/ui";
import { useServices } from "@/contexts";
import { useAction, useSelectedPlace } from "@/hooks";
import { PROVIDER_IDS, type ProviderId, type SkyState } from "@/types";
import { HOUR_MS } from "@/utils";
import { getDevState, subscribeToDevState, updateDevState } from "../devState";
import type { DevState } from "../launchOptions";
import { MOCK_FAULTS } from "../mock-server/types";
import { TestKeysSection } from "./TestKeysSection";

const NONE = "none";
const SKY_STATES: SkyState[] = [
  "clear",
  "mostlyClear",
  "partlyCloudy",
  "overcast",
  "fog",
  "drizzle",
  "showers",
  "rain",
  "heavyRain",
  "freezingRain",
  "snow",
  "thunderstorm",
];
const TIME_OFFSETS_HOURS = [0, 3, 6, 9, 12, 18, 24, 72, 240];
const TEMPERATURE_OFFSETS_C = [-15, -7, 0, 7, 15];
const SWITCH_LABELS = [
  ["isOffline", "Offline"],
  ["isLocationDenied", "Deny location"],
  ["areNotificationsDenied", "Deny notifications"],
  ["hasOnlyNulls", "All variables null"],
  ["isQuotaEnforced", "Real Open-Meteo quotas"],
  ["hasTileSources", "Radar and satellite sources"],
  ["hasMapKey", "Map key (browser)"],
  ["hasHeadingSensor", "Heading sensor (browser)"],
] as const;

interface ChoiceProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

function Choice<Value extends string | number>({
  title,
  values,
  ...chipProps
}: ChoiceProps<Value>): ReactNode {
  return (
    <View>
      <AppText variant="label">{title}</AppText>
      <ChipGroup options={values.map((value) => ({ value, label: String(value) }))} {...chipProps} />
    </View>
  );
}

interface DevMenuSheetProps {
  onClose(): void;
}

export function DevMenuSheet({ onClose }: DevMenuSheetProps): ReactNode {
  const { refresh } = useServices();
  const place = useSelectedPlace();
  const state = useSyncExternalStore(subscribeToDevState, getDevState);
  const faultTarget = (Object.keys(state.faults)[0] ?? "all") as ProviderId | "all";
  const fault = state.faults[faultTarget];
  const { runAction: applyChange } = useAction(async (patch: Partial<DevState>) => {
    await updateDevState(patch);
    if (place) await refresh.refreshSite(place.site, { isForced: true });
  });

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      <Banner icon="flask-outline" message="All weather data in this build is simulated." />
      <Choice
        title="Force today’s weather"
        values={[NONE, ...SKY_STATES]}
        selectedValue={state.skyState ?? NONE}
        onSelect={(value) => applyChange({ skyState: value === NONE ? null : value })}
      />
      <Choice
        title="Temperature offset, °C"
        values={TEMPERATURE_OFFSETS_C}
        selectedValue={state.temperatureOffsetC}
        onSelect={(temperatureOffsetC) => applyChange({ temperatureOffsetC })}
      />
      <Choice
        title="Clock offset, hours"
        values={TIME_OFFSETS_HOURS}
        selectedValue={state.timeOffsetMs / HOUR_MS}
        onSelect={(hours) => applyChange({ timeOffsetMs: hours * HOUR_MS })}
      />
      <Choice
        title="Official warning"
        values={[NONE, "yellow", "orange", "red"]}
        selectedValue={state.warningLevel ?? NONE}
        onSelect={(value) => applyChange({ warningLevel: value === NONE ? null : value })}
      />
      <Choice
        title="Fault"
        values={[NONE, ...MOCK_FAULTS]}
        selectedValue={fault ?? NONE}
        onSelect={(value) => applyChange({ faults: value === NONE ? {} : { [faultTarget]: value } })}
      />
      {fault && (
        <Choice
          title="Provider with the fault"
          values={["all", ...PROVIDER_IDS]}
          selectedValue={faultTarget}
          onSelect={(target) => applyChange({ faults: { [target]: fault } })}
        />
      )}
      <RowList>
        {SWITCH_LABELS.map(([name, label]) => (
          <SwitchRow
            key={name}
            title={label}
            isOn={state[name]}
            onChange={(isOn) => applyChange({ [name]: isOn })}
          />
        ))}
      </RowList>
      <TestKeysSection />
    </Sheet>
  );
}
