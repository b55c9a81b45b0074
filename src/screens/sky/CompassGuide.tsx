import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { BodyIcon, describeCrossings, describePosition, formatAzimuth, SkyChart } from "@/components/sky";
import { AppText, Banner, Card, SkeletonCard, StateCard, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization, useNow } from "@/contexts";
import {
  canBeLookedAt,
  computeBodies,
  computeSky,
  isVisible,
  listNextCrossings,
  selectHighlights,
  type BodyId,
} from "@/domain/sky";
import { useHasHeadingSensor } from "@/hooks/sky";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { Coordinates } from "@/types";
import { LiveCompass } from "./LiveCompass";

const MAX_CHART_HEIGHT_RATIO = 0.6;

interface CompassGuideProps {
  bodyId: BodyId;
  coordinates: Coordinates;
  timezone: string;
  /** Set when `coordinates` are a place's, because the device's own position is unknown. */
  fallbackPlaceName?: string;
}

export function CompassGuide({
  bodyId,
  coordinates,
  timezone,
  fallbackPlaceName,
}: CompassGuideProps): ReactNode {
  const localization = useLocalization();
  const { t, buildPhrase } = localization;
  const { windowWidth, windowHeight } = useLayout();
  const now = useNow();
  const hasHeadingSensor = useHasHeadingSensor();
  const sky = useMemo(() => computeSky(coordinates, now), [coordinates, now]);
  const [body] = useMemo(() => computeBodies(coordinates, now, [bodyId]), [coordinates, now, bodyId]);
  const crossings = useMemo(() => listNextCrossings(body, coordinates, now), [body, coordinates, now]);
  if (hasHeadingSensor === undefined) return <SkeletonCard height={440} />;

  const { moonPhase } = sky;
  const visibleBodies = sky.bodies.filter(isVisible);
  const isSunUp = visibleBodies.some(({ id }) => id === "sun");
  const otherHighlights = selectHighlights(visibleBodies).filter(({ id }) => id !== bodyId);
  const compass = hasHeadingSensor ? (
    <LiveCompass body={body} moonPhase={moonPhase} />
  ) : (
    <StateCard
      illustration={<BodyIcon bodyId={bodyId} moonPhase={moonPhase} size={96} />}
      title={buildPhrase((formatter) =>
        t("sky.compass.direction", {
          azimuth: formatAzimuth(body.azimuthDeg, formatter, localization.spoken),
        }),
      )}
      message={t("sky.compass.noSensor")}
    />
  );
  const chart = (
    <View className="w-full self-center" style={{ maxWidth: windowHeight * MAX_CHART_HEIGHT_RATIO }}>
      <SkyChart
        sky={sky}
        bodies={isVisible(body) ? [body, ...otherHighlights] : otherHighlights}
        selectedId={bodyId}
      />
    </View>
  );
  const details = (
    <>
      <Card title={t("sky.compass.position")}>
        <View>
          <AppText variant="headline" phrase={describePosition(body, localization)} />
          <AppText
            variant="secondary"
            phrase={describeCrossings(crossings, { body, time: now, now, timezone }, localization)}
          />
          {body.visibility === "skyTooBright" && (
            <AppText variant="secondary">{t("sky.visibility.skyTooBright")}</AppText>
          )}
        </View>
      </Card>
      {hasHeadingSensor && canBeLookedAt(body) && (
        <Banner icon="cellphone" iconColor={colors.violet} message={t("sky.compass.hint")} />
      )}
      {fallbackPlaceName !== undefined && (
        <Banner
          icon="map-marker-off-outline"
          message={joinSentences([
            t("sky.compass.noPosition", { name: fallbackPlaceName }),
            hasHeadingSensor && t("sky.compass.magneticNorth"),
          ])}
        />
      )}
    </>
  );

  // On an upright tablet, a pane would halve the largest drawing and leave most of the screen empty.
  const portraitContent = (
    <>
      {compass}
      {hasHeadingSensor ? (
        <TwoPaneLayout primary={details} secondary={chart} />
      ) : (
        <>
          {details}
          {chart}
        </>
      )}
    </>
  );
  const landscapeContent = (
    <TwoPaneLayout
      primary={
        <>
          {compass}
          {!hasHeadingSensor && details}
        </>
      }
      secondary={
        <>
          {hasHeadingSensor && details}
          {chart}
        </>
      }
    />
  );
  return (
    <>
      {(isSunUp || bodyId === "sun") && <Banner icon="alert" message={t("sky.compass.sunWarning")} />}
      {windowWidth > windowHeight ? landscapeContent : portraitContent}
    </>
  );
}
