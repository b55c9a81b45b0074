import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { BackHandler } from "react-native";
import { FeatureList, OnboardingPage, type OnboardingPageProps } from "@/components/onboarding";
import { LanguagePicker, UnitPickers } from "@/components/preferences";
import { Button } from "@/components/ui";
import { useLocalization, useServices, useSettings, useShowToast } from "@/contexts";
import { useAction, useUpdateSettings } from "@/hooks";
import { describeError } from "@/services";
import { PlaceError } from "@/services/places";
import type { RootScreenProps } from "@/types";
import { ApiKeyList } from "../alerts";

/** The pages pass through one day. */
const SCENES = {
  dawn: { sceneKind: "twilight", skyState: "mostlyClear", sunAltitudeDeg: 3 },
  day: { sceneKind: "day", skyState: "clear", sunAltitudeDeg: 3 },
  dusk: { sceneKind: "twilight", skyState: "clear", sunAltitudeDeg: 2 },
  night: {
    sceneKind: "night",
    skyState: "clear",
    sunAltitudeDeg: -30,
    moon: {
      altitudeDeg: 3,
      phase: { name: "full", illuminatedFraction: 1, litSide: "right", isSouthUp: false },
    },
  },
} as const;

type PageContent = Pick<OnboardingPageProps, "title" | "subtitle" | "scene" | "content" | "buttons">;

export function OnboardingScreen({ navigation }: RootScreenProps<"Onboarding">): ReactNode {
  const { t } = useLocalization();
  const services = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const [pageIndex, setPageIndex] = useState(0);
  const openNextPage = (): void => setPageIndex(pageIndex + 1);

  const locationRequest = useAction(async () => {
    await services.currentLocation.enableCurrentLocation().catch((error: unknown) => {
      // A denial is the user's own answer, so it needs no message.
      if (!(error instanceof PlaceError && error.kind === "locationDenied"))
        showToast(describeError(error, t));
    });
    openNextPage();
  });

  const completion = useAction(async () => {
    await services.settings.updateSettings({ isOnboardingComplete: true });
    const hasPlace = (await services.places.getSelectedPlace()) !== null;
    navigation.reset({ routes: hasPlace ? [{ name: "Tabs" }] : [{ name: "Tabs" }, { name: "Places" }] });
  });

  useFocusEffect(
    useCallback(() => {
      if (pageIndex === 0) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setPageIndex(pageIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [pageIndex]),
  );

  const continueButton = <Button label={t("onboarding.continue")} onPress={openNextPage} />;
  const pages: PageContent[] = [
    {
      title: "Verimeteo",
      subtitle: t("onboarding.tagline"),
      scene: SCENES.dawn,
      content: <FeatureList featureNames={["clothing", "reliability", "free"]} />,
      buttons: <Button label={t("onboarding.start")} onPress={openNextPage} />,
    },
    {
      title: t("onboarding.language.title"),
      subtitle: t("onboarding.language.subtitle"),
      scene: SCENES.day,
      content: (
        <LanguagePicker
          selectedLanguage={settings.language}
          onSelect={(language) => updateSettings({ language })}
        />
      ),
      buttons: continueButton,
    },
    {
      title: t("onboarding.units.title"),
      subtitle: t("onboarding.units.subtitle"),
      scene: SCENES.day,
      content: <UnitPickers units={settings} onChange={updateSettings} />,
      buttons: continueButton,
    },
    {
      title: t("onboarding.location.title"),
      subtitle: t("onboarding.location.subtitle"),
      scene: SCENES.dusk,
      content: <FeatureList featureNames={["travel", "rounded", "foreground"]} />,
      buttons: (
        <>
          <Button
            label={t("places.useLocation")}
            icon="navigation-variant"
            isBusy={locationRequest.isRunning}
            onPress={locationRequest.runAction}
          />
          <Button
            label={t("onboarding.location.skip")}
            variant="plain"
            isDisabled={locationRequest.isRunning}
            onPress={openNextPage}
          />
        </>
      ),
    },
    {
      title: t("onboarding.keys.title"),
      subtitle: t("onboarding.keys.subtitle"),
      scene: SCENES.night,
      content: <ApiKeyList />,
      buttons: <Button label={t("onboarding.finish")} onPress={completion.runAction} />,
    },
  ];

  return (
    <OnboardingPage
      key={pageIndex}
      {...pages[pageIndex]}
      pageIndex={pageIndex}
      pageCount={pages.length}
      onBack={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
    />
  );
}
