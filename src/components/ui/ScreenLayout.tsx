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

export interface ScreenLayoutProps {
  title: string;
  subtitle?: ReactNode;
  /** See `HelpButton`. */
  help: Phrase | string;
  /** A tab has a large title and room for the tab bar. Any other screen has a back button. */
  isTab?: boolean;
  /** False gives the children the remaining area without padding, for a virtualised list or a map. */
  isScrollable?: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The frame of a screen: safe areas, header with help, keyboard avoidance and a scrolling stack of cards. */
export function ScreenLayout({
  title,
  subtitle,
  help,
  isTab = false,
  isScrollable = true,
  refreshControl,
  children,
}: ScreenLayoutProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance(isTab);
  // Large text does not fit between two buttons. Below them, the title scrolls away with the content.
  const isTitleBelowButtons = useLayout().isCompact && !isTab;
  const titleBlock = (
    <View>
      <AppText variant={isTab ? "screenTitle" : "detailTitle"} accessibilityRole="header">
        {title}
      </AppText>
      {typeof subtitle === "string" ? <AppText variant="secondary">{subtitle}</AppText> : subtitle}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className="flex-1 bg-canvas"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className="mx-4 my-2 min-h-14 flex-row items-center gap-3">
          {!isTab && (
            <IconButton icon="arrow-left" label={t("common.back")} onPress={() => navigation.goBack()} />
          )}
          <View className="flex-1">{!isTitleBelowButtons && titleBlock}</View>
          <HelpButton help={help} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
            <View className="gap-3 px-4 pt-1" style={{ paddingBottom }}>
              {isTitleBelowButtons && titleBlock}
              {children}
            </View>
          </ScrollView>
        ) : (
          <>
            {isTitleBelowButtons && <View className="px-4 pb-2">{titleBlock}</View>}
            <View className="flex-1">{children}</View>
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
