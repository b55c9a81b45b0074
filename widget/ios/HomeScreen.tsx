import { HStack, Spacer, VStack, ZStack } from "@expo/ui/swift-ui";
import { frame, layoutPriority, padding } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import type { HomeScreenProps } from "./types";

export function HomeScreen({ viewModel, size, parts, children }: HomeScreenProps): ReactElement {
  "widget";
  const { Label } = parts;
  const { secondaryText } = viewModel.palette;
  const header = viewModel.headers && viewModel.headers[size];
  return (
    <VStack spacing={0} modifiers={[padding({ horizontal: 14, top: 12 })]}>
      {header && (
        <HStack spacing={0} modifiers={[frame({ height: 18 })]}>
          <ZStack modifiers={[layoutPriority(header.truncatedText === "title" ? 1 : 2)]}>
            <Label text={header.title} size={14} weight="semibold" />
          </ZStack>
          <Spacer minLength={6} />
          <ZStack modifiers={[layoutPriority(header.truncatedText === "caption" ? 1 : 2)]}>
            <Label text={header.caption} size={12} color={header.captionColor ?? secondaryText} />
          </ZStack>
        </HStack>
      )}
      <ZStack modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity })]}>{children}</ZStack>
      <ZStack modifiers={[frame({ height: 16 })]}>
        <Label text={viewModel.credit ?? ""} size={8} color={secondaryText} />
      </ZStack>
    </VStack>
  );
}
