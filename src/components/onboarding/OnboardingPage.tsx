import { range } from "d3-array";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout, useLocalization } from "@/contexts";
import { spacing } from "@/theme";
import type { SceneKind } from "@/types";
import { WeatherScene } from "../scene";
import { AppText, HelpButton, IconButton, SpokenGroup } from "../ui";

/** The space below the heading in which the landscape shows. */
const LANDSCAPE_SPACE = 204;
const TABLET_HERO_SHARE = 0.46;

interface HeroProps {
  title: string;
  subtitle: string;
  sceneKind: SceneKind;
  /** Absent on the first page, whose title is larger. */
  onBack?(): void;
}

function Hero({ title, subtitle, sceneKind, onBack }: HeroProps): ReactNode {
  const { t } = useLocalization();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  return (
    <View
      className="grow px-4"
      style={{ paddingTop: useSafeAreaInsets().top + spacing.gap, paddingBottom: LANDSCAPE_SPACE }}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size && (
        <WeatherScene
          {...size}
          sceneKind={sceneKind}
          skyState={onBack ? "clear" : "mostlyClear"}
          sunAltitudeDeg={3}
        />
      )}
      <View className="flex-row-reverse justify-between">
        <HelpButton variant="glass" help={t("onboarding.help")} />
        {onBack && <IconButton icon="arrow-left" variant="glass" label={t("common.back")} onPress={onBack} />}
      </View>
      <View className="grow justify-center gap-1 pt-3">
        <AppText variant={onBack ? "screenTitle" : "display"} weight="semiBold" accessibilityRole="header">
          {title}
        </AppText>
        <AppText variant="headline" weight="light" className="max-w-72">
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
  const { isTablet, windowWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const hero = <Hero {...heroProps} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, flexDirection: "row", paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isTablet && <View style={{ width: windowWidth * TABLET_HERO_SHARE }}>{hero}</View>}
      <View
        className={isTablet ? "flex-1 px-4" : "flex-1"}
        style={{ paddingTop: isTablet ? insets.top : 0, paddingBottom: insets.bottom + spacing.page }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center">
          {!isTablet && hero}
          <View className={`gap-3 px-4 pb-2 ${isTablet ? "pt-4" : "-mt-10"}`}>{content}</View>
        </ScrollView>
        <View className="gap-1 px-4">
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
