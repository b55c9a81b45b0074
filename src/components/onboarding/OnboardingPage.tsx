import { range } from "d3-array";
import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout, useLocalization } from "@/contexts";
import { colors, spacing } from "@/theme";
import { applyOpacity } from "@/utils";
import { WeatherScene, type SceneState } from "../scene";
import { AppText, HelpButton, IconButton, SpokenGroup } from "../ui";

/** The space below the heading in which the landscape shows. */
const LANDSCAPE_SPACE = 204;
const TABLET_HERO_SHARE = 0.5;
const COLUMN_CLASS_NAME = "w-full max-w-md self-center px-4";

/** Darkens the sky behind the heading, so that white text stays legible by day and over a cloud. */
const SCRIM_COLORS = [
  applyOpacity(colors.canvas, 0.25),
  applyOpacity(colors.canvas, 0.25),
  applyOpacity(colors.canvas, 0),
] as const;

/** At text size 1. */
const SUBTITLE_MAX_WIDTH = 256;

interface HeroProps {
  title: string;
  subtitle: string;
  scene: SceneState;
  /** Absent on the first page, whose title is larger. */
  onBack?(): void;
}

function Hero({ title, subtitle, scene, onBack }: HeroProps): ReactNode {
  const { t } = useLocalization();
  const { isTablet, textScale } = useLayout();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View
      className="grow px-4"
      style={{ paddingTop: useSafeAreaInsets().top + spacing.gap, paddingBottom: LANDSCAPE_SPACE }}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && <WeatherScene {...size} {...scene} />}
      <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.45, 0.68]} style={StyleSheet.absoluteFill} />
      <View className="flex-row-reverse justify-between">
        <HelpButton variant="glass" help={t("onboarding.help")} />
        {onBack && <IconButton icon="arrow-left" variant="glass" label={t("common.back")} onPress={onBack} />}
      </View>
      <View
        className={`gap-1 ${onBack ? "" : "grow justify-center"} ${isTablet ? `${COLUMN_CLASS_NAME} pt-24` : "pt-4"}`}
      >
        <AppText variant={onBack ? "screenTitle" : "display"} weight="semiBold" accessibilityRole="header">
          {title}
        </AppText>
        <AppText variant="headline" weight="light" style={{ maxWidth: SUBTITLE_MAX_WIDTH * textScale }}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

export interface OnboardingPageProps extends HeroProps {
  pageIndex: number;
  pageCount: number;
  content: ReactNode;
  buttons: ReactNode;
}

export function OnboardingPage({
  pageIndex,
  pageCount,
  content,
  buttons,
  ...heroProps
}: OnboardingPageProps): ReactNode {
  const { t } = useLocalization();
  const { tabletOrientation, windowWidth } = useLayout();
  const isSideBySide = tabletOrientation === "landscape";
  const insets = useSafeAreaInsets();
  const hero = <Hero {...heroProps} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, flexDirection: "row", paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isSideBySide && <View style={{ width: windowWidth * TABLET_HERO_SHARE }}>{hero}</View>}
      <View
        className={isSideBySide ? "flex-1 justify-center px-2" : "flex-1"}
        style={{ paddingTop: isSideBySide ? insets.top : 0, paddingBottom: insets.bottom + spacing.page }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ flexGrow: isSideBySide ? 0 : 1 }}
          contentContainerClassName="grow justify-center"
        >
          {!isSideBySide && hero}
          <View className={`gap-3 ${COLUMN_CLASS_NAME} ${isSideBySide ? "py-6" : "-mt-10 pb-2"}`}>
            {content}
          </View>
        </ScrollView>
        <View className={`gap-1 ${COLUMN_CLASS_NAME}`}>
          <SpokenGroup
            label={t("onboarding.progress", { position: pageIndex + 1, total: pageCount })}
            className="flex-row justify-center gap-1.5 py-3"
          >
            {range(pageCount).map((index) => (
              <View
                key={index}
                className={`h-1.5 rounded-full ${index === pageIndex ? "w-6 bg-primary" : "w-1.5 bg-caption"}`}
              />
            ))}
          </SpokenGroup>
          {buttons}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
