import { extent, range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import {
  MIN_SAMPLE_COUNT,
  SETTLED_SAMPLE_COUNT,
  TEMPERATURE_VARIABLES,
  TOLERANCE_C,
} from "@/domain/reliability";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { LeadScore, TemperatureVariable } from "@/types/reliability";
import { AudioGraphButton } from "../charts";
import { AppText, Card, SpokenGroup } from "../ui";
import { formatErrorSize, VARIABLE_STYLES } from "./presentation";

/** Widths at text size 1. */
const LEAD_COLUMN_WIDTH = 64;
const COUNT_COLUMN_WIDTH = 40;
const ERROR_LABEL_WIDTH = 42;

interface LeadTableCardProps {
  leads: LeadScore[];
}

/** The typical error of highs and lows for each lead. */
export function LeadTableCard({ leads }: LeadTableCardProps): ReactNode {
  const { t, spoken } = useLocalization();
  const errorsC = leads.flatMap((lead) => [lead.tMax?.typicalErrorC, lead.tMin?.typicalErrorC]);
  const [smallestC = 0, largestC = 0] = extent(errorsC, (errorC) => errorC);
  const fullScaleC = Math.max(TOLERANCE_C, largestC);
  const summary = t("reliability.table.summary", {
    smallest: formatErrorSize(spoken, smallestC),
    largest: formatErrorSize(spoken, largestC),
  });
  return (
    <Card
      title={t("reliability.table.title")}
      accessory={<AudioGraphButton values={leads.map((lead) => lead.tMax?.typicalErrorC ?? null)} />}
    >
      <View className="gap-2">
        <SpokenGroup label={summary}>
          <TableRow
            lead={<AppText variant="caption">{t("reliability.table.ahead")}</AppText>}
            count={<AppText variant="caption">{t("reliability.table.days")}</AppText>}
          >
            {TEMPERATURE_VARIABLES.map((variable) => (
              <AppText key={variable} variant="caption" className="flex-1">
                {t(VARIABLE_STYLES[variable].labelKey)}
              </AppText>
            ))}
          </TableRow>
        </SpokenGroup>
        {leads.map((score) => (
          <LeadRow key={score.leadDays} score={score} fullScaleC={fullScaleC} />
        ))}
      </View>
    </Card>
  );
}

interface TableRowProps {
  lead: ReactNode;
  count: ReactNode;
  children: ReactNode;
}

function TableRow({ lead, count, children }: TableRowProps): ReactNode {
  const { isCompact, textScale } = useLayout();
  if (isCompact) {
    return (
      <View className="border-t border-line pt-2">
        <View className="flex-row items-center justify-between">
          {lead}
          {count}
        </View>
        <View className="flex-row gap-2">{children}</View>
      </View>
    );
  }
  return (
    <View className="flex-row items-center">
      <View style={{ width: LEAD_COLUMN_WIDTH * textScale }}>{lead}</View>
      <View className="flex-1 flex-row gap-2">{children}</View>
      <View className="items-end" style={{ width: COUNT_COLUMN_WIDTH * textScale }}>
        {count}
      </View>
    </View>
  );
}

interface LeadRowProps {
  score: LeadScore;
  /** The error that fills a cell. */
  fullScaleC: number;
}

function LeadRow({ score, fullScaleC }: LeadRowProps): ReactNode {
  const { t, spoken } = useLocalization();
  const { leadDays, sampleCount, tMax, tMin } = score;
  const isScored = sampleCount >= MIN_SAMPLE_COUNT;
  const isEarly = isScored && sampleCount < SETTLED_SAMPLE_COUNT;
  const result = isScored
    ? t("reliability.table.row", {
        high: formatErrorSize(spoken, tMax?.typicalErrorC),
        low: formatErrorSize(spoken, tMin?.typicalErrorC),
        sampleCount,
      })
    : t("reliability.collecting.progress", { sampleCount, minDayCount: MIN_SAMPLE_COUNT });
  return (
    <SpokenGroup
      label={joinSentences([
        t("reliability.lead", { count: leadDays }),
        result,
        isEarly && t("reliability.verdict.early"),
      ])}
    >
      <TableRow
        lead={<AppText variant="secondary">{t("reliability.days", { count: leadDays })}</AppText>}
        count={
          <AppText variant="caption" color={isEarly ? colors.amber : undefined}>
            {isScored ? sampleCount : `${sampleCount}/${MIN_SAMPLE_COUNT}`}
          </AppText>
        }
      >
        {isScored ? (
          TEMPERATURE_VARIABLES.map((variable) => (
            <ErrorBar key={variable} variable={variable} score={score} fullScaleC={fullScaleC} />
          ))
        ) : (
          <View className="flex-row gap-1.5 py-1.5">
            {range(MIN_SAMPLE_COUNT).map((index) => (
              <View
                key={index}
                className={`h-2 w-2 rounded-full ${index < sampleCount ? "bg-caption" : "bg-track"}`}
              />
            ))}
          </View>
        )}
      </TableRow>
    </SpokenGroup>
  );
}

interface ErrorBarProps extends LeadRowProps {
  variable: TemperatureVariable;
}

function ErrorBar({ variable, score, fullScaleC }: ErrorBarProps): ReactNode {
  const { display } = useLocalization();
  const { textScale } = useLayout();
  const errorC = score[variable]?.typicalErrorC;
  const fraction = (errorC ?? 0) / fullScaleC;
  return (
    <View className="flex-1 flex-row items-center">
      <View
        className="h-2 min-w-1 rounded-full"
        style={{ flexGrow: fraction, backgroundColor: VARIABLE_STYLES[variable].color }}
      />
      <AppText
        variant="secondary"
        color={colors.primary}
        className="pl-1.5"
        style={{ minWidth: ERROR_LABEL_WIDTH * textScale }}
      >
        {formatErrorSize(display, errorC)}
      </AppText>
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}
