import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText, HelpButton, IconButton } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { spacing } from "@/theme";
import type { WidgetConfigurationProps } from "@/types/adapters/widgets";
import { useWidgetHelp } from "./useWidgetHelp";
import { WidgetPlacePicker } from "./WidgetPlacePicker";

/** Android opens this screen in an activity of its own, without a navigator, when a widget is added or edited. */
export function WidgetConfigurationScreen({ widget, onFinish }: WidgetConfigurationProps): ReactNode {
  const { t } = useLocalization();
  const help = useWidgetHelp();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <SafeAreaView style={{ flex: 1 }}>
        <View className="flex-row justify-between px-4 py-3">
          <IconButton icon="close" label={t("common.cancel")} onPress={() => onFinish("cancel")} />
          <HelpButton help={help} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="w-full gap-3 self-center px-4 pb-4" style={{ maxWidth: spacing.readableMaxWidth }}>
            <View>
              <AppText variant="screenTitle" accessibilityRole="header">
                {t("widgets.choosePlace.title")}
              </AppText>
              <AppText variant="secondary">{t(`widgets.kinds.${widget.kind}.name`)}</AppText>
            </View>
            <WidgetPlacePicker widget={widget} onLinked={() => onFinish("ok")} />
          </View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
