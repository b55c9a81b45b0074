// The package types only its barrel, which would bundle every icon.
declare module "@lucide/lab/dist/esm/icons/*" {
  const iconNode: [tagName: "path" | "circle" | "rect", attributes: Record<string, string>][];
  export default iconNode;
}
