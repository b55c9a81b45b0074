import type { ReactNode, Ref } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { FadeInDown, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalToastOutlet, useLocalization } from "@/contexts";
import { motion, spacing } from "@/theme";
import { AppText } from "./AppText";
import { IconButton } from "./Button";

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes the full height, for content whose size changes, such as search results. */
  isFullHeight?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. `Modal` gives it Android back and traps screen-reader focus. */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  scrollViewRef,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DRAG_DISTANCE ? onClose() : dragOffset.set(withTiming(0)),
    );
  const sizeStyle = { flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Pressable aria-hidden accessible={false} onPress={onClose} className="absolute inset-0 bg-scrim" />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{
            flex: 1,
            alignItems: "center",
            justifyContent: "flex-end",
            paddingTop: insets.top + spacing.page,
          }}
        >
          <Animated.View
            entering={FadeInDown.duration(motion.transitionMs)}
            style={[sizeStyle, { width: "100%", maxWidth: spacing.readableMaxWidth }]}
          >
            <Animated.View style={[sizeStyle, dragStyle]}>
              <View
                onAccessibilityEscape={onClose}
                className="shrink grow rounded-t-glass border border-b-0 border-line bg-card"
              >
                <GestureDetector gesture={dragGesture}>
                  <View collapsable={false} className="pb-1 pl-5 pr-3 pt-2">
                    <View className="h-1 w-10 self-center rounded-full bg-outline" />
                    <View className="flex-row items-center gap-2 pt-1">
                      <AppText variant="detailTitle" accessibilityRole="header" className="flex-1">
                        {title}
                      </AppText>
                      <IconButton icon="close" variant="plain" label={t("common.close")} onPress={onClose} />
                    </View>
                  </View>
                </GestureDetector>
                <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
                  <View className="gap-3 px-5 pt-2" style={{ paddingBottom: insets.bottom + 20 }}>
                    {children}
                  </View>
                </ScrollView>
              </View>
            </Animated.View>
          </Animated.View>
        </KeyboardAvoidingView>
        <ModalToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}
