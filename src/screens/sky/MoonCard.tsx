import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { MoonDisc, MoonSummary } from "@/components/sky";
import { AppText, Card, Divider, Grid, SpokenGroup } from "@/components/ui";
import { useLayout, useLocalization, useNow } from "@/contexts";
import { computeMoonPhase, listNextNewAndFullMoon } from "@/domain/sky";
import { capitalizeText } from "@/i18n";
import type { Instant, Site } from "@/types";
import { getLocalDate, getLocalInstant } from "@/utils";

/** Searches from `dayStart`, so that the search runs once a day. */
function useNextPhaseTimes(dayStart: Instant): Instant[] {
  return useMemo(() => listNextNewAndFullMoon(dayStart), [dayStart]);
}

interface MoonCardProps {
  site: Site;
}

export function MoonCard({ site }: MoonCardProps): ReactNode {
  const { t, display } = useLocalization();
  const { isNarrow } = useLayout();
  const now = useNow();
  const today = getLocalDate(now, site.timezone);
  const phaseTimes = useNextPhaseTimes(getLocalInstant(today, 0, site.timezone));
  return (
    <Card title={t("sky.bodies.moon")}>
      <MoonSummary phase={computeMoonPhase(site, now)} discSize={72} />
      <Divider />
      <Grid columnCount={isNarrow ? 1 : 2}>
        {phaseTimes.map((time) => {
          const phase = computeMoonPhase(site, time);
          const caption = t(phase.name === "full" ? "sky.moon.nextFull" : "sky.moon.nextNew");
          const date = display.formatRelativeDate(getLocalDate(time, site.timezone), today, "dayMonth");
          return (
            <SpokenGroup
              key={phase.name}
              label={`${caption}: ${date}.`}
              className="flex-row items-center gap-2.5"
            >
              <MoonDisc phase={phase} size={28} />
              <View className="flex-1">
                <AppText variant="caption">{caption}</AppText>
                <AppText weight="medium">{capitalizeText(date)}</AppText>
              </View>
            </SpokenGroup>
          );
        })}
      </Grid>
    </Card>
  );
}
