import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, Touchable } from "@/components/ui";
import { colors } from "@/theme";
import { DevMenuSheet } from "./DevMenuSheet";

const launchOptions = globalThis.verimeteoLaunchOptions;

/** A handle at the screen's edge that opens the dev menu. Under Playwright it only opens the requested route. */
export function DevMenu(): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const route = launchOptions?.route;
    if (route) navigation.dispatch(CommonActions.navigate(route.name, route.params));
  }, [navigation]);

  if (launchOptions) return null;
  return (
    <>
      <Touchable
        accessibilityLabel="Simulated data: open the dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/3 justify-center pl-3"
      >
        <View className="rounded-l-xl bg-amber px-0.5 py-2.5">
          <Icon name="flask-outline" size={16} color={colors.canvas} />
        </View>
      </Touchable>
      {isOpen && <DevMenuSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
