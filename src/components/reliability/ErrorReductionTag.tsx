import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { computeErrorReductionPercent } from "@/domain/reliability";
import { colors } from "@/theme";
import type { Calibration } from "@/types/reliability";
import { Tag } from "./Tag";

interface ErrorReductionTagProps {
  calibration: Calibration;
}

export function ErrorReductionTag({ calibration }: ErrorReductionTagProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const percent = computeErrorReductionPercent(calibration);
  const label = {
    text: t("reliability.calibration.closer", { percent: display.formatPercent(percent) }),
    spoken: t("reliability.calibration.closerSpoken", { percent: spoken.formatPercent(percent) }),
  };
  return <Tag label={label} color={colors.green} />;
}
