import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getBiasDirection } from "@/domain/reliability";
import { joinSentences, type Formatter } from "@/i18n";
import type { LeadScore, TemperatureVariable } from "@/types/reliability";
import { AppText, Card } from "../ui";
import { LabelledBar } from "./LabelledBar";
import { formatErrorSize, VARIABLE_STYLES } from "./presentation";

/** The bias at which a bar reaches the edge. */
const FULL_SCALE_C = 3;

interface BiasCardProps {
  score: LeadScore;
  titleVariable: TemperatureVariable;
}

/** Says whether one lead's highs and lows run too low or too high. Hidden while the lead has no score. */
export function BiasCard({ score: { leadDays, tMax, tMin }, titleVariable }: BiasCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  if (!tMax || !tMin) return null;
  const biasesC = { tMax: tMax.biasC, tMin: tMin.biasC };
  const otherVariable = titleVariable === "tMax" ? "tMin" : "tMax";

  function describeBias(formatter: Formatter, variable: TemperatureVariable): string {
    return t(`reliability.bias.${variable}.${getBiasDirection(biasesC[variable])}`, {
      difference: formatErrorSize(formatter, biasesC[variable]),
    });
  }

  return (
    <Card title={buildPhrase((formatter) => describeBias(formatter, titleVariable))}>
      <AppText
        variant="secondary"
        phrase={buildPhrase((formatter) => joinSentences([describeBias(formatter, otherVariable)]))}
        className="-mt-2"
      />
      <View aria-hidden className="gap-1.5">
        <BiasBar variable="tMax" biasC={tMax.biasC} />
        <BiasBar variable="tMin" biasC={tMin.biasC} />
        <View className="flex-row justify-between gap-3">
          <AppText variant="caption" className="shrink">
            {t("reliability.bias.tooLow")}
          </AppText>
          <AppText variant="caption" className="shrink text-right">
            {t("reliability.bias.tooHigh")}
          </AppText>
        </View>
      </View>
      <AppText variant="caption">{t("reliability.scope", { count: leadDays })}</AppText>
    </Card>
  );
}

interface BiasBarProps {
  variable: TemperatureVariable;
  biasC: number;
}

/** A bar from the centre of its track: to the left for a forecast that runs too low. */
function BiasBar({ variable, biasC }: BiasBarProps): ReactNode {
  const { t, display } = useLocalization();
  const { color, labelKey } = VARIABLE_STYLES[variable];
  return (
    <LabelledBar
      label={t(labelKey)}
      value={display.formatTemperatureDifference(biasC, { decimalCount: 1, isSigned: true })}
      color={color}
    >
      <View className="h-4 justify-center">
        <View className="h-2 rounded-full bg-track" />
        <View
          className={`absolute top-1 h-2 ${biasC < 0 ? "right-1/2 rounded-l-full" : "left-1/2 rounded-r-full"}`}
          style={{ width: `${50 * Math.min(1, Math.abs(biasC) / FULL_SCALE_C)}%`, backgroundColor: color }}
        />
        <View className="absolute inset-y-0 left-1/2 -ml-px w-0.5 rounded-full bg-primary" />
      </View>
    </LabelledBar>
  );
}
