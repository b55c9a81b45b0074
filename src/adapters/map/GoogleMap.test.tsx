import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { createRef } from "react";
import { AppState, Platform } from "react-native";
import { buildLayerShapes } from "@/components/map";
import { buildGrid, GRID_TIME, SEVILLA } from "../../../tests/support/buildGrid";
import { buildLocalization } from "../../../tests/support/localization";
import { createMapAdapter, getTileEndpoints } from "./createMapAdapter";
import { GoogleMap } from "./GoogleMap";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polygon: "Polygon",
  Polyline: "Polyline",
  UrlTile: "UrlTile",
  WMSTile: "WMSTile",
  PROVIDER_GOOGLE: "google",
}));

const nativeMap = { animateCamera: jest.fn(), getCamera: jest.fn() };

function buildMap(props) {
  const defaults = { markers: [], overlay: null, onMoveStart: jest.fn(), onMoveEnd: jest.fn() };
  return (
    <GoogleMap
      initialCamera={{ center: SEVILLA, zoom: 6 }}
      padding={{ top: 64, bottom: 270 }}
      {...defaults}
      {...props}
    />
  );
}

function renderMap(props) {
  render(buildMap(props), { createNodeMock: () => nativeMap });
}

function buildShapeOverlay(layer, getValues) {
  return {
    kind: "shapes",
    id: layer,
    ...buildLayerShapes(layer, buildGrid(getValues), GRID_TIME, buildLocalization()),
  };
}

function buildRadarOverlay(frameName) {
  return { kind: "xyzTiles", id: "radar", urlTemplate: `${frameName}/{z}/{x}/{y}`, maxZoom: 7, opacity: 0.7 };
}

const getMapView = () => screen.UNSAFE_getByType("MapView");
const listProps = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const convertPoints = (points) => points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));

describe("the base map", () => {
  test("is Google's, styled, upright and centred on the place", () => {
    renderMap();

    expect(getMapView().props).toMatchObject({
      provider: "google",
      customMapStyle: expect.any(Array),
      initialCamera: { center: { latitude: 37.38, longitude: -5.97 }, zoom: 6 },
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test("gets its padding only once it is ready", () => {
    renderMap();
    expect(getMapView().props.mapPadding).toBeUndefined();

    fireEvent(getMapView(), "mapReady");

    expect(getMapView().props.mapPadding).toEqual({ top: 64, bottom: 270, left: 0, right: 0 });
  });

  test("marks a place with its name", () => {
    renderMap({ markers: [{ name: "Sevilla", coordinates: SEVILLA, isSelected: true }] });

    expect(listProps("Marker")).toMatchObject([{ coordinate: { latitude: 37.38, longitude: -5.97 } }]);
    expect(screen.getByText("Sevilla")).toBeVisible();
  });

  test("reports its camera when a move ends", async () => {
    const onMoveEnd = jest.fn();
    nativeMap.getCamera.mockResolvedValue({ center: { latitude: -17, longitude: 179 }, zoom: 4.5 });
    renderMap({ onMoveEnd });

    fireEvent(getMapView(), "regionChangeComplete");

    await waitFor(() =>
      expect(onMoveEnd).toHaveBeenCalledWith({ center: { lat: -17, lon: 179 }, zoom: 4.5 }),
    );
  });

  test("animates to a camera on request", () => {
    const ref = createRef();
    renderMap({ ref });

    ref.current.moveCamera({ center: { lat: 51.48, lon: 0 }, zoom: 6 });

    expect(nativeMap.animateCamera).toHaveBeenCalledWith({
      center: { latitude: 51.48, longitude: 0 },
      zoom: 6,
      heading: 0,
      pitch: 0,
    });
  });

  test("has no children while the app is in the background", () => {
    renderMap({ overlay: buildRadarOverlay("a") });
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    AppState.currentState = "background";
    act(() => handleChange());
    const tileProps = listProps("UrlTile");
    AppState.currentState = "active";

    expect(tileProps).toEqual([]);
  });
});

describe("grid layers", () => {
  const isNearSevilla = ({ lat, lon }) => Math.hypot(lat - SEVILLA.lat, lon - SEVILLA.lon) < 1;

  test.each([
    ["temperature", (point) => ({ tempC: isNearSevilla(point) ? 20 : 18 })],
    ["rain", (point) => ({ precipMm: isNearSevilla(point) ? 2 : 0 })],
    ["clouds", (point) => ({ cloudCoverPercent: isNearSevilla(point) ? 50 : 0 })],
  ])("%s is filled polygons with holes and no outline", (layer, getValues) => {
    const overlay = buildShapeOverlay(layer, getValues);
    const [exterior, hole] = overlay.polygons[0].rings;

    renderMap({ overlay });

    expect(listProps("Polygon")).toHaveLength(overlay.polygons.length);
    expect(listProps("Polygon")[0]).toEqual({
      coordinates: convertPoints(exterior),
      holes: [convertPoints(hole)],
      fillColor: overlay.polygons[0].color,
      strokeColor: "transparent",
      strokeWidth: 0,
    });
  });

  test("wind is one polyline per arrow", () => {
    const overlay = buildShapeOverlay("wind", () => ({ windKmh: 30 }));

    renderMap({ overlay });

    expect(listProps("Polyline").map(({ coordinates }) => coordinates)).toEqual(
      overlay.lines.map(({ points }) => convertPoints(points)),
    );
    expect(listProps("Polyline")[0]).toMatchObject({ strokeColor: overlay.lines[0].color, strokeWidth: 1.5 });
  });

  test("an isobar is a polyline above the bands, with its label on it", () => {
    renderMap({
      overlay: buildShapeOverlay("isobars", ({ lon }) => ({ pressureHPa: 1016 + (lon + 6) / 10 })),
    });

    const [label] = listProps("Marker");
    expect(listProps("Polyline")).toMatchObject([
      { zIndex: 1, coordinates: expect.arrayContaining([label.coordinate]) },
    ]);
    expect(screen.getByText("1016")).toBeVisible();
  });

  test("an overlay with a new id remounts its polygons", () => {
    const overlay = buildShapeOverlay("clouds", () => ({ cloudCoverPercent: 10 }));
    renderMap({ overlay });
    const polygon = screen.UNSAFE_getByType("Polygon");

    screen.rerender(buildMap({ overlay: { ...overlay, id: "next" } }));

    expect(screen.UNSAFE_getByType("Polygon") === polygon).toBe(false);
  });
});

describe("tile layers", () => {
  test("radar is never requested above zoom 7: Android scales its tiles up, and iOS stops zooming", () => {
    renderMap({ overlay: buildRadarOverlay("a") });

    expect(getMapView().props.maxZoomLevel).toBe(Platform.select({ android: 10, ios: 7 }));
    expect(listProps("UrlTile")).toEqual([
      {
        urlTemplate: "a/{z}/{x}/{y}",
        tileSize: 256,
        ...Platform.select({ android: { maximumNativeZ: 7, opacity: 0.7 }, ios: { maximumZ: 7 } }),
      },
    ]);
  });

  test("the next radar frame is appended on Android, and replaces the last on iOS", () => {
    renderMap({ overlay: buildRadarOverlay("b") });

    screen.rerender(buildMap({ overlay: buildRadarOverlay("a") }));

    expect(listProps("UrlTile")).toMatchObject(
      Platform.select({
        android: [
          { urlTemplate: "b/{z}/{x}/{y}", opacity: 0 },
          { urlTemplate: "a/{z}/{x}/{y}", opacity: 0.7 },
        ],
        ios: [{ urlTemplate: "a/{z}/{x}/{y}" }],
      }),
    );
  });

  test("a moving camera keeps only the visible radar frame", () => {
    renderMap({ overlay: buildRadarOverlay("a") });
    screen.rerender(buildMap({ overlay: buildRadarOverlay("b") }));

    fireEvent(getMapView(), "regionChangeStart");

    expect(listProps("UrlTile")).toMatchObject([{ urlTemplate: "b/{z}/{x}/{y}" }]);
  });

  test("satellite is a translucent WMS layer with an explicit tile size", () => {
    renderMap({
      overlay: { kind: "wmsTiles", id: "satellite", urlTemplate: "wms?width={width}", opacity: 0.6 },
    });

    expect(listProps("WMSTile")).toEqual([{ urlTemplate: "wms?width={width}", opacity: 0.6, tileSize: 256 }]);
  });
});

describe("build settings", () => {
  test("a key makes the map available on its own platform only", () => {
    Constants.expoConfig.extra = { map: { hasAndroidKey: true, hasIosKey: false } };

    expect(createMapAdapter().isAvailable()).toBe(Platform.OS === "android");
  });

  test("an empty radar URL, and a WMS URL without a layer, give no endpoints", () => {
    Constants.expoConfig.extra = { map: { radarIndexUrl: "", satelliteWmsUrl: "https://wms.test/ows" } };

    expect(getTileEndpoints()).toEqual({ radar: null, satellite: null });
  });

  test("the satellite endpoint adds the layer to the URL's own query", () => {
    Constants.expoConfig.extra = {
      map: { satelliteWmsUrl: "https://wms.test/ows?map=a", satelliteWmsLayer: "b:c" },
    };

    expect(getTileEndpoints().satellite).toBe("https://wms.test/ows?map=a&layers=b:c");
  });
});
