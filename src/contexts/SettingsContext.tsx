import { createContext, useMemo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { createLocalization, type Localization } from "@/i18n";
import { spacing } from "@/theme";
import type { Settings } from "@/types";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const MAX_COMBINED_TEXT_SCALE = 2;

/** Below this window width, in units of scaled text, rows reflow to one column. */
const COMPACT_WIDTH = 310;

interface Layout {
  windowWidth: number;
  windowHeight: number;
  /** The app's text size times the system's. */
  textScale: number;
  /** Two panes fit at the current text size. */
  isTablet: boolean;
  /** Text is large for the window: stack what would otherwise share a row. */
  isCompact: boolean;
}

const SettingsContext = createContext<Settings | null>(null);
const LocalizationContext = createContext<Localization | null>(null);
const LayoutContext = createContext<Layout | null>(null);

interface SettingsProviderProps {
  settings: Settings;
  children: ReactNode;
}

export function SettingsProvider({ settings, children }: SettingsProviderProps): ReactNode {
  const { device } = useServices().adapters;
  const { width, height, fontScale } = useWindowDimensions();
  const { language, tempUnit, windUnit, rainUnit, pressureUnit } = settings;
  const textScale = Math.min(MAX_COMBINED_TEXT_SCALE, settings.textScale * fontScale);

  const localization = useMemo(
    () => createLocalization({ language, tempUnit, windUnit, rainUnit, pressureUnit }, device.getLocale()),
    [language, tempUnit, windUnit, rainUnit, pressureUnit, device],
  );
  const layout = useMemo(
    () => ({
      windowWidth: width,
      windowHeight: height,
      textScale,
      isTablet: width / Math.max(1, textScale) >= spacing.tabletMinWidth,
      isCompact: width / textScale < COMPACT_WIDTH,
    }),
    [width, height, textScale],
  );

  return (
    <SettingsContext value={settings}>
      <LocalizationContext value={localization}>
        <LayoutContext value={layout}>{children}</LayoutContext>
      </LocalizationContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, "SettingsProvider");
}

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, "SettingsProvider");
}

export function useLayout(): Layout {
  return useRequiredContext(LayoutContext, "SettingsProvider");
}
