import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { getDayAnomaly, getDayNormal, type HistoryDay, type Normals } from "@/domain/climate";
import { Card } from "../../ui";
import { ComparisonRows } from "../ComparisonRows";
import { describeAnomaly } from "../describeHistory";

interface DayNormalCardProps {
  day: HistoryDay;
  normals: Normals;
}

export function DayNormalCard({ day, normals }: DayNormalCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const anomalyC = getDayAnomaly(normals, day);
  return (
    <Card
      isStretched
      title={anomalyC === null ? t("common.noData") : describeAnomaly(anomalyC, localization)}
    >
      <ComparisonRows
        isDetailed
        rows={[
          { label: t("history.day.thisDay"), values: day, isEmphasized: true },
          { label: t("history.normal"), values: getDayNormal(normals, day.date) },
        ]}
      />
    </Card>
  );
}
