import type { ReactNode } from "react";
import { FlexWidget } from "react-native-android-widget";
import { radii } from "@/theme";
import type { WidgetColor, WidgetContent, WidgetHeader, WidgetViewModel } from "@/types/widgetViewModels";
import { Cell, Row } from "./containers";
import { computeContentArea, FRAME, type ContentProps } from "./contentArea";
import { Label } from "./Label";
import { Message } from "./Message";
import { NextDays } from "./NextDays";
import { OnThisDay } from "./OnThisDay";
import { TodayCurve } from "./TodayCurve";
import { TodayVsNormal } from "./TodayVsNormal";
import { YearVsNormal } from "./YearVsNormal";

interface WidgetLayoutProps {
  viewModel: WidgetViewModel;
  /** In dp. */
  width: number;
  height: number;
}

/** The library calls these components as plain functions: they can use no hook or fragment, and never return null. */
export function WidgetLayout({ viewModel, width, height }: WidgetLayoutProps): ReactNode {
  const { deepLink, spokenLabel, palette, headers, content, credit } = viewModel;
  const area = computeContentArea(width, height);
  const { scale } = area;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: deepLink }}
      accessibilityLabel={spokenLabel}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: FRAME.padding * scale,
        paddingTop: FRAME.padding * scale,
        borderRadius: radii.glass,
        backgroundGradient: {
          from: palette.backgroundTop,
          to: palette.backgroundBottom,
          orientation: "TOP_BOTTOM",
        },
      }}
    >
      {headers && <Header header={headers[area.size]} secondaryColor={palette.secondaryText} scale={scale} />}
      <FlexWidget style={{ width: "match_parent", height: 0, flex: 1 }}>
        <Content content={content} area={area} />
      </FlexWidget>
      <Row style={{ height: FRAME.footerHeight * scale, justifyContent: "center" }}>
        {credit && <Label text={credit} size={8 * scale} color={palette.secondaryText} />}
      </Row>
    </FlexWidget>
  );
}

interface HeaderProps {
  header: WidgetHeader;
  secondaryColor: WidgetColor;
  scale: number;
}

function Header({ header, secondaryColor, scale }: HeaderProps): ReactNode {
  const title = <Label text={header.title} size={13 * scale} weight="semiBold" />;
  const caption = (
    <Label text={header.caption} size={11.5 * scale} color={header.captionColor ?? secondaryColor} />
  );
  return (
    <Row style={{ height: FRAME.headerHeight * scale, flexGap: 6 * scale }}>
      {header.truncatedText === "title" ? <Cell>{title}</Cell> : title}
      {header.truncatedText === "caption" ? (
        <Cell style={{ alignItems: "flex-end" }}>{caption}</Cell>
      ) : (
        caption
      )}
    </Row>
  );
}

function Content({ content, area }: ContentProps<WidgetContent>): ReactNode {
  switch (content.type) {
    case "todayVsNormal":
      return <TodayVsNormal content={content} area={area} />;
    case "todayCurve":
      return <TodayCurve content={content} area={area} />;
    case "nextDays":
      return <NextDays content={content} area={area} />;
    case "yearVsNormal":
      return <YearVsNormal content={content} area={area} />;
    case "onThisDay":
      return <OnThisDay content={content} area={area} />;
    case "message":
      return <Message content={content} area={area} />;
  }
}
