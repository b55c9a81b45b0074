export { checkAemetKey } from "./transport";
