import { Poppins_300Light } from "@expo-google-fonts/poppins/300Light";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary, Toast } from "@/components/ui";
import { NowProvider, ServicesProvider, SettingsProvider, ToastProvider } from "@/contexts";
import { useStartupState } from "@/hooks/app";
import { RootNavigator } from "@/navigators";
import { FailureScreen, FailureToasts } from "@/screens/app";
import type { Services } from "@/services";
import { colors } from "@/theme";

const FONT_FILES = {
  Poppins_300Light,
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};

interface SplashGateProps {
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the stored state of the first frame are loaded. */
function SplashGate({ children }: SplashGateProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const startup = useStartupState();
  const isReady = startup.isLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SettingsProvider settings={startup.settings}>
      <NowProvider>
        <ToastProvider
          renderToast={(message, onDismiss) => <Toast message={message} onDismiss={onDismiss} />}
        >
          <ErrorBoundary
            renderFallback={(error, resetBoundary) => <FailureScreen error={error} onRetry={resetBoundary} />}
          >
            {startup.error ? (
              <FailureScreen error={startup.error} onRetry={startup.retryStartup} />
            ) : (
              children
            )}
          </ErrorBoundary>
          {!startup.error && <FailureToasts storageErrorKind={startup.storageErrorKind} />}
        </ToastProvider>
      </NowProvider>
    </SettingsProvider>
  );
}

interface AppProvidersProps extends SplashGateProps {
  services: Services;
}

/** Everything that a screen needs above it, for the app and for any other root view. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <SplashGate>{children}</SplashGate>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppProps {
  services: Services;
  /** Rendered above every screen, inside the providers and the navigation container. */
  overlay?: ReactNode;
}

export function App({ services, overlay }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <RootNavigator overlay={overlay} />
    </AppProviders>
  );
}
