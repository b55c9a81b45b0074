import type { ReactNode } from "react";
import { FlexWidget } from "react-native-android-widget";
import { colors, radii } from "@/theme";
import type { OnThisDayContent } from "@/types/widgetViewModels";
import { Cell, Row } from "./containers";
import type { ContentProps } from "./contentArea";
import { Label } from "./Label";

export function OnThisDay(props: ContentProps<OnThisDayContent>): ReactNode {
  return props.area.size === "small" ? <RecordRows {...props} /> : <RecordTiles {...props} />;
}

function RecordRows({ content, area: { scale } }: ContentProps<OnThisDayContent>): ReactNode {
  return (
    <FlexWidget style={{ width: "match_parent", height: "match_parent", paddingTop: 2 * scale }}>
      {content.records.map(({ label, year, value, color }) => (
        <Row key={label} style={{ height: 0, flex: 1, flexGap: 4 * scale }}>
          <FlexWidget>
            <Label text={label} size={10.5 * scale} color={colors.secondary} />
            <Label text={year} size={10.5 * scale} />
          </FlexWidget>
          <Cell>
            <Label
              text={value}
              size={18 * scale}
              weight="medium"
              color={color}
              overflow="shrink"
              textAlign="right"
            />
          </Cell>
        </Row>
      ))}
    </FlexWidget>
  );
}

function RecordTiles({ content, area: { scale } }: ContentProps<OnThisDayContent>): ReactNode {
  return (
    <Row style={{ height: "match_parent", paddingTop: 8 * scale, flexGap: 6 * scale }}>
      {content.records.map(({ label, year, value, color }) => (
        <Cell
          key={label}
          style={{
            height: "match_parent",
            alignItems: "center",
            justifyContent: "center",
            flexGap: 4 * scale,
            paddingHorizontal: 4 * scale,
            borderRadius: radii.control,
            backgroundColor: colors.raised,
          }}
        >
          <Label
            text={label}
            size={11.5 * scale}
            color={colors.secondary}
            overflow="shrink"
            textAlign="center"
          />
          <Label
            text={value}
            size={20 * scale}
            weight="medium"
            color={color}
            overflow="shrink"
            textAlign="center"
          />
          <Label text={year} size={13 * scale} />
        </Cell>
      ))}
    </Row>
  );
}
