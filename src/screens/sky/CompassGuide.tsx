import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { BodyIcon, describeCrossings, describePosition, formatAzimuth } from "@/components/sky";
import { AppText, Banner, Card, SkeletonCard, StateCard, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization, useNow } from "@/contexts";
import {
  canBeLookedAt,
  computeBodies,
  computeBodyPosition,
  computeMoonPhase,
  isAboveHorizon,
  listNextCrossings,
  type BodyId,
} from "@/domain/sky";
import { useHasHeadingSensor } from "@/hooks/sky";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { Coordinates } from "@/types";
import { LiveCompass } from "./LiveCompass";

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
  // On an upright tablet, two panes would halve the dial and leave most of the screen empty.
  const isLandscape = windowWidth > windowHeight;
  const now = useNow();
  const hasHeadingSensor = useHasHeadingSensor();
  const [body] = useMemo(() => computeBodies(coordinates, now, [bodyId]), [coordinates, now, bodyId]);
  const crossings = useMemo(() => listNextCrossings(body, coordinates, now), [body, coordinates, now]);
  if (hasHeadingSensor === undefined) return <SkeletonCard height={440} />;

  const isSunUp = isAboveHorizon("sun", computeBodyPosition("sun", coordinates, now));
  const moonPhase = computeMoonPhase(coordinates, now);
  const compass = hasHeadingSensor ? (
    <LiveCompass body={body} moonPhase={moonPhase} />
  ) : (
    <StateCard
      illustration={<BodyIcon bodyId={bodyId} moonPhase={moonPhase} size={96} />}
      title={buildPhrase((formatter) =>
        t("sky.compass.direction", {
          azimuth: formatAzimuth(body.azimuthDeg, formatter, localization),
        }),
      )}
      message={t("sky.compass.noSensor")}
    />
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
  return (
    <>
      {(isSunUp || bodyId === "sun") && <Banner icon="alert" message={t("sky.compass.sunWarning")} />}
      {isLandscape ? (
        <TwoPaneLayout primary={compass} secondary={details} />
      ) : (
        <>
          {compass}
          {details}
        </>
      )}
    </>
  );
}
