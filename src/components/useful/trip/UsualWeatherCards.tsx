import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { DAYS_PER_WEEK, type WeekNormal } from "@/domain/climate";
import { countUsualWetDays } from "@/domain/trip-planner";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import { RingSummary } from "../../reliability/RingSummary";
import { Card, Grid, ProgressRing, SpokenGroup, ValueTile } from "../../ui";

const TEMPERATURE_COLORS = { tMax: colors.coral, tMin: colors.blue };

interface UsualWeatherProps {
  normal: WeekNormal;
}

export function UsualTemperatures({ normal }: UsualWeatherProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  return (
    <Grid columnCount={isCompact ? 1 : 2}>
      {(["tMax", "tMin"] as const).map((variable) => {
        const range = normal[`${variable}Range`];
        return (
          <ValueTile
            key={variable}
            title={t(`useful.trip.${variable}`)}
            value={buildPhrase(({ formatTemperature }) => formatTemperature(normal[variable]))}
            detail={buildPhrase(({ formatTemperature }) =>
              t("useful.trip.range", {
                low: formatTemperature(range?.low),
                high: formatTemperature(range?.high),
              }),
            )}
            detailColor={TEMPERATURE_COLORS[variable]}
          />
        );
      })}
    </Grid>
  );
}

export function UsualRainCard({ normal }: UsualWeatherProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { wetDayPercent, precipMm } = normal;
  if (wetDayPercent === null || precipMm === null) return null;
  const title = t("useful.trip.wetDayChance");
  const chance = buildPhrase((formatter) => formatter.formatPercent(wetDayPercent));
  const count = countUsualWetDays(normal);
  const detail = buildPhrase((formatter) =>
    count
      ? t("useful.trip.wetDays", { count, amount: formatter.formatRain(precipMm * DAYS_PER_WEEK) })
      : t("useful.trip.usuallyDry"),
  );
  return (
    <Card isStretched>
      <SpokenGroup
        label={joinSentences([title, chance.spoken, detail.spoken])}
        className="grow justify-center"
      >
        <RingSummary
          ring={<ProgressRing fraction={wetDayPercent / 100} color={colors.cyan} label={chance.text} />}
          title={title}
          message={detail}
        />
      </SpokenGroup>
    </Card>
  );
}
