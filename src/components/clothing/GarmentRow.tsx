import type { ElementType, ReactNode } from "react";
import { View } from "react-native";
import { Circle, Path, Rect, Svg } from "react-native-svg";
import { useLayout, useLocalization } from "@/contexts";
import type { Garment } from "@/domain/clothing";
import { AppText, Grid, SpokenGroup, useMeasuredWidth } from "../ui";
import { GARMENT_ICONS } from "./garmentIcons";

const SHAPES: Record<string, ElementType> = { path: Path, circle: Circle, rect: Rect };
const ICON_SIZE = 38;
const CELL_GAP = 8;
const MIN_CELL_WIDTH = 72;
const TYPICAL_ROW_WIDTH = 324;

interface GarmentRowProps {
  garments: Garment[];
}

/** Drawings of garments with their names, in evenly filled rows, or in a list when the text is large. */
export function GarmentRow({ garments }: GarmentRowProps): ReactNode {
  const { t, spoken } = useLocalization();
  const { textScale, isCompact } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(TYPICAL_ROW_WIDTH);
  const names = garments.map((garment) => t(`clothing.garments.${garment}`));
  if (isCompact) {
    return (
      <SpokenGroup label={spoken.formatList(names)} className="gap-2">
        {garments.map((garment, index) => (
          <View key={garment} className="flex-row items-center gap-3 rounded-control bg-raised px-3 py-2">
            <GarmentIcon garment={garment} />
            <AppText variant="label" className="flex-1">
              {names[index]}
            </AppText>
          </View>
        ))}
      </SpokenGroup>
    );
  }

  const maxColumnCount = Math.max(1, Math.floor(width / (MIN_CELL_WIDTH * textScale)));
  const rowCount = Math.ceil(garments.length / maxColumnCount);
  return (
    <SpokenGroup label={spoken.formatList(names)} onLayout={handleLayout}>
      <Grid columnCount={Math.ceil(garments.length / rowCount)} gap={CELL_GAP}>
        {garments.map((garment, index) => (
          <View key={garment} className="gap-1.5">
            <View className="items-center rounded-control bg-raised py-[11px]">
              <GarmentIcon garment={garment} />
            </View>
            <AppText variant="caption" className="-mx-0.5 text-center">
              {names[index]}
            </AppText>
          </View>
        ))}
      </Grid>
    </SpokenGroup>
  );
}

interface GarmentIconProps {
  garment: Garment;
}

function GarmentIcon({ garment }: GarmentIconProps): ReactNode {
  const { node, color } = GARMENT_ICONS[garment];
  return (
    <Svg
      width={ICON_SIZE}
      height={ICON_SIZE}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={1.3}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {node.map(([tagName, { key, ...attributes }]) => {
        const Shape = SHAPES[tagName];
        return <Shape key={key} {...attributes} />;
      })}
    </Svg>
  );
}
