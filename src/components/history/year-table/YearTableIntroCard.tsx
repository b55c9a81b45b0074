import type { ReactNode } from "react";
import { AudioGraphButton } from "../../charts/AudioGraphButton";
import { AppText, Card } from "../../ui";
import { AnomalyLegend } from "../AnomalyLegend";
import type { YearTableModel } from "./yearTableModel";

interface YearTableIntroCardProps {
  model: YearTableModel;
}

export function YearTableIntroCard({ model }: YearTableIntroCardProps): ReactNode {
  return (
    <Card title={model.title} accessory={<AudioGraphButton values={model.years.map(({ value }) => value)} />}>
      <AppText variant="secondary" phrase={model.description} />
      {model.hasAnomalyLegend && <AnomalyLegend />}
    </Card>
  );
}
