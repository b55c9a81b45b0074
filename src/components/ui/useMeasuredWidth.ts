import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's width, `initialWidth` until it is measured, and the `onLayout` handler that measures it. */
export function useMeasuredWidth(initialWidth: number): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen measures 0.
    if (nativeEvent.layout.width > 0) setWidth(Math.floor(nativeEvent.layout.width));
  }

  return [width, handleLayout];
}
