import { useState, type ReactElement, type ReactNode } from "react";
import { View, type RefreshControlProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "@/contexts";
import { scenePalettes } from "@/theme";
import { WeatherScene, type SceneState } from "../scene";
import { TodayPane } from "./TodayPane";

const SCENE_PANE_WIDTH = 400;
const TWO_COLUMN_MIN_WIDTH = 680;
const TOP_MARGIN = 8;

/** The header, the glass card and one row of chips, so that the landscape stays still while they load. */
const MIN_HERO_HEIGHT = 316;

/** The scene continues this far below the hero, behind the first card. */
const SCENE_OVERHANG = 160;

/** The height that the hero, the clothing card and the tab bar fill. A taller tablet gives the rest to the scene. */
const FILLED_WINDOW_HEIGHT = 920;

interface TodayLayoutProps {
  scene: SceneState;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Shown over the sky. */
  hero: ReactNode;
  /** The cards that overlap the landscape. */
  children?: ReactNode;
  /** The cards below the fold, or in the second pane of a tablet. */
  renderDetails?(hasTwoColumns: boolean): ReactNode;
}

export function TodayLayout({
  scene,
  refreshControl,
  hero,
  children,
  renderDetails,
}: TodayLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { windowWidth, windowHeight, textScale, isTablet, isCompact } = useLayout();
  const paddingTop = insets.top + TOP_MARGIN;
  const spareHeight = isTablet ? Math.max(0, windowHeight - FILLED_WINDOW_HEIGHT) : 0;
  const minHeight = paddingTop + MIN_HERO_HEIGHT + spareHeight;
  const [measuredHeight, setMeasuredHeight] = useState(0);

  const contentWidth = windowWidth - insets.left - insets.right;
  const hasTwoPanes = isTablet && renderDetails !== undefined;
  const sceneWidth = hasTwoPanes
    ? Math.min(SCENE_PANE_WIDTH * Math.max(1, textScale), contentWidth / 2)
    : contentWidth;
  const details = renderDetails?.((contentWidth - sceneWidth) / textScale >= TWO_COLUMN_MIN_WIDTH);

  return (
    <View
      className="flex-1 flex-row bg-canvas"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View style={{ width: sceneWidth }}>
        <TodayPane overscrollColor={scenePalettes[scene.sceneKind].sky[0]} refreshControl={refreshControl}>
          <WeatherScene
            {...scene}
            areBodiesHidden={isCompact}
            width={sceneWidth}
            height={Math.max(minHeight, measuredHeight) + SCENE_OVERHANG}
            landscapeScale={1 + spareHeight / (MIN_HERO_HEIGHT + SCENE_OVERHANG)}
          />
          <View
            onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
            className="gap-3 px-4"
            style={{ paddingTop, minHeight }}
          >
            {hero}
          </View>
          <View className="gap-3 px-4 pt-16">
            {children}
            {!hasTwoPanes && details}
          </View>
        </TodayPane>
      </View>
      {hasTwoPanes && (
        <TodayPane refreshControl={refreshControl}>
          <View className="gap-3 px-4" style={{ paddingTop }}>
            {details}
          </View>
        </TodayPane>
      )}
    </View>
  );
}
