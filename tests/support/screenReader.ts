import { screen } from "@testing-library/react-native";

type TestNode = typeof screen.root;

/** One stop of a screen reader. */
interface FocusStop {
  spokenText: string;
  isControl: boolean;
  /** A screen reader cannot reach a control inside another stop. */
  hasNestedControl: boolean;
}

const CONTROL_TYPES = ["TextInput", "RCTSwitch", "AndroidSwitch"];

function isHidden({ props }: TestNode): boolean {
  return props["aria-hidden"] || props.importantForAccessibility === "no-hide-descendants";
}

function isControl({ type, props }: TestNode): boolean {
  return CONTROL_TYPES.includes(String(type)) || Boolean(props.accessible && props.onClick);
}

/** Lists the text and the native views directly below `node`, without the hidden ones. */
function listHostChildren(node: TestNode): (TestNode | string)[] {
  return node.children.flatMap((child: TestNode | string) => {
    if (typeof child === "string") return [child];
    if (isHidden(child)) return [];
    return typeof child.type === "string" ? [child] : listHostChildren(child);
  });
}

function getSpokenText(node: TestNode | string): string {
  if (typeof node === "string") return node;
  const separator = String(node.type) === "Text" ? "" : " ";
  const label = node.props.accessibilityLabel ?? listHostChildren(node).map(getSpokenText).join(separator);
  return [label, node.props["aria-valuetext"]].filter(Boolean).join(" ").trim();
}

function containsControl(node: TestNode): boolean {
  return listHostChildren(node).some(
    (child) => typeof child !== "string" && (isControl(child) || containsControl(child)),
  );
}

/** Lists what a screen reader focuses on the mounted screen, in order. */
export function listFocusStops(parent: TestNode = screen.root): FocusStop[] {
  return listHostChildren(parent).flatMap((node) => {
    if (typeof node === "string") return [];
    if (!node.props.accessible && String(node.type) !== "Text" && !isControl(node))
      return listFocusStops(node);
    return {
      spokenText: getSpokenText(node),
      isControl: isControl(node),
      hasNestedControl: containsControl(node),
    };
  });
}
