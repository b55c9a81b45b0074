import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { RECENT_DAY_COUNT } from "@/domain/reliability";
import { colors } from "@/theme";
import type { Calibration } from "@/types/reliability";
import { AppText, ProgressBar, SpokenGroup } from "../ui";
import { LabelledBar } from "./LabelledBar";
import { formatErrorSize } from "./presentation";

interface CalibrationErrorsProps {
  calibration: Calibration;
}

/** The recent typical error of the provider's forecast above that of the calibrated one. */
export function CalibrationErrors({
  calibration: { providerErrorC, calibratedErrorC },
}: CalibrationErrorsProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  return (
    <SpokenGroup
      label={t("reliability.calibration.errors.spoken", {
        dayCount: RECENT_DAY_COUNT,
        corrected: formatErrorSize(spoken, calibratedErrorC),
        standard: formatErrorSize(spoken, providerErrorC),
      })}
      className="gap-2 rounded-control bg-raised p-3"
    >
      <AppText variant="label" weight="medium" color={colors.primary}>
        {t("reliability.calibration.errors.title", { dayCount: RECENT_DAY_COUNT })}
      </AppText>
      <LabelledBar
        label={t("reliability.calibration.labels.standard")}
        value={formatErrorSize(display, providerErrorC)}
        color={colors.secondary}
      >
        <ProgressBar fraction={1} color={colors.caption} />
      </LabelledBar>
      <LabelledBar
        label={t("reliability.calibration.labels.corrected")}
        value={formatErrorSize(display, calibratedErrorC)}
        color={colors.green}
      >
        <ProgressBar fraction={calibratedErrorC / providerErrorC} color={colors.green} />
      </LabelledBar>
    </SpokenGroup>
  );
}
