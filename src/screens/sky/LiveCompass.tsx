import type { ReactNode } from "react";
import { View } from "react-native";
import { AltitudeGauge, BodyIcon, CompassDial, describeGuidance, usePaneWidth } from "@/components/sky";
import { AppText, Banner, useMeasuredWidth, useScaledFont } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { canBeLookedAt, computeGuidance, isOnTarget, type MoonPhase, type SkyBody } from "@/domain/sky";
import { useCompass, useThrottledAnnouncement } from "@/hooks/sky";
import { colors } from "@/theme";
import { clampValue } from "@/utils";

/** Lets a screen reader finish one instruction before the next. */
const ANNOUNCEMENT_INTERVAL_MS = 4_000;

const MAX_DIAL_SIZE = 520;
const MIN_DIAL_SIZE = 200;
const WINDOW_HEIGHT_RATIOS = { phone: 0.4, tablet: 0.6 };

interface LiveCompassProps {
  body: SkyBody;
  moonPhase: MoonPhase;
}

/** The only component that follows the sensors, so that a heading update renders nothing else. */
export function LiveCompass({ body, moonPhase }: LiveCompassProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { windowHeight, isTablet, isCompact } = useLayout();
  const [paneWidth, handleLayout] = useMeasuredWidth(usePaneWidth());
  const { lineHeight } = useScaledFont("valueSmall");
  const { attitude, needsCalibration } = useCompass();
  const guidance = attitude && computeGuidance(attitude, body);
  const instruction = guidance && describeGuidance(guidance, localization);
  useThrottledAnnouncement(instruction && instruction.spoken, ANNOUNCEMENT_INTERVAL_MS);

  const color = guidance && isOnTarget(guidance) ? colors.green : colors.amber;
  const preferredSize = windowHeight * WINDOW_HEIGHT_RATIOS[isTablet ? "tablet" : "phone"];
  const size = Math.min(paneWidth, clampValue(preferredSize, MIN_DIAL_SIZE, MAX_DIAL_SIZE));
  return (
    <View onLayout={handleLayout} className="mb-2 gap-3">
      <CompassDial
        size={size}
        headingDeg={attitude?.headingDeg ?? 0}
        arrowAzimuthDeg={attitude && body.azimuthDeg}
        arrowColor={color}
      >
        <BodyIcon bodyId={body.id} moonPhase={moonPhase} size={size / 5} />
      </CompassDial>
      {/* The height of the longest instruction keeps the page still as the text changes. */}
      <View className="justify-center" style={{ minHeight: (isCompact ? 3 : 2) * lineHeight }}>
        <AppText
          variant="valueSmall"
          phrase={instruction ?? t("sky.compass.waiting")}
          className="text-center"
        />
      </View>
      {canBeLookedAt(body) && (
        <AltitudeGauge
          deviceAltitudeDeg={attitude?.altitudeDeg ?? 0}
          targetAltitudeDeg={body.altitudeDeg}
          targetColor={color}
        />
      )}
      {needsCalibration && <Banner icon="infinity" message={t("sky.compass.calibrate")} />}
    </View>
  );
}
