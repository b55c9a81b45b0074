import type { ReactNode } from "react";
import { PlaceScreenLayout } from "../shared";

export function TodayScreen(): ReactNode {
  return (
    <PlaceScreenLayout isTab title="" help="">
      {() => null}
    </PlaceScreenLayout>
  );
}
