import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization, useNow } from "@/contexts";
import { getPeakPeriod } from "@/domain/warnings";
import { joinSentences } from "@/i18n";
import { describeTimeWindow } from "@/i18n/describeTimeWindow";
import { colors } from "@/theme";
import type { Warning, WarningPeriod } from "@/types/warnings";
import { applyOpacity, getLocalDate } from "@/utils";
import { AppText, Divider, Icon, SpokenGroup } from "../ui";
import { LEVEL_COLORS, PHENOMENON_APPEARANCES } from "./appearance";
import { LevelRow } from "./LevelRow";
import { WarningDescriptions } from "./WarningDescriptions";
import { WarningTimeline } from "./WarningTimeline";

interface WarningCardProps {
  warning: Warning;
  sourceName: string;
  timezone: string;
}

export function WarningCard({ warning, sourceName, timezone }: WarningCardProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const { level } = getPeakPeriod(warning);
  return (
    <View
      className="overflow-hidden rounded-card border bg-card"
      style={{ borderColor: applyOpacity(LEVEL_COLORS[level], 0.45) }}
    >
      <WarningHeader warning={warning} />
      <View className="gap-3 p-4">
        <WarningTimeline periods={warning.periods} timezone={timezone} />
        {warning.periods.map((period) => (
          <PeriodRow key={period.start} period={period} timezone={timezone} />
        ))}
        <WarningDescriptions descriptions={warning.descriptions} sourceName={sourceName} />
        <Divider />
        <View className="gap-1">
          <AppText weight="medium">{t(`alerts.levels.${level}.meaning`)}</AppText>
          <AppText variant="secondary">
            {t(`alerts.advice.${PHENOMENON_APPEARANCES[warning.phenomenon].advice}`)}
          </AppText>
        </View>
        <AppText
          variant="caption"
          phrase={buildPhrase((formatter) =>
            t("alerts.detail.issued", {
              source: sourceName,
              time: formatter.formatDayAndTime(warning.issuedAt, now, timezone),
            }),
          )}
        />
      </View>
    </View>
  );
}

function WarningHeader({ warning }: Pick<WarningCardProps, "warning">): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  const now = useNow();
  const { level, start } = getPeakPeriod(warning);
  const color = LEVEL_COLORS[level];
  const levelName = t(`alerts.levels.${level}.name`);
  const phenomenonName = t(`alerts.phenomena.${warning.phenomenon}`);
  const timing = buildPhrase((formatter) => {
    if (start <= now) return t("alerts.detail.inForce");
    const hasStarted = warning.periods[0].start <= now;
    return t(hasStarted ? "alerts.detail.risesIn" : "alerts.detail.startsIn", {
      duration: formatter.formatDuration(start - now),
    });
  });

  return (
    <SpokenGroup
      accessibilityRole="header"
      label={joinSentences([levelName, phenomenonName, timing.spoken])}
      className={`p-4 ${isCompact ? "gap-2" : "flex-row items-center gap-4"}`}
      style={{ backgroundColor: applyOpacity(color, 0.14) }}
    >
      <View className="h-16 w-16 items-center justify-center rounded-card" style={{ backgroundColor: color }}>
        <Icon name={PHENOMENON_APPEARANCES[warning.phenomenon].icon} size={38} color={colors.canvas} />
      </View>
      <View className={isCompact ? undefined : "flex-1"}>
        <AppText variant="secondary" weight="semiBold" color={color} phrase={levelName} />
        <AppText variant="detailTitle" phrase={phenomenonName} />
        <AppText variant="secondary" phrase={timing} />
      </View>
    </SpokenGroup>
  );
}

interface PeriodRowProps {
  period: WarningPeriod;
  timezone: string;
}

function PeriodRow({ period, timezone }: PeriodRowProps): ReactNode {
  const localization = useLocalization();
  const today = getLocalDate(useNow(), timezone);
  return (
    <LevelRow
      level={period.level}
      title={describeTimeWindow(localization, period, timezone, today)}
      detail={localization.t(`alerts.levels.${period.level}.name`)}
    />
  );
}
