/** Compares two JSON values. The order of an object's keys makes no difference. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isContainer(first) || !isContainer(second)) return false;
  return Object.keys({ ...first, ...second }).every((key) => isJsonEqual(first[key], second[key]));
}

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}
