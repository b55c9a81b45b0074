import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { Linking } from "react-native";
import { useServices } from "@/contexts";
import { ignoreStorageError } from "@/services/storage";
import { parseDeepLink, type DeepLink } from "@/utils";

/** Opens the screen and place of a tapped widget or notification, including the tap that launched the app. */
export function useDeepLinks(): void {
  const { adapters, places } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    function openScreen(screen: DeepLink["screen"]): void {
      if (screen === "Today") {
        navigation.navigate("Tabs", { screen }, { pop: true });
      } else if (screen === "Hourly" || screen === "Days") {
        const segment = screen === "Hourly" ? "hourly" : "days";
        navigation.navigate("Tabs", { screen: "Forecast", params: { segment } }, { pop: true });
      } else {
        navigation.navigate(screen);
      }
    }

    async function openLink({ screen, placeId }: DeepLink): Promise<void> {
      if (placeId && (await places.getPlace(placeId))) await places.selectPlace(placeId);
      openScreen(screen);
    }

    function openUrl(url: string | null): void {
      const link = url ? parseDeepLink(url) : null;
      if (link) void openLink(link).catch(ignoreStorageError);
    }

    void Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => openUrl(url));
    const unsubscribeFromTaps = adapters.notifications.subscribeToTaps(openUrl);
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }, [adapters, places, navigation]);
}
