import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { WARNING_LEVELS } from "@/types/warnings";
import { Card } from "../ui";
import { LevelRow } from "./LevelRow";

export function WarningLevelsCard(): ReactNode {
  const { t } = useLocalization();
  return (
    <Card title={t("alerts.detail.levels")}>
      {WARNING_LEVELS.map((level) => (
        <LevelRow
          key={level}
          level={level}
          title={t(`alerts.levels.${level}.name`)}
          detail={t(`alerts.levels.${level}.meaning`)}
        />
      ))}
    </Card>
  );
}
