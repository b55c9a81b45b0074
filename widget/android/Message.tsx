import type { ReactNode } from "react";
import { FlexWidget } from "react-native-android-widget";
import { colors } from "@/theme";
import type { MessageContent } from "@/types/widgetViewModels";
import type { ContentProps } from "./contentArea";
import { Drawing } from "./Drawing";
import { Label } from "./Label";

const BADGE_SIZE = 40;
const RING_RADIUS = 18.5;

/** A map pin, a download arrow and a refresh arrow, in the coordinates of the badge. */
const SYMBOL_PATHS: Record<MessageContent["state"], string> = {
  choosePlace:
    "M20 29.5c-4-4-7-7.5-7-11.5a7 7 0 0 1 14 0c0 4-3 7.5-7 11.5zM18 18a2 2 0 0 0 4 0a2 2 0 0 0-4 0",
  downloading: "M20 13v14M14.5 21.5l5.5 5.5l5.5-5.5",
  noData: "M27 22a7.3 7.3 0 1 1-1.2-6.4M26.5 11.5v4.7h-4.7",
};

export function Message({ content, area: { scale } }: ContentProps<MessageContent>): ReactNode {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: "match_parent",
        alignItems: "center",
        justifyContent: "center",
        flexGap: 5 * scale,
      }}
    >
      <Drawing
        width={BADGE_SIZE * scale}
        height={BADGE_SIZE * scale}
        elements={[`<g transform="scale(${scale})">${drawBadge(content)}</g>`]}
      />
      <Label text={content.title} size={13.5 * scale} weight="semiBold" overflow="wrap" textAlign="center" />
      <Label
        text={content.detail}
        size={11.5 * scale}
        color={colors.secondary}
        overflow="shrink"
        textAlign="center"
      />
    </FlexWidget>
  );
}

function drawBadge({ state, progress }: MessageContent): string {
  const ringLength = 2 * Math.PI * RING_RADIUS;
  return [
    `<circle cx="20" cy="20" r="20" fill="${colors.blue}" fill-opacity="0.16"/>`,
    `<path d="${SYMBOL_PATHS[state]}" stroke="${colors.blue}" stroke-width="2"/>`,
    progress
      ? `<circle cx="20" cy="20" r="${RING_RADIUS}" stroke="${colors.blue}" stroke-width="3" stroke-dasharray="${progress * ringLength} ${ringLength}" transform="rotate(-90 20 20)"/>`
      : "",
  ].join("");
}
