import { readFileSync } from "node:fs";
import { createElement, type CSSProperties, type ReactElement } from "react";
import { fonts } from "@/theme";
import type { AndroidNode } from "../../tests/support/androidWidgetRuntime";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- react-dom ships no types
const { renderToStaticMarkup } = require("react-dom/server");

/** The height of Poppins from its ascent to its descent, and the padding that a TextView adds below that. */
const FONT_HEIGHT_EM = 1.4;
const FONT_PADDING_EM = 0.25;

/** Android's `Gravity` bits for one axis. */
const ALIGNMENTS: Partial<Record<number, string>> = { 1: "center", 5: "flex-end" };

type Edges = Record<"top" | "right" | "bottom" | "left", number>;

interface ViewProps {
  width?: number | string;
  height?: number | string;
  weight?: number;
  margin?: Edges;
  padding?: Edges;
  borderRadius?: { topLeft: number };
  backgroundColor?: string;
  backgroundGradient?: { from: string; to: string };
  orientation?: string;
  gravity?: number;
  separator?: { size: number };
  text?: string;
  color?: string;
  fontFamily?: string;
  fontSize?: number;
  lineHeight?: number;
  maxLines?: number;
  adjustsFontSizeToFit?: boolean;
  textAlign?: CSSProperties["textAlign"];
  image?: { uri: string };
  svgString?: string;
}

function formatEdges(edges?: Edges): string | undefined {
  return edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;
}

function buildBoxStyle(props: ViewProps): CSSProperties {
  const gradient = props.backgroundGradient;
  return {
    width: props.width === "match_parent" ? "100%" : props.width,
    height: props.height === "match_parent" ? "100%" : props.height,
    flexGrow: props.weight,
    margin: formatEdges(props.margin),
    padding: formatEdges(props.padding),
    borderRadius: props.borderRadius?.topLeft,
    background: gradient ? `linear-gradient(${gradient.from}, ${gradient.to})` : props.backgroundColor,
  };
}

function buildLinearLayoutStyle({ orientation, gravity = 0, separator }: ViewProps): CSSProperties {
  const horizontal = ALIGNMENTS[gravity & 7] ?? "flex-start";
  const vertical = ALIGNMENTS[(gravity >> 4) & 7] ?? "flex-start";
  const isRow = orientation === "HORIZONTAL";
  return {
    display: "flex",
    flexDirection: isRow ? "row" : "column",
    justifyContent: isRow ? horizontal : vertical,
    alignItems: isRow ? vertical : horizontal,
    gap: separator?.size,
  };
}

function buildTextStyle({
  color,
  fontFamily,
  fontSize = 0,
  lineHeight,
  maxLines,
  textAlign,
}: ViewProps): CSSProperties {
  const fontHeight = fontSize * FONT_HEIGHT_EM;
  // Android applies a line height only between lines.
  const edgePadding = (fontHeight - (lineHeight ?? fontHeight)) / 2;
  return {
    color,
    fontFamily,
    fontSize,
    textAlign,
    lineHeight: `${lineHeight ?? fontHeight}px`,
    padding: `${edgePadding}px 0 ${edgePadding + fontSize * FONT_PADDING_EM}px`,
    whiteSpace: maxLines === 1 ? "nowrap" : "normal",
    overflow: "hidden",
    textOverflow: "ellipsis",
  };
}

function convertNode({ type, props, children }: AndroidNode<ViewProps>): ReactElement {
  const style = buildBoxStyle(props);
  switch (type) {
    case "TextWidget":
      return (
        <div data-shrinks={props.adjustsFontSizeToFit} style={{ ...style, ...buildTextStyle(props) }}>
          {props.text}
        </div>
      );
    case "ImageWidget":
      return <img style={style} src={props.image?.uri} />;
    case "SvgWidget":
      return <img style={style} src={`data:image/svg+xml,${encodeURIComponent(props.svgString ?? "")}`} />;
    default: {
      const layoutStyle =
        type === "FrameLayoutWidget"
          ? { display: "grid", placeItems: "start" }
          : buildLinearLayoutStyle(props);
      return createElement("div", { style: { ...style, ...layoutStyle } }, ...children.map(convertNode));
    }
  }
}

/** Approximates the Android views that the widget library builds from `tree`. */
export function convertTreeToHtml(tree: AndroidNode): string {
  return renderToStaticMarkup(convertNode(tree));
}

export function buildStyleSheet(): string {
  const fontFaces = Object.values(fonts).map((name) => {
    const fontPath = `node_modules/@expo-google-fonts/poppins/${name.split("_")[1]}/${name}.ttf`;
    return `@font-face { font-family: ${name}; src: url(data:font/ttf;base64,${readFileSync(fontPath, "base64")}) }`;
  });
  const viewRule =
    "div, img { box-sizing: border-box; flex-shrink: 0; grid-area: 1 / 1; max-width: 100%; overflow: hidden }";
  return [...fontFaces, viewRule].join("\n");
}
