export type { ZoneNotice } from "./capMessage";
export * from "./observations";
export { checkAemetKey } from "./transport";
export * from "./warnings";
