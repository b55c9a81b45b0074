import type { WidgetViewModel } from "@/types/widgetViewModels";
import { WidgetLayout } from "../../widget/android/WidgetLayout";

// The function that turns a layout into the tree for the native side. The package's index does not export it.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would type-check the library's source
const { buildWidgetTree } = require("react-native-android-widget/lib/commonjs/api/build-widget-tree");

export interface AndroidNode<Props = Record<string, unknown>> {
  type: string;
  props: Props;
  children: AndroidNode<Props>[];
}

export const ANDROID_SIZES = { small: { width: 158, height: 158 }, medium: { width: 338, height: 158 } };

export function renderAndroidWidget(
  viewModel: WidgetViewModel,
  size: { width: number; height: number },
): AndroidNode {
  return buildWidgetTree(<WidgetLayout viewModel={viewModel} {...size} />);
}

export function listAndroidNodes(node: AndroidNode): AndroidNode[] {
  return [node, ...node.children.flatMap(listAndroidNodes)];
}

export function listAndroidTexts(tree: AndroidNode): unknown[] {
  return listAndroidNodes(tree).flatMap((node) => node.props.text || []);
}
