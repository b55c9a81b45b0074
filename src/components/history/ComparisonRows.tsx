import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { DayNormal } from "@/domain/climate";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { createTemperatureScale } from "../forecast/temperatureScale";
import { AppText, SpokenGroup } from "../ui";
import { describeDayValues } from "./describeHistory";
import { TemperatureRow } from "./TemperatureRow";

export interface ComparisonRow {
  label: Phrase | string;
  values: DayNormal;
  isEmphasized?: boolean;
}

interface ComparisonRowsProps {
  rows: ComparisonRow[];
  isDetailed?: boolean;
}

/** Several versions of one day on one scale, such as the day and its normal. */
export function ComparisonRows({ rows, isDetailed = false }: ComparisonRowsProps): ReactNode {
  const localization = useLocalization();
  const scale = createTemperatureScale(rows.flatMap(({ values }) => [values.tMin, values.tMax]));
  return (
    <View className="gap-1">
      {rows.map(({ label, values, isEmphasized }) => {
        const { text, spoken } = convertToPhrase(label);
        return (
          <SpokenGroup
            key={text}
            label={joinSentences([spoken, describeDayValues(values, localization, Number(isDetailed))])}
          >
            <TemperatureRow values={values} scale={scale} isDetailed={isDetailed}>
              <AppText
                variant="secondary"
                weight={isEmphasized ? "medium" : "regular"}
                color={isEmphasized ? colors.amber : colors.secondary}
              >
                {text}
              </AppText>
            </TemperatureRow>
          </SpokenGroup>
        );
      })}
    </View>
  );
}
