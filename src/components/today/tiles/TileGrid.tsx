import type { ReactNode } from "react";
import type { Coordinates } from "@/types";
import { Grid } from "../../ui";
import { HumidityTile } from "./HumidityTile";
import { PressureTile } from "./PressureTile";
import { RainTile } from "./RainTile";
import { SunTile } from "./SunTile";
import type { WeatherTileProps } from "./Tile";
import { UvTile } from "./UvTile";
import { WindTile } from "./WindTile";

interface TileGridProps extends WeatherTileProps {
  coordinates: Coordinates;
  columnCount: number;
}

export function TileGrid({ coordinates, columnCount, ...weather }: TileGridProps): ReactNode {
  return (
    <Grid columnCount={columnCount}>
      <RainTile {...weather} />
      <WindTile {...weather} />
      <UvTile {...weather} />
      <HumidityTile {...weather} />
      <PressureTile {...weather} />
      <SunTile {...weather} coordinates={coordinates} />
    </Grid>
  );
}
