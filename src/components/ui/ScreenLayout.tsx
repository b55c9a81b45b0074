import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type RefreshControlProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout, useLocalization } from "@/contexts";
import type { Phrase } from "@/i18n";
import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { HelpButton } from "./HelpButton";
import { useBottomClearance } from "./useBottomClearance";

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** See `HelpButton`. */
  help: Phrase | string;
  /** A tab has a large title and room for the tab bar. Any other screen has a back button. */
  isTab?: boolean;
}

function ScreenHeader({ title, subtitle, help, isTab }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const isTitleBelowButtons = useLayout().isCompact && !isTab;
  const titleBlock = (
    <>
      <AppText variant={isTab ? "screenTitle" : "detailTitle"} accessibilityRole="header">
        {title}
      </AppText>
      {typeof subtitle === "string" ? <AppText variant="secondary">{subtitle}</AppText> : subtitle}
    </>
  );
  return (
    <View className="px-4 pb-2 pt-2">
      <View className="min-h-14 flex-row items-center gap-3">
        {!isTab && (
          <IconButton icon="arrow-left" label={t("common.back")} onPress={() => navigation.goBack()} />
        )}
        <View className="flex-1">{!isTitleBelowButtons && titleBlock}</View>
        <HelpButton help={help} />
      </View>
      {isTitleBelowButtons && titleBlock}
    </View>
  );
}

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** False gives the children the remaining area without padding, for a virtualised list or a map. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The frame of a screen: safe areas, header with help, keyboard avoidance and a scrolling stack of cards. */
export function ScreenLayout({
  isScrollable = true,
  refreshControl,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance(headerProps.isTab ?? false);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
            <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
