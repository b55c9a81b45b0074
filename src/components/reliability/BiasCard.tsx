import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getBiasDirection } from "@/domain/reliability";
import type { Phrase } from "@/i18n";
import type { LeadScore, TemperatureVariable } from "@/types/reliability";
import { AppText, Card } from "../ui";
import { formatErrorSize, VARIABLE_STYLES } from "./presentation";

/** The bias at which a bar reaches the edge. */
const FULL_SCALE_C = 3;

interface BiasCardProps {
  score: LeadScore;
}

/** Says whether one lead's highs and lows run too low or too high. Hidden while the lead has no score. */
export function BiasCard({ score: { leadDays, tMax, tMin } }: BiasCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  if (!tMax || !tMin) return null;

  function describeBias(variable: TemperatureVariable, biasC: number): Phrase {
    return buildPhrase((formatter) =>
      t(`reliability.bias.${variable}.${getBiasDirection(biasC)}`, {
        difference: formatErrorSize(formatter, biasC),
      }),
    );
  }

  return (
    <Card title={describeBias("tMax", tMax.biasC)}>
      <View aria-hidden className="gap-1">
        <View className="gap-2 py-1.5">
          <BiasBar variable="tMax" biasC={tMax.biasC} />
          <BiasBar variable="tMin" biasC={tMin.biasC} />
          <View className="absolute bottom-0 left-1/2 top-0 -ml-px w-0.5 rounded-full bg-primary" />
        </View>
        <View className="flex-row justify-between gap-3">
          <AppText variant="caption" className="shrink">
            {t("reliability.bias.tooLow")}
          </AppText>
          <AppText variant="caption" className="shrink text-right">
            {t("reliability.bias.tooHigh")}
          </AppText>
        </View>
      </View>
      <View className="gap-1">
        <AppText variant="secondary" phrase={describeBias("tMin", tMin.biasC)} />
        <AppText variant="caption">{t("reliability.scope", { count: leadDays })}</AppText>
      </View>
    </Card>
  );
}

interface BiasBarProps {
  variable: TemperatureVariable;
  biasC: number;
}

/** A bar from the centre line, with its label on the other side. */
function BiasBar({ variable, biasC }: BiasBarProps): ReactNode {
  const { t, display } = useLocalization();
  const { color, labelKey } = VARIABLE_STYLES[variable];
  const isTooLow = biasC < 0;
  const direction = isTooLow ? "flex-row-reverse" : "flex-row";
  const rounding = isTooLow ? "rounded-l-full" : "rounded-r-full";
  return (
    <View className={`items-center ${direction}`}>
      <AppText variant="label" color={color} className={`w-1/2 ${isTooLow ? "pl-2" : "pr-2 text-right"}`}>
        {t(labelKey)} {display.formatTemperatureDifference(biasC, { decimalCount: 1, isSigned: true })}
      </AppText>
      <View className={`h-2 w-1/2 bg-track ${direction} ${rounding}`}>
        <View
          className={rounding}
          style={{ width: `${100 * Math.min(1, Math.abs(biasC) / FULL_SCALE_C)}%`, backgroundColor: color }}
        />
      </View>
    </View>
  );
}
