import { sort } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import {
  POLLEN_LEVELS,
  type PollenLevel,
  type PollenReading,
  type PollenSummary,
} from "@/domain/air-quality";
import { capitalizeText, joinSentences, type Localization } from "@/i18n";
import { colors } from "@/theme";
import type { PollenType } from "@/types/airQuality";
import { AppText, Card, Grid, Icon, SpokenGroup, type IconName } from "../ui";

const POLLEN_ICONS: Record<PollenType, IconName> = {
  alder: "tree-outline",
  birch: "leaf",
  grass: "grass",
  mugwort: "sprout-outline",
  olive: "seed-outline",
  ragweed: "flower-pollen-outline",
};

const LEVEL_COLORS: Record<PollenLevel, string> = {
  none: colors.caption,
  low: colors.green,
  moderate: colors.yellow,
  high: colors.orange,
  veryHigh: colors.red,
};

interface PollenCardProps {
  pollen: PollenSummary | null;
  isInEurope: boolean;
}

export function PollenCard({ pollen, isInEurope }: PollenCardProps): ReactNode {
  const localization = useLocalization();
  const { isCompact } = useLayout();
  const { t } = localization;
  const unavailableText = t(isInEurope ? "airQuality.pollen.noForecast" : "airQuality.pollen.outsideEurope");
  return (
    <Card title={t("airQuality.pollen.title")} isStretched>
      {pollen ? (
        <>
          <AppText variant="secondary">{describePollen(pollen, localization)}</AppText>
          <Grid columnCount={isCompact ? 1 : 2} gap={8}>
            {sort(pollen.readings, ({ level }) => -getLevelIndex(level)).map((reading) => (
              <PollenTile key={reading.pollenType} reading={reading} />
            ))}
          </Grid>
        </>
      ) : (
        <View className="grow flex-row items-center gap-3">
          {!isCompact && <Icon name="flower-pollen-outline" size={28} color={colors.caption} />}
          <AppText variant="secondary" className="flex-1">
            {unavailableText}
          </AppText>
        </View>
      )}
    </Card>
  );
}

function getLevelIndex(level: PollenLevel | null): number {
  return POLLEN_LEVELS.indexOf(level ?? "none");
}

function describePollen({ readings, highestLevel }: PollenSummary, { t, display }: Localization): string {
  if (highestLevel === "none") return t("airQuality.pollen.sentences.none");
  const names = readings
    .filter(({ level }) => level === highestLevel)
    .map(({ pollenType }) => t(`airQuality.pollen.types.${pollenType}`));
  return t("airQuality.namedValue", {
    name: t(`airQuality.pollen.levels.${highestLevel}`),
    value: display.formatList(names),
  });
}

interface PollenTileProps {
  reading: PollenReading;
}

function PollenTile({ reading: { pollenType, grainCount, level } }: PollenTileProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const name = capitalizeText(t(`airQuality.pollen.types.${pollenType}`));
  const levelName = buildPhrase((formatter) =>
    level ? t(`airQuality.pollen.levels.${level}`) : formatter.formatNumber(null),
  );
  const levelIndex = getLevelIndex(level);
  const color = LEVEL_COLORS[level ?? "none"];
  const hasGrains = grainCount !== null && grainCount > 0;
  return (
    <SpokenGroup
      label={joinSentences([
        t("airQuality.namedValue", { name, value: levelName.spoken }),
        hasGrains && t("airQuality.pollen.spokenGrains", { count: grainCount }),
      ])}
      className="grow gap-1 rounded-control bg-raised p-3"
    >
      <AppText weight="medium">{name}</AppText>
      <View className="flex-row items-center gap-1">
        <View className="mr-1">
          <Icon name={POLLEN_ICONS[pollenType]} size={20} color={color} />
        </View>
        {POLLEN_LEVELS.slice(1).map((segment, index) => (
          <View
            key={segment}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: index < levelIndex ? color : colors.line }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label">{levelName.text}</AppText>
        {hasGrains && (
          <AppText variant="caption">{t("airQuality.pollen.grains", { value: grainCount })}</AppText>
        )}
      </View>
    </SpokenGroup>
  );
}
