import type { ReactNode } from "react";
import { FlexWidget } from "react-native-android-widget";
import { colors } from "@/theme";
import type { NextDaysContent } from "@/types/widgetViewModels";
import { Cell, Row } from "./containers";
import type { ContentProps } from "./contentArea";
import { Label } from "./Label";
import { WeatherImage } from "./WeatherImage";

const SMALL_DAY_COUNT = 4;

export function NextDays(props: ContentProps<NextDaysContent>): ReactNode {
  return props.area.size === "small" ? <DayRows {...props} /> : <DayColumns {...props} />;
}

function DayRows({ content, area: { scale } }: ContentProps<NextDaysContent>): ReactNode {
  const temperatureStyle = { width: 30 * scale, textAlign: "right" } as const;
  return (
    <FlexWidget style={{ width: "match_parent", height: "match_parent", paddingTop: 2 * scale }}>
      {content.days.slice(0, SMALL_DAY_COUNT).map((day) => (
        <Row key={day.name} style={{ height: 0, flex: 1 }}>
          <Cell>
            <Label text={day.name} size={12 * scale} color={colors.secondary} />
          </Cell>
          <WeatherImage iconName={day.iconName} size={26 * scale} />
          <Label
            text={day.high}
            size={13 * scale}
            weight="semiBold"
            overflow="shrink"
            style={temperatureStyle}
          />
          <Label
            text={day.low}
            size={13 * scale}
            color={colors.secondary}
            overflow="shrink"
            style={temperatureStyle}
          />
        </Row>
      ))}
    </FlexWidget>
  );
}

function DayColumns({ content, area: { scale } }: ContentProps<NextDaysContent>): ReactNode {
  return (
    <Row style={{ height: "match_parent" }}>
      {content.days.map((day) => (
        <Cell key={day.name} style={{ alignItems: "center", flexGap: 2 * scale }}>
          <Label text={day.name} size={12 * scale} color={colors.secondary} />
          <WeatherImage iconName={day.iconName} size={38 * scale} />
          <Label text={day.high} size={15 * scale} weight="semiBold" />
          <Label text={day.low} size={13 * scale} color={colors.secondary} />
        </Cell>
      ))}
    </Row>
  );
}
