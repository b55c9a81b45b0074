import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SettingsProvider, useLocalization, useSettings } from "@/contexts";
import { joinSentences, type Phrase } from "@/i18n";
import { colors, scenePalettes } from "@/theme";
import type { SceneKind } from "@/types";
import { Landscape } from "../../scene/Landscape";
import { AppText, SpokenGroup, useMeasuredWidth } from "../../ui";

/** The width at which the poster has text size 1. */
const DESIGN_WIDTH = 358;
const SCENE_HEIGHT = 312;

interface PosterFrameProps {
  sceneKind: SceneKind;
  placeName: string;
  /** Shown above the name, such as the dates. */
  subject: Phrase;
  headline: Phrase | null;
  isProvisional?: boolean;
  /** Says what `children` show. */
  spokenDetails: string;
  children: ReactNode;
}

/** The background, heading and data credit of a shared image. Its text follows its width, not the text size setting. */
export function PosterFrame({
  sceneKind,
  placeName,
  subject,
  headline,
  isProvisional,
  spokenDetails,
  children,
}: PosterFrameProps): ReactNode {
  const { t } = useLocalization();
  const settings = useSettings();
  const { fontScale } = useWindowDimensions();
  const [width, handleLayout] = useMeasuredWidth(DESIGN_WIDTH);
  const { sky, ridges } = scenePalettes[sceneKind];
  const sourceNote = t(isProvisional ? "useful.share.provisional" : "useful.share.estimated");
  const credit = t("history.credit");
  return (
    <SettingsProvider settings={{ ...settings, textScale: width / DESIGN_WIDTH / fontScale }}>
      <SpokenGroup
        accessibilityRole="image"
        label={joinSentences([
          placeName,
          subject.spoken,
          headline?.spoken,
          spokenDetails,
          sourceNote,
          credit,
        ])}
        onLayout={handleLayout}
        className="grow bg-canvas"
      >
        <View className="absolute w-full" style={{ height: SCENE_HEIGHT }}>
          <LinearGradient colors={sky} locations={[0, 0.36, 0.56]} style={StyleSheet.absoluteFill} />
          <Landscape width={width + 1} ridgeColors={ridges} />
        </View>
        <View aria-hidden className="grow gap-3 px-4 pb-3 pt-4">
          <View className="mb-[72px]">
            <AppText variant="secondary" color={colors.primary}>
              {subject.text}
            </AppText>
            <AppText variant="screenTitle" numberOfLines={2}>
              {placeName}
            </AppText>
            {headline && <AppText variant="headline">{headline.text}</AppText>}
          </View>
          {children}
          <View className="items-center border-t border-line pt-2">
            <AppText variant="caption" color={colors.secondary} className="text-center">
              <AppText variant="caption" weight="semiBold" color={colors.primary}>
                {t("useful.share.appName")}
              </AppText>
              {` · ${sourceNote}`}
            </AppText>
            <AppText variant="caption" className="text-center">
              {credit}
            </AppText>
          </View>
        </View>
      </SpokenGroup>
    </SettingsProvider>
  );
}
