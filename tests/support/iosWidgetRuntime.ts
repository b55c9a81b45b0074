import path from "node:path";
import { createContext, runInContext } from "node:vm";
import { build, type Plugin } from "esbuild";
import type { SlotProps } from "../../widget/ios/types";

const RUNTIME_DIRECTORY = path.resolve("node_modules/expo-widgets/bundle");

const STUB_PATHS: Partial<Record<string, string>> = {
  expo: "./expo-stub",
  "expo-modules-core": "./expo-modules-core-stub",
  react: "./react-stub",
  "react/jsx-runtime": "./jsx-runtime-stub",
  "react-native": "./react-native-stub",
};

/** Replaces React, React Native and Expo as the library's own Metro configuration does: by a stub or by nothing. */
const stubPlugin: Plugin = {
  name: "stubs",
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(expo|react)/ }, (module) => ({ path: module.path, namespace: "stub" }));
    onLoad({ filter: /./, namespace: "stub" }, (module) => ({
      contents: `module.exports = ${STUB_PATHS[module.path] ? `require("${STUB_PATHS[module.path]}")` : "{}"}`,
      resolveDir: RUNTIME_DIRECTORY,
    }));
  },
};

interface IosNode {
  type: string;
  props: { text?: string; children?: unknown };
}

interface RenderRequest {
  /** The source text that `createWidget` receives. */
  layout: unknown;
  props: SlotProps;
  family: string;
  slot?: string;
}

/** Bundles the runtime of the widget extension, and returns a function that renders a layout in its steps. */
export async function createIosWidgetRenderer(): Promise<(request: RenderRequest) => IosNode> {
  const { outputFiles } = await build({
    entryPoints: [path.join(RUNTIME_DIRECTORY, "index.ts")],
    plugins: [stubPlugin],
    define: { __DEV__: "false" },
    jsx: "automatic",
    bundle: true,
    write: false,
    logLevel: "error",
  });
  // An empty context, so that a layout which refers to anything outside the runtime throws, as it does on a phone.
  const runtime = createContext();
  runInContext(outputFiles[0].text, runtime);

  return ({ layout, props, family, slot = "slot1" }) => {
    runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
    return runtime.__expoWidgetRender(props, { widgetFamily: family, configuration: { slot } });
  };
}

export function listIosNodes(node: IosNode): IosNode[] {
  const children = [node.props.children].flat().filter(Boolean) as IosNode[];
  return [node, ...children.flatMap(listIosNodes)];
}

export function listIosTexts(tree: IosNode): string[] {
  return listIosNodes(tree).flatMap((node) => node.props.text || []);
}
