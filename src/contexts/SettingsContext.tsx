import { createContext, useMemo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { createLocalization, type Localization } from "@/i18n";
import { spacing } from "@/theme";
import type { Settings } from "@/types";
import { useServices } from "./ServicesContext";
import { useRequiredContext } from "./useRequiredContext";

const MAX_COMBINED_TEXT_SCALE = 2;

/** Window widths, in units of scaled text. */
const COMPACT_WIDTH = 310;
const NARROW_WIDTH = 350;
const WIDE_WIDTH = 1020;

interface Layout {
  windowWidth: number;
  windowHeight: number;
  /** The app's text size times the system's. */
  textScale: number;
  /** Two panes fit at the current text size. */
  isTablet: boolean;
  /** Null unless `isTablet`. */
  tabletOrientation: "landscape" | "portrait" | null;
  /** Three panes fit, as on most tablets in landscape. */
  isWide: boolean;
  /** A row of many columns needs a second line. True whenever `isCompact` is. */
  isNarrow: boolean;
  /** Text is large for the window: stack what would otherwise share a row. */
  isCompact: boolean;
}

function computeLayout(windowWidth: number, windowHeight: number, textScale: number): Layout {
  const scaledWidth = windowWidth / textScale;
  // Small text does not make a phone a tablet.
  const paneAreaWidth = Math.min(windowWidth, scaledWidth);
  const isTablet = paneAreaWidth >= spacing.tabletMinWidth;
  const orientation = windowWidth > windowHeight ? "landscape" : "portrait";
  return {
    windowWidth,
    windowHeight,
    textScale,
    isTablet,
    tabletOrientation: isTablet ? orientation : null,
    isWide: paneAreaWidth >= WIDE_WIDTH,
    isNarrow: scaledWidth < NARROW_WIDTH,
    isCompact: scaledWidth < COMPACT_WIDTH,
  };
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
  const layout = useMemo(() => computeLayout(width, height, textScale), [width, height, textScale]);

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
