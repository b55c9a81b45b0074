import { useState, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { listCalibratedVariables } from "@/domain/reliability";
import type { Forecast, IsoDate } from "@/types";
import type { Calibration, ReferenceStation, TemperatureVariable } from "@/types/reliability";
import { addDays } from "@/utils";
import { AppText, Card, RichText } from "../ui";
import { CalibratedWeek } from "./CalibratedWeek";
import { CalibrationErrors } from "./CalibrationErrors";
import { ErrorReductionTag } from "./ErrorReductionTag";
import { formatCalibratedValue } from "./presentation";
import { TaggedCard } from "./TaggedCard";
import { useRuleValues } from "./useRuleValues";
import { VariableChips } from "./VariableChips";

interface CalibrationCardProps {
  calibration: Calibration | null;
  station: ReferenceStation | null;
  forecast: Forecast | null;
  today: IsoDate;
}

/** The app's own forecast for the station beside the provider's, or the reason that there is none. */
export function CalibrationCard({ calibration, station, forecast, today }: CalibrationCardProps): ReactNode {
  const { t } = useLocalization();
  const [selectedVariable, setSelectedVariable] = useState<TemperatureVariable>("tMax");
  if (!station) return <NoCalibrationCard reason="noStation" />;
  if (!calibration) return <NoCalibrationCard reason="notCloser" />;

  const { days } = calibration;
  const variables = listCalibratedVariables(days);
  const variable = variables.includes(selectedVariable) ? selectedVariable : variables[0];
  const tomorrow = days.find((day) => day.date === addDays(today, 1))?.[variable];
  return (
    <TaggedCard
      title={t("reliability.calibration.title")}
      tag={<ErrorReductionTag calibration={calibration} />}
    >
      {variables.length > 1 && <VariableChips selectedVariable={variable} onSelect={setSelectedVariable} />}
      {tomorrow ? (
        <RichText
          variant="secondary"
          textKey={`reliability.calibration.expectation.${variable}`}
          getValues={(formatter) => ({
            ...formatCalibratedValue(formatter, tomorrow),
            station: station.name,
          })}
        />
      ) : (
        <AppText variant="secondary" phrase={station.name} />
      )}
      <CalibratedWeek days={days} variable={variable} forecast={forecast} />
      <CalibrationErrors calibration={calibration} />
    </TaggedCard>
  );
}

interface NoCalibrationCardProps {
  reason: "noStation" | "notCloser";
}

function NoCalibrationCard({ reason }: NoCalibrationCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const formatRuleValues = useRuleValues();
  return (
    <Card title={t("reliability.calibration.title")}>
      <AppText
        variant="secondary"
        phrase={buildPhrase((formatter) =>
          t(`reliability.calibration.${reason}`, formatRuleValues(formatter)),
        )}
      />
    </Card>
  );
}
